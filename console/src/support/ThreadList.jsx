import { NavLink } from 'react-router';
import { serverNow } from '../api/connection.js';
import Exact from '../components/Exact.jsx';
import Pill from '../components/Pill.jsx';
import { Names } from '../queue/ApplicationTable.jsx';
import { formatDay, waitedFor } from '../text/format.js';

export default function ThreadList({ threads }) {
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
                <Pill tone="accent">Waiting {waitedFor(thread.waitingSince, serverNow())}</Pill>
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
