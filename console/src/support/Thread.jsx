import { useEffect, useRef } from 'react';
import { PACE } from '../api/queries.js';
import { RequestDifferences, RequestTitle } from '../application/RequestSummary.jsx';
import Loaded from '../components/Loaded.jsx';
import { formatMoment } from '../text/format.js';
import { EVENT_LABELS } from '../text/labels.js';
import { useMessages } from './useMessages.js';

const ENDINGS = ['completed', 'failed', 'cancelled', 'refunded'];

function Message({ message: { from, body, at, operatorEmail } }) {
  return (
    <div className="message" data-from={from}>
      <p className="user-text" dir="auto">
        {body}
      </p>
      <span className="muted small">
        {from === 'user' ? 'Traveller' : operatorEmail} · {formatMoment(at)}
      </span>
    </div>
  );
}

function Happening({ application, event }) {
  const change = application.changes.find(({ id }) => id === event.changeId);
  return (
    <div className="happening stack tight small">
      <span>
        <span className="muted">
          {EVENT_LABELS[event.kind]} · {formatMoment(event.at)}
        </span>{' '}
        {change && <RequestTitle application={application} change={change} />}
      </span>
      {event.kind === 'correction_requested' && <RequestDifferences change={change} />}
      {event.note && (
        <p className="user-text" dir="auto">
          {event.note}
        </p>
      )}
    </div>
  );
}

/** Messages, with requests and their outcomes between them, so nobody has to explain twice. */
export default function Thread({ application }) {
  const messages = useMessages(application.id, PACE.live);
  const events = application.timeline.filter(
    ({ changeId, kind }) => changeId || ENDINGS.includes(kind),
  );
  const entries = [...events, ...(messages.data ?? [])].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at),
  );

  const ref = useRef(null);
  useEffect(() => {
    ref.current.scrollTop = ref.current.scrollHeight;
  }, [entries.length]);

  return (
    <div ref={ref} className="thread stack" role="log" aria-label="Messages" tabIndex={0}>
      <Loaded query={messages}>
        {() => (
          <>
            {entries.length === 0 && (
              <p className="muted">No messages yet. Write the first below.</p>
            )}
            {entries.map((entry) =>
              entry.from ? (
                <Message key={entry.id} message={entry} />
              ) : (
                <Happening key={entry.id} application={application} event={entry} />
              ),
            )}
          </>
        )}
      </Loaded>
    </div>
  );
}
