import { useServerNow } from '../api/connection.js';
import Exact from '../components/Exact.jsx';
import Pill, { StatusPill } from '../components/Pill.jsx';
import Table, { ReferenceLink } from '../components/Table.jsx';
import { useOperator } from '../session/operator.js';
import { daysAway, formatDay, formatMoment } from '../text/format.js';
import { listFields } from '../text/labels.js';
import Flags from './Flags.jsx';

export const Names = ({ names }) => (
  <span className="names">
    <span translate="no">{names[0]}</span>
    {names.length > 1 && <span className="muted"> +{names.length - 1}</span>}
  </span>
);

function Holder({ hold }) {
  const operator = useOperator();
  if (!hold) return null;
  return hold.operatorId === operator.id ? <Pill tone="good">You</Pill> : hold.operatorEmail;
}

const columnsFor = (view, now) => ({
  Reference: ({ id, reference }) => <ReferenceLink id={id} reference={reference} />,
  Travellers: ({ names }) => <Names names={names} />,
  Arrival: ({ arrivalDate, urgent }) => (
    <span className="arrival unbroken">
      {formatDay(arrivalDate)}{' '}
      <span className={urgent && view === 'due' ? 'urgent' : 'muted'}>
        {daysAway(arrivalDate, now)}
      </span>
    </span>
  ),
  Flight: ({ flightNumber }) => <Exact>{flightNumber}</Exact>,
  ...(view === 'scheduled' && {
    'Filing opens': ({ scheduledFilingAt }) => formatMoment(scheduledFilingAt),
  }),
  ...(view === 'all' && { Status: ({ status }) => <StatusPill status={status} /> }),
  Notes: (row) => (
    <span className="row tight">
      <Flags {...row} />
      {view !== 'all' && row.missing.length > 0 && (
        <Pill tone="bad">Missing {listFields(row.missing)}</Pill>
      )}
    </span>
  ),
  ...(view !== 'scheduled' && { 'Taken by': ({ hold }) => <Holder hold={hold} /> }),
});

export default function ApplicationTable({ label, rows, view }) {
  return <Table label={label} columns={columnsFor(view, useServerNow())} rows={rows} />;
}
