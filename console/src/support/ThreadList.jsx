import { NavLink } from 'react-router';
import { useServerNow } from '../api/connection.js';
import Exact from '../components/Exact.jsx';
import Pill from '../components/Pill.jsx';
import { Names } from '../queue/ApplicationTable.jsx';
import { formatDay, waitedFor } from '../text/format.js';

export default function ThreadList({ threads }) {
  const now = useServerNow();
  return (
    <ul className="threads" aria-label="Conversations">
      {threads.map((thread) => (
        <li key={thread.applicationId}>
          <NavLink to={`/support/${thread.applicationId}`} data-unanswered={thread.unanswered}>
            <Names names={thread.names} />
            <span className="row between small muted">
              <span>
                <Exact>{thread.reference}</Exact> · {formatDay(thread.arrivalDate)}
              </span>
              {thread.unanswered && (
                <Pill tone="accent">Waiting {waitedFor(thread.waitingSince, now)}</Pill>
              )}
            </span>
            <span className="excerpt muted" dir="auto">
              {thread.lastMessage.body}
            </span>
          </NavLink>
        </li>
      ))}
    </ul>
  );
}
