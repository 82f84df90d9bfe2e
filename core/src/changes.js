// Change requests. Each is applied at once and stays open until it settles, is undone or rejected,
// or its replacement cards are published.
import { z } from 'zod';
import { thaiDate, toIso } from './calendar.js';
import { valid } from './details.js';
import { applyEdit, CHANGE_KINDS, readEdit, SCOPES } from './edits.js';
import { invalid, notFound, RuleError } from './errors.js';
import * as field from './fields.js';
import { differingFields, filedDetails, LOCKED_FIELDS } from './governmentForm.js';
import { advance, notActive } from './lifecycle.js';
import { changesEndAt } from './schedule.js';
import { hasErrors } from './sections.js';
import { canChange, concludeChanges, isActive, withEvent } from './status.js';

export const MAX_CHANGES = 200;
const MAX_PAYLOAD_DEPTH = 4;

const REQUEST = {
  id: field.id,
  kind: field.oneOf(CHANGE_KINDS),
  travellerId: field.optional(field.id),
  payload: z.record(z.string(), z.unknown(), 'invalid'),
};

function sortedKeys(value, depth = 0) {
  if (!value || typeof value !== 'object') return value;
  if (depth > MAX_PAYLOAD_DEPTH) throw invalid({ payload: { code: 'invalid' } });
  return Object.keys(value)
    .sort()
    .map((key) => [key, sortedKeys(value[key], depth + 1)]);
}

/** Tells a retry from another request under the same id, whatever the order of its keys. */
const fingerprintOf = ({ kind, travellerId, payload }) =>
  JSON.stringify([kind, travellerId, sortedKeys(payload)]);

const affectedTravellers = (before, after) =>
  after.travellers
    .filter((traveller) => {
      const was = before.travellers.find(({ id }) => id === traveller.id);
      return (
        !was ||
        differingFields(filedDetails(before, was), filedDetails(after, traveller)).length > 0
      );
    })
    .map(({ id }) => id);

export function requestChange(application, input, context) {
  const request = valid(field.readFields(REQUEST, input));
  const fingerprint = fingerprintOf(request);
  const earlier = application.changes.find(({ id }) => id === request.id);
  if (earlier?.fingerprint === fingerprint) return application;
  if (earlier) throw new RuleError('id_conflict', 'Another request already has this id.');

  const current = advance(application, context);
  if (!isActive(current)) throw notActive(current);
  if (!canChange(current, context))
    throw new RuleError('changes_closed', 'The time for changes has ended.');
  if (current.changes.length >= MAX_CHANGES) {
    throw new RuleError(
      'too_many_changes',
      `An application takes at most ${MAX_CHANGES} requests.`,
      {
        params: { max: MAX_CHANGES },
      },
    );
  }
  const { errors, ...edit } = readEdit(current, request, { today: thaiDate(context.now) });
  if (hasErrors(errors)) throw invalid(errors);
  if (Object.keys(edit.after).length === 0) {
    throw new RuleError('no_change', 'Nothing differs from the saved details.', { status: 422 });
  }

  const edited = applyEdit(current, { ...request, ...edit }, edit.after);
  const change = {
    id: request.id,
    kind: request.kind,
    ...edit,
    status: 'open',
    reason: null,
    createdAt: toIso(context.now),
    closedAt: null,
    affects: affectedTravellers(current, edited),
    held: Boolean(current.hold),
    fingerprint,
  };
  const next = { ...edited, revision: current.revision + 1, changes: [...current.changes, change] };
  return advance(
    withEvent(next, 'correction_requested', context, { changeId: change.id }),
    context,
  );
}

const isGroupEdit = ({ after }) => Boolean(after.add || after.remove);

const overlap = (a, b) =>
  SCOPES[a.kind] === SCOPES[b.kind] &&
  a.travellerId === b.travellerId &&
  (isGroupEdit(a) || isGroupEdit(b) || Object.keys(a.after).some((name) => name in b.after));

function restoreRefusal(application, change, { now }) {
  if (change.status !== 'open')
    return new RuleError('change_closed', 'This request is already closed.');
  const later = application.changes.slice(application.changes.indexOf(change) + 1);
  if (later.some((other) => ['open', 'done'].includes(other.status) && overlap(change, other))) {
    return new RuleError('changed_again', 'A later request changed the same details.');
  }
  const request = { ...change, payload: change.before };
  const { errors } = readEdit(application, request, { today: thaiDate(now), restoring: true });
  if (!hasErrors(errors)) return null;
  return new RuleError(
    'restore_invalid',
    `The earlier details no longer fit. ${invalid(errors).message}`,
    {
      fields: errors,
    },
  );
}

/** Why the traveller cannot undo this request, or null if they can. */
export function undoRefusal(application, change, context) {
  if (change.status === 'open' && change.held) {
    return new RuleError(
      'change_in_work',
      'Staff have started on this request, so it cannot be undone.',
    );
  }
  const { arrivalDate } = change.before;
  // That would end the application, with no way to change the date again.
  if (
    change.status === 'open' &&
    arrivalDate &&
    context.now >= changesEndAt(arrivalDate, context.rules)
  ) {
    return new RuleError('restore_invalid', 'The earlier arrival date is too long past.');
  }
  return restoreRefusal(application, change, context);
}

/** Why an operator cannot reject this request, or null if they can. */
export function rejectRefusal(application, change, context) {
  if (LOCKED_FIELDS.some((name) => name in change.after)) {
    return new RuleError(
      'identity_correction',
      'A correction of name, passport number, nationality or birth date cannot be rejected: the old card would look right again.',
    );
  }
  return restoreRefusal(application, change, context);
}

function restore(application, { changeId, status, reason, findRefusal }, context) {
  const current = advance(application, context);
  const change = current.changes.find(({ id }) => id === changeId);
  if (!change) throw notFound('change request');
  if (change.status === status) return current;
  const refusal = findRefusal(current, change, context);
  if (refusal) throw refusal;
  const restored = { ...applyEdit(current, change, change.before), revision: current.revision + 1 };
  return advance(concludeChanges(restored, [change], status, context, reason), context);
}

export const withdrawChange = (application, { changeId }, context) =>
  restore(application, { changeId, status: 'withdrawn', findRefusal: undoRefusal }, context);

export const rejectChange = (application, { changeId, reason }, context) =>
  restore(
    application,
    { changeId, status: 'rejected', reason, findRefusal: rejectRefusal },
    context,
  );
