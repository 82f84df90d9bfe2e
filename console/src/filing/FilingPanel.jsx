import { fullName, isActive, OFFICIAL_SITE } from '@arrival-card/core';
import { ExternalLink } from 'lucide-react';
import Panel from '../components/Panel.jsx';
import Correction from './Correction.jsx';
import FormValues from './FormValues.jsx';

export default function FilingPanel({ application, filing, guard }) {
  const previous = application.cards.find(({ id }) => id === filing.previousCardId);
  const isCorrection = previous && filing.route !== 'none' && isActive(application);
  const unchecked = guard.items
    .filter(
      ({ field, travellerId = filing.travellerId }) => field && travellerId === filing.travellerId,
    )
    .map(({ field }) => field);

  return (
    <Panel
      id="values"
      tabIndex={-1}
      title={<span translate="no">{fullName(filing.values)}</span>}
      aside={
        <a className="row tight" href={OFFICIAL_SITE} target="_blank" rel="noreferrer">
          Government site <ExternalLink />
        </a>
      }
    >
      {isCorrection && <Correction key={filing.travellerId} filing={filing} card={previous} />}
      <FormValues
        key={`values-${filing.travellerId}`}
        application={application}
        filing={filing}
        changedFields={[...(isCorrection ? filing.changedFields : []), ...unchecked]}
      />
    </Panel>
  );
}
