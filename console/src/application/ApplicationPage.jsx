import { useState } from 'react';
import { useParams } from 'react-router';
import { useServerNow } from '../api/connection.js';
import { useApplication } from '../api/queries.js';
import Loaded from '../components/Loaded.jsx';
import CardPanel from '../filing/CardPanel.jsx';
import FilingPanel from '../filing/FilingPanel.jsx';
import GuardPanel from '../filing/GuardPanel.jsx';
import TravellerTabs from '../filing/TravellerTabs.jsx';
import { useGuard } from '../filing/useGuard.js';
import { useOperator } from '../session/operator.js';
import ActionBar from './ActionBar.jsx';
import ContactPanel from './ContactPanel.jsx';
import FlightsPanel from './FlightsPanel.jsx';
import HistoryPanel from './HistoryPanel.jsx';
import Notices from './Notices.jsx';
import PaymentPanel from './PaymentPanel.jsx';
import { refusalsFor } from './refusals.js';
import RequestsPanel from './RequestsPanel.jsx';
import Unanswered from './Unanswered.jsx';

const firstToFile = ({ filings }) => filings.find(({ route }) => route !== 'none');

const focus = (selector) => document.querySelector(selector)?.focus({ preventScroll: true });

function Application({ application }) {
  const { filings } = application;
  const now = useServerNow();
  const guard = useGuard(application);
  const refusals = refusalsFor(application, useOperator(), now);
  // Fixed once shown: a refresh must never swap the traveller whose values are being copied.
  const [selectedId, select] = useState((firstToFile(application) ?? filings[0]).travellerId);
  const filing = filings.find(({ travellerId }) => travellerId === selectedId) ?? filings[0];

  function moveOn(uploaded) {
    const next = firstToFile(uploaded);
    if (next) select(next.travellerId);
    window.scrollTo(0, 0);
    focus(next ? '#values' : '#complete button');
  }

  return (
    <>
      <ActionBar application={application} guard={guard} refusals={refusals} now={now} />
      {guard.refusal && <GuardPanel guard={guard} onAccepted={() => focus('#values')} />}
      <Notices application={application} now={now} />
      <Unanswered applicationId={application.id} />
      {filings.length > 1 && (
        <TravellerTabs
          application={application}
          selectedId={filing.travellerId}
          onSelect={select}
        />
      )}
      <div className="columns">
        <FilingPanel application={application} filing={filing} guard={guard} />
        <div className="beside stack">
          {filings.map((one) => (
            <CardPanel
              key={one.travellerId}
              hidden={one !== filing}
              application={application}
              filing={one}
              guard={guard}
              refusal={guard.refusal ?? refusals.upload}
              onUploaded={moveOn}
            />
          ))}
          <RequestsPanel application={application} />
          <FlightsPanel legs={application.flightLegs} />
          <ContactPanel application={application} />
          <PaymentPanel application={application} refusals={refusals} />
        </div>
        <HistoryPanel application={application} />
      </div>
    </>
  );
}

export default function ApplicationPage() {
  const { id } = useParams();
  return (
    <Loaded query={useApplication(id)}>
      {(application) => <Application key={id} application={application} />}
    </Loaded>
  );
}
