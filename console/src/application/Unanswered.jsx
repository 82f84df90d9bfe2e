import { Link } from 'react-router';
import Notice from '../components/Notice.jsx';
import { useMessages } from '../support/useMessages.js';

/** Shown above the values, since it may say that one of them is wrong. */
export default function Unanswered({ applicationId }) {
  const last = useMessages(applicationId).data?.at(-1);
  if (last?.from !== 'user') return null;
  return (
    <Notice action={<Link to={`/support/${applicationId}`}>Answer</Link>}>
      <p className="user-text clamped">
        <strong>The traveller wrote:</strong> <bdi>{last.body}</bdi>
      </p>
    </Notice>
  );
}
