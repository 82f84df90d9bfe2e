import { useApplicationAction } from '../api/queries.js';
import ConfirmedAction from '../components/ConfirmedAction.jsx';
import Panel from '../components/Panel.jsx';
import { StatusPill } from '../components/Pill.jsx';
import { formatMoment } from '../text/format.js';
import { REQUEST_STATUSES } from '../text/labels.js';
import { RequestDifferences, RequestTitle } from './RequestSummary.jsx';

function Reject({ application, change }) {
  const reject = useApplicationAction(application.id, `changes/${change.id}/reject`);
  return (
    <ConfirmedAction
      label="Reject"
      title="Reject this request?"
      confirmLabel="Reject the request"
      reasonLabel="Reason, which the traveller reads"
      refusal={change.rejectRefusal}
      mutation={reject}
    >
      <RequestDifferences change={change} />
      <p>The earlier details come back, and the traveller gets your reason by email.</p>
    </ConfirmedAction>
  );
}

export default function RequestsPanel({ application }) {
  if (application.changes.length === 0) return null;
  return (
    <Panel title="Requests">
      <ul className="entries">
        {application.changes.toReversed().map((change) => (
          <li key={change.id} className="stack tight">
            <div className="row tight">
              <RequestTitle application={application} change={change} />
              <span className="muted small grow">{formatMoment(change.createdAt)}</span>
              <StatusPill status={change.status} labels={REQUEST_STATUSES} />
            </div>
            <RequestDifferences change={change} />
            {change.reason && (
              <p className="user-text muted" dir="auto">
                {change.reason}
              </p>
            )}
            {change.status === 'open' && <Reject application={application} change={change} />}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
