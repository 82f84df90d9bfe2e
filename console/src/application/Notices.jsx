import { isWindowOpen, needsFiling } from '@arrival-card/core';
import { Link } from 'react-router';
import Notice from '../components/Notice.jsx';
import { flightDoubts } from '../filing/flightDoubts.js';
import { formatMoment } from '../text/format.js';
import { listFields } from '../text/labels.js';

/** What to know before opening the government site. */
export default function Notices({ application, now }) {
  const { id, arrivalDate, rules, missing } = application;
  if (application.refundDue) return <Notice>The refund is on its way through the gateway.</Notice>;
  if (!needsFiling(application)) return null;

  const doubts = flightDoubts(application);
  const ask = <Link to={`/support/${id}`}>Ask the traveller</Link>;
  return (
    <>
      {!isWindowOpen(arrivalDate, { now, rules }) && (
        <Notice tone={application.hold ? 'warn' : 'info'}>
          The filing window opens on {formatMoment(application.filingOpensAt)}, Thailand time.{' '}
          {application.hold ? 'Stop filing and release it.' : 'It enters the queue then.'}
        </Notice>
      )}
      {missing.length > 0 && (
        <Notice tone="bad" action={ask}>
          <strong>Still needed:</strong> {listFields(missing)}
        </Notice>
      )}
      {doubts.length > 0 && (
        <Notice tone="warn" action={ask}>
          <strong>Check the flight.</strong> {doubts.join(' ')}
        </Notice>
      )}
    </>
  );
}
