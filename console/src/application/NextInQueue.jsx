import { ArrowRight } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { Link } from 'react-router';
import { useList } from '../api/queries.js';

export default function NextInQueue({ currentId }) {
  const next = useList('/queue').data?.find(
    ({ id, hold, waiting }) => id !== currentId && !hold && !waiting,
  );
  const ref = useRef(null);
  // It takes the place of Complete, whose going leaves the focus nowhere.
  useEffect(() => {
    if (document.activeElement === document.body) ref.current.focus({ preventScroll: true });
  }, []);

  return (
    <Link ref={ref} className="button" to={next ? `/applications/${next.id}` : '/'}>
      {next ? 'Next in the queue' : 'Back to the queue'} <ArrowRight />
    </Link>
  );
}
