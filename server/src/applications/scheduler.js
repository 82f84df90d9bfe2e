// Does what time has made due: opens windows, settles requests, ends idle holds, erases drafts.
import { advance, MINUTE } from '#core';
import { lockingFree, prepared } from '../db/queries.js';
import { describeError } from '../http/errors.js';
import { allApplications, toRecord } from './records.js';
import { contextOf, planWrite, write } from './store.js';

// Small enough that requests are answered between batches.
const BATCH_SIZE = 200;

const due = (db, given) =>
  allApplications(db).where('deadline', '<=', given.now).orderBy('deadline');
const firstDue = prepared((db, given) => due(db, given).limit(1));
const lockDue = prepared((db, given) => lockingFree(db, due(db, given).limit(BATCH_SIZE)));

async function advanceBatch(trx, services) {
  const context = contextOf(services);
  const rows = await lockDue(trx, context);
  const plans = [];
  for (const row of rows.filter(({ paid }) => paid)) {
    try {
      const record = toRecord(row);
      plans.push(planWrite(record, { application: advance(record.application, context) }, context));
    } catch (error) {
      // One damaged application must not hold up all the others.
      services.log(`Application ${row.reference} cannot be advanced: ${describeError(error)}`);
      await trx
        .updateTable('applications')
        .set({ deadline: context.now + MINUTE })
        .where('serial', '=', row.serial)
        .execute();
    }
  }
  await write(trx, plans, context);
  const drafts = rows.filter(({ paid }) => !paid).map(({ serial }) => serial);
  if (drafts.length > 0)
    await trx.deleteFrom('applications').where('serial', 'in', drafts).execute();
}

/** Advances one batch, and says whether anything was due. */
export async function advanceDue(services) {
  const [first] = await firstDue(services.db, { now: services.clock() });
  if (first) await services.transact((trx) => advanceBatch(trx, services));
  return Boolean(first);
}

/** After a change of the rules, makes everything that is still under way due for another look. */
export const adoptRules = ({ transact, rules }) =>
  transact(async (trx) => {
    const value = JSON.stringify(rules);
    const changed = await trx
      .updateTable('meta')
      .set({ value })
      .where('name', '=', 'rules')
      .where('value', '!=', value)
      .returning('name')
      .executeTakeFirst();
    if (!changed) return;
    await trx
      .updateTable('applications')
      .set({ deadline: 0 })
      .where('paid', '=', 1)
      .where((row) => row.or([row('deadline', 'is not', null), row('queueKey', 'is not', null)]))
      .execute();
  });
