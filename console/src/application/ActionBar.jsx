import { needsFiling, outdatedCards } from '@arrival-card/core';
import Button from '../components/Button.jsx';
import PageTitle from '../components/PageTitle.jsx';
import { StatusPill } from '../components/Pill.jsx';
import Flags from '../queue/Flags.jsx';
import { daysAway, formatDay } from '../text/format.js';
import CompleteAction from './CompleteAction.jsx';
import HoldControl from './HoldControl.jsx';
import NextInQueue from './NextInQueue.jsx';

/** Stays in view while the page scrolls, and so carries the alarm when details change. */
export default function ActionBar({ application, guard, refusals, now }) {
  const { id, reference, arrivalDate, hold } = application;
  const hasWork = needsFiling(application);
  return (
    <div className="action-bar" data-alarm={Boolean(guard.refusal)}>
      <div className="stack tight">
        <div className="row tight">
          <PageTitle
            className="exact"
            translate="no"
            tab={guard.refusal ? `⚠ Changed: ${reference}` : reference}
          >
            {reference}
          </PageTitle>
          <StatusPill status={application.status} />
          <Flags {...application} refiling={hasWork && outdatedCards(application).length > 0} />
        </div>
        <span className="muted">
          Arrival {formatDay(arrivalDate)}, {daysAway(arrivalDate, now)}
        </span>
      </div>
      <div className="row end grow">
        {guard.refusal && (
          <Button kind="danger" onClick={() => document.getElementById('changes').focus()}>
            See what changed
          </Button>
        )}
        {hasWork || hold ? (
          <>
            <HoldControl application={application} refusal={refusals.take} />
            <CompleteAction
              application={application}
              refusal={guard.refusal ?? refusals.complete}
            />
          </>
        ) : (
          <NextInQueue currentId={id} />
        )}
      </div>
    </div>
  );
}
