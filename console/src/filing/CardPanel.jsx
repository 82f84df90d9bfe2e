import { cardsOf, fullName, needsFiling } from '@arrival-card/core';
import Panel from '../components/Panel.jsx';
import CardHistory from './CardHistory.jsx';
import CardUpload from './CardUpload.jsx';

export default function CardPanel({ application, filing, guard, refusal, hidden, onUploaded }) {
  const { travellerId, route, values } = filing;
  const cards = cardsOf(application, travellerId);
  const needsCard = route !== 'none' && needsFiling(application);
  if (!needsCard && cards.length === 0) return null;
  return (
    <Panel
      hidden={hidden}
      title={
        <>
          Card for <span translate="no">{fullName(values)}</span>
        </>
      }
    >
      {needsCard && (
        <CardUpload
          // New values start a new form: a file chosen for the old ones must not be sent.
          key={guard.valuesSince(travellerId)}
          application={application}
          travellerId={travellerId}
          refusal={refusal}
          onUploaded={onUploaded}
        />
      )}
      <CardHistory application={application} cards={cards} />
    </Panel>
  );
}
