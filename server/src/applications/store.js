// The one way in which an application is written: with its columns, its events and its jobs.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { advance, toIso } from '#core';
import { bulkInsert } from '../db/queries.js';
import { publish } from '../devices/feed.js';
import { enqueue } from '../jobs/queue.js';
import { emailsFor } from '../mail/triggers.js';
import { derivedColumns } from './columns.js';
import { findRecord, lockRecord } from './records.js';
import { updateSearchTerms } from './searchTerms.js';

const TRAVELLER_EDITS = ['correction_requested', 'correction_withdrawn'];
const FIXED_COLUMNS = ['serial', 'id', 'reference', 'device'];
const CHANGING_COLUMNS = [
  ...['submittedHash', 'payingWith', 'messageCount', 'lastMessageAt', 'waitingSince', 'asked'],
  ...['paid', 'deadline', 'queueKey', 'scheduleKey', 'inboxKey', 'document'],
];

// Every row exists. An upsert is the one form in which both databases update many rows at once.
const writeRows = bulkInsert('applications', [...FIXED_COLUMNS, ...CHANGING_COLUMNS], (insert) =>
  insert.onConflict((conflict) =>
    conflict
      .column('serial')
      .doUpdateSet(
        Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, sql.ref(`excluded.${name}`)])),
      ),
  ),
);

export const contextOf = ({ clock, rules }, operator) => ({
  now: clock(),
  rules,
  newId: randomUUID,
  operator,
});

export const feedEntry = ({ device, id: applicationId, reference }, { id, kind, at, note }) => ({
  device,
  event: { id, applicationId, reference, kind, at, note },
});

/** What to write when a record takes `changes`: a new `application`, or values of its own row. */
export function planWrite(before, changes, context) {
  const was = before.application;
  const after = { ...before, ...changes };
  const events = after.application.timeline.slice(was.timeline.length);
  if (after.application !== was) {
    after.application = { ...after.application, updatedAt: toIso(context.now) };
  }
  if (events.some(({ kind }) => TRAVELLER_EDITS.includes(kind))) after.asked = 0;
  Object.assign(after, derivedColumns(after, context));

  const jobs = emailsFor(was, after.application, events);
  if (after.application.refundDue && !was.refundDue) {
    jobs.push({ kind: 'refund', subject: after.id, applicationId: after.id });
  }
  return { before, after, events, jobs };
}

export async function write(trx, plans, { now }) {
  await writeRows(
    trx,
    plans.map(({ after }) => ({ ...after, document: JSON.stringify(after.application) })),
  );
  for (const { before, after } of plans) await updateSearchTerms(trx, before, after);
  await enqueue(
    trx,
    plans.flatMap(({ jobs }) => jobs),
    now,
  );
  await publish(
    trx,
    plans.flatMap(({ after, events }) => events.map((event) => feedEntry(after, event))),
  );
}

/** Writes changes to a locked record, and gives the record as it now is. */
export async function save(trx, record, changes, context) {
  const plan = planWrite(record, changes, context);
  await write(trx, [plan], context);
  return plan.after;
}

const isBehind = ({ paid, deadline }, now) => paid && deadline !== null && deadline <= now;

/** Runs `work(trx, record, context)` on a locked application, once time's own work is done on it. */
export const withApplication = (services, target, work) =>
  services.transact(async (trx) => {
    let record = await lockRecord(trx, target);
    const context = contextOf(services, target.operator);
    if (isBehind(record, context.now)) {
      record = await save(
        trx,
        record,
        { application: advance(record.application, context) },
        context,
      );
    }
    return work(trx, record, context);
  });

/** Stores the application that core gave, unless nothing happened. */
export const saveIfChanged = (trx, record, application, context) =>
  application === record.application ? record : save(trx, record, { application }, context);

/** Applies one of core's rules, `rule(application, context)`, and gives the record. */
export const applyRule = (services, target, rule) =>
  withApplication(services, target, (trx, record, context) =>
    saveIfChanged(trx, record, rule(record.application, context), context),
  );

/** Reads a record, without waiting for the scheduler where it has something due. */
export async function currentRecord(services, target) {
  const record = await findRecord(services.db, target);
  return isBehind(record, services.clock())
    ? withApplication(services, target, (trx, current) => current)
    : record;
}
