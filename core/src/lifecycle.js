// An application's path from payment to its end. Each function takes the application and a context
// `{ now, rules, newId, operator? }`, and gives the next application: the same object if nothing
// happened, with any new events at the end of its timeline.
import { MINUTE, toIso, toThaiIso } from './calendar.js';
import { waitsForReplacement } from './cards.js';
import { RuleError } from './errors.js';
import { changesEndAt, filingOpensAt, isWindowOpen } from './schedule.js';
import {
  canCancel,
  concludeChanges,
  hasEvent,
  isActive,
  isWorkDue,
  needsFiling,
  openChanges,
  withClosedChanges,
  withEvent,
} from './status.js';

export const HOLD_IDLE_MINUTES = 30;

const holdEndsAt = ({ hold }) => Date.parse(hold.activeAt) + HOLD_IDLE_MINUTES * MINUTE;

export const settlesAt = (change, rules) =>
  Date.parse(change.createdAt) + rules.changeSettleMinutes * MINUTE;

const selfClosingChanges = (application) =>
  openChanges(application).filter((change) => !waitsForReplacement(application, change));

export const createDraft = (details, { reference }, { now, rules }) => ({
  ...details,
  reference,
  status: 'draft',
  revision: 1,
  filingOpensAt: toThaiIso(filingOpensAt(details.arrivalDate, rules)),
  scheduledFilingAt: null,
  priceMinor: null,
  currency: null,
  paymentIntentId: null,
  testPayment: false,
  refundDue: false,
  hold: null,
  createdAt: toIso(now),
  timeline: [],
  changes: [],
  cards: [],
});

function scheduledStatus(application, windowOpen) {
  if (application.status === 'completed') return 'completed';
  return windowOpen || (application.status === 'filing' && application.hold)
    ? 'filing'
    : 'scheduled';
}

function reschedule(application, context) {
  const opensAt = toThaiIso(filingOpensAt(application.arrivalDate, context.rules));
  const windowOpen = isWindowOpen(application.arrivalDate, context);
  const status = scheduledStatus(application, windowOpen);
  const waiting = !windowOpen && status !== 'filing' && needsFiling(application);
  const scheduledFilingAt = waiting ? opensAt : null;
  const moved = scheduledFilingAt !== application.scheduledFilingAt;
  const switched = status !== application.status;
  if (!moved && !switched && opensAt === application.filingOpensAt) return application;

  const next = { ...application, status, filingOpensAt: opensAt, scheduledFilingAt };
  if (waiting && moved) return withEvent(next, 'scheduled', context, { filingAt: opensAt });
  const started = (switched || moved) && isWorkDue(next, context);
  return started ? withEvent(next, 'filing', context) : next;
}

function endWithRefund(application, status, context, event) {
  const closed = withClosedChanges(application, openChanges(application), 'withdrawn', context);
  const ended = { ...closed, status, refundDue: true, hold: null, scheduledFilingAt: null };
  return event ? withEvent(ended, status, context, event) : ended;
}

/** Does whatever time has made due. Every action starts and ends with it. */
export function advance(application, context) {
  if (!isActive(application)) return application;
  const { now, rules } = context;
  const holdLapsed = application.hold && now >= holdEndsAt(application);
  const next = reschedule(holdLapsed ? { ...application, hold: null } : application, context);
  if (next.hold) return next;
  if (next.status !== 'completed' && now >= changesEndAt(next.arrivalDate, rules)) {
    return endWithRefund(next, 'failed', context, { expired: true });
  }
  const settled = selfClosingChanges(next).filter((change) => now >= settlesAt(change, rules));
  return concludeChanges(next, settled, 'done', context);
}

/** The next moment at which `advance` or `isWorkDue` can give another answer, or null. */
export function nextDeadline(application, context) {
  if (!isActive(application)) return null;
  const { arrivalDate, hold, status } = application;
  const { rules } = context;
  const deadlines = hold
    ? [holdEndsAt(application)]
    : selfClosingChanges(application).map((change) => settlesAt(change, rules));
  if (!hold && status !== 'completed') deadlines.push(changesEndAt(arrivalDate, rules));
  if (!isWindowOpen(arrivalDate, context) && needsFiling(application)) {
    deadlines.push(filingOpensAt(arrivalDate, rules));
  }
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

export function markPaid(draft, { paymentIntentId, priceMinor, currency, testPayment }, context) {
  const paid = { ...draft, status: 'paid', paymentIntentId, priceMinor, currency, testPayment };
  return advance(withEvent(paid, 'received', context), context);
}

export const notActive = ({ status }) =>
  new RuleError('not_active', `This application is ${status === 'draft' ? 'not paid' : 'closed'}.`);

export const noWorkDue = () =>
  new RuleError('no_work_due', 'No filing is due on this application.');

export function cancel(application, context) {
  if (hasEvent(application, 'cancelled')) return application;
  const current = advance(application, context);
  if (!isActive(current)) throw notActive(current);
  if (!canCancel(current, context)) {
    throw new RuleError('filing_started', 'Filing has started, so it is too late to cancel.');
  }
  return endWithRefund(current, 'cancelled', context, {});
}

export function fail(application, { reason }, context) {
  const current = advance(application, context);
  if (hasEvent(current, 'failed')) return current;
  if (!isWorkDue(current, context)) throw noWorkDue();
  return endWithRefund(current, 'failed', context, { note: reason });
}

/** A refund that staff decide on. A completed application stays so until the money is back. */
export function refund(application, { reason }, context) {
  if (application.status === 'draft') throw notActive(application);
  if (!isActive(application)) return application;
  return application.status === 'completed'
    ? { ...endWithRefund(application, 'completed', context), refundReason: reason }
    : endWithRefund(application, 'cancelled', context, { note: reason });
}

/** The gateway has confirmed the refund that `refundDue` asked for. */
export function markRefunded(application, context) {
  if (!application.refundDue) return application;
  const refunded = { ...application, status: 'refunded', refundDue: false };
  return withEvent(refunded, 'refunded', context, { note: application.refundReason ?? null });
}
