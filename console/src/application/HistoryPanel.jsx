import Panel from '../components/Panel.jsx';
import { formatMoment } from '../text/format.js';
import { ACTION_LABELS, EVENT_LABELS } from '../text/labels.js';

function eventNote({ note, filingAt, expired }) {
  if (filingAt) return `For ${formatMoment(filingAt)}`;
  return expired ? 'The time for filing ran out' : note;
}

function Log({ entries }) {
  return (
    <ol className="log">
      {entries.toReversed().map(({ at, label, note }, index) => (
        <li key={index}>
          <time className="muted small" dateTime={at}>
            {formatMoment(at)}
          </time>
          <span>
            {label} <bdi className="user-text muted small">{note}</bdi>
          </span>
        </li>
      ))}
    </ol>
  );
}

export default function HistoryPanel({ application: { timeline, actions } }) {
  return (
    <Panel title="Timeline" aside={<span className="muted small">Thailand time</span>}>
      <Log
        entries={timeline.map((event) => ({
          at: event.at,
          label: EVENT_LABELS[event.kind],
          note: eventNote(event),
        }))}
      />
      {actions.length > 0 && (
        <div>
          <h3>Who did what</h3>
          <Log
            entries={actions.map(({ at, action, operatorEmail }) => ({
              at,
              label: ACTION_LABELS[action] ?? action,
              note: operatorEmail,
            }))}
          />
        </div>
      )}
    </Panel>
  );
}
