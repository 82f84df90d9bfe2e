import { entryFlightNumber, fullName, needsFiling } from '@arrival-card/core';
import Exact from '../components/Exact.jsx';
import Notice from '../components/Notice.jsx';
import Panel from '../components/Panel.jsx';
import { StatusPill } from '../components/Pill.jsx';
import { ReferenceLink } from '../components/Table.jsx';
import Flags from '../queue/Flags.jsx';
import { formatDay, formatMoment, formatMoney } from '../text/format.js';
import { listFields } from '../text/labels.js';

export default function ApplicationSummary({ application }) {
  const { id, reference, accommodation, missing, scheduledFilingAt, departureDate } = application;
  const facts = {
    Arrival: formatDay(application.arrivalDate),
    Departure: departureDate && formatDay(departureDate),
    'Filing opens': scheduledFilingAt && formatMoment(scheduledFilingAt),
    Flight: entryFlightNumber(application.flightLegs),
    Stay: `${accommodation.name}, ${accommodation.province}`,
    Email: application.email,
    Phone: application.phone,
    Paid: formatMoney(application.priceMinor, application),
    'Taken by': application.hold?.operatorEmail,
  };
  return (
    <Panel title="Application" aside={<ReferenceLink id={id} reference={reference} />}>
      <div className="row tight">
        <StatusPill status={application.status} />
        <Flags {...application} />
      </div>
      {needsFiling(application) && missing.length > 0 && (
        <Notice tone="bad">Still needed: {listFields(missing)}</Notice>
      )}
      <dl className="facts">
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd translate="no">{value}</dd>
            </div>
          ))}
      </dl>
      <ul className="entries" aria-label="Travellers">
        {application.travellers.map((traveller) => (
          <li key={traveller.id}>
            <strong translate="no">{fullName(traveller)}</strong>
            <div className="muted small">
              <Exact>
                {traveller.passportNo} · {traveller.nationality} · {traveller.birthDate}
              </Exact>
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
