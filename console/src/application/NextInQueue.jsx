import { ArrowRight } from 'lucide-react';
import { Link } from 'react-router';
import { useList } from '../api/queries.js';

export default function NextInQueue({ currentId }) {
  const next = useList('/queue').data?.find(
    ({ id, hold, waiting }) => id !== currentId && !hold && !waiting,
  );
  return (
    <Link className="button" to={next ? `/applications/${next.id}` : '/'}>
      {next ? 'Next in the queue' : 'Back to the queue'} <ArrowRight />
    </Link>
  );
}
