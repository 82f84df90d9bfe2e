import { entryLeg } from '@arrival-card/core';
import Exact from '../components/Exact.jsx';
import Panel from '../components/Panel.jsx';
import Pill from '../components/Pill.jsx';
import { formatMoment } from '../text/format.js';
import { legRoute } from '../text/formSpelling.js';

export default function FlightsPanel({ legs }) {
  const entering = entryLeg(legs);
  return (
    <Panel title="Flights">
      {legs.length === 0 && <p className="muted">The traveller has not given a flight yet.</p>}
      {legs.length > 0 && (
        <ol className="entries">
          {legs.map((leg, index) => (
            <li key={index} className="row tight">
              <strong>{leg.flightNumber ? <Exact>{leg.flightNumber}</Exact> : 'No number'}</strong>
              <span translate="no">{legRoute(leg)}</span>
              <span className="muted small grow">
                {leg.scheduledArrival && `lands ${formatMoment(leg.scheduledArrival)}, `}
                {leg.verified === 'verified' ? 'in the timetable' : 'not verified'}
              </span>
              {leg === entering && <Pill tone="accent">On the form</Pill>}
            </li>
          ))}
        </ol>
      )}
    </Panel>
  );
}
