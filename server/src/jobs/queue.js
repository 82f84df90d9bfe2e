// Jobs are written in the transaction that makes them necessary, and deleted once they succeed.
import { sql } from 'kysely';
import { bulkInsert } from '../db/queries.js';

const insertJobs = bulkInsert(
  'jobs',
  ['key', 'kind', 'lane', 'applicationId', 'payload', 'runAt'],
  (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ runAt: sql.ref('excluded.runAt') }),
    ),
);

const keyOf = (kind, subject) => `${kind}-${subject}`;

/** A `kind` of job exists once for its `subject`: adding it again only moves it to `runAt`. */
export const enqueue = (trx, jobs, runAt) =>
  insertJobs(
    trx,
    jobs.map(({ kind, subject, applicationId = null, ...payload }) => ({
      key: keyOf(kind, subject),
      kind,
      // In lanes, so that a mail server that hangs keeps no refund waiting.
      lane: kind === 'email' ? 'mail' : 'money',
      applicationId,
      payload: JSON.stringify({ subject, ...payload }),
      runAt,
    })),
  );

export const dequeue = (trx, kind, subject) =>
  trx.deleteFrom('jobs').where('key', '=', keyOf(kind, subject)).execute();
