import { toIso } from './calendar.js';
import { outdatedCards } from './cards.js';
import { changesEndAt, isWindowOpen } from './schedule.js';

/** Paid for, and neither ended nor being refunded. */
export const isActive = ({ status, refundDue }) =>
  !refundDue && ['paid', 'scheduled', 'filing', 'completed'].includes(status);

export const canCancel = (application, context) =>
  ['paid', 'scheduled'].includes(application.status) &&
  !isWindowOpen(application.arrivalDate, context);

export const canChange = (application, { now, rules }) =>
  isActive(application) && now < changesEndAt(application.arrivalDate, rules);

/** Cards are still to be filed or replaced, now or when the window opens. */
export const needsFiling = (application) =>
  isActive(application) &&
  (application.status !== 'completed' || outdatedCards(application).length > 0);

export const isBeingReplaced = (application) =>
  isActive(application) && outdatedCards(application).length > 0;

export const isWorkDue = (application, context) =>
  isWindowOpen(application.arrivalDate, context) && needsFiling(application);

export const openChanges = (application) =>
  application.changes.filter((change) => change.status === 'open');

export const hasEvent = (application, kind) =>
  application.timeline.some((event) => event.kind === kind);

export const withEvent = (application, kind, { now, newId }, extra) => ({
  ...application,
  timeline: [...application.timeline, { id: newId(), kind, at: toIso(now), note: null, ...extra }],
});

const CLOSING_EVENTS = {
  done: 'correction_done',
  withdrawn: 'correction_withdrawn',
  rejected: 'correction_rejected',
};

export const withClosedChanges = (application, changes, status, { now }, reason = null) => ({
  ...application,
  changes: application.changes.map((change) =>
    changes.includes(change) ? { ...change, status, reason, closedAt: toIso(now) } : change,
  ),
});

/** Closes requests and records each outcome on the timeline. */
export function concludeChanges(application, changes, status, context, reason = null) {
  if (changes.length === 0) return application;
  return changes.reduce(
    (next, { id }) =>
      withEvent(next, CLOSING_EVENTS[status], context, { changeId: id, note: reason }),
    withClosedChanges(application, changes, status, context, reason),
  );
}
