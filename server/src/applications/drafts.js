// Unpaid applications, which exist only between a payment's authorisation and its capture.
import { createDraft, invalid, readDetails, RuleError, thaiDate, valid, field } from '#core';
import { idConflict } from '../http/errors.js';
import { read } from '../http/input.js';
import { paymentPending } from '../payments/capture.js';
import { digest, readableCode } from '../secrets.js';
import { draftDeadline } from './columns.js';
import { lockedRowsById, reachable, toRecord } from './records.js';
import { contextOf, save, withApplication } from './store.js';

const detailsAt = (body, time) => valid(readDetails(body, { today: thaiDate(time) }));
const hashOf = (details) => digest(JSON.stringify(details));

const draftOf = (details, reference, context) => ({
  ...createDraft(details, { reference }, context),
  exponent: null,
});

// Read as on the day it was first sent, so that a retry after midnight is still the same request.
const isRepeat = (record, body) =>
  hashOf(detailsAt(body, Date.parse(record.application.createdAt))) === record.submittedHash;

async function insertDraft(trx, device, details, context) {
  const reference = readableCode(3, 3);
  const application = draftOf(details, reference, context);
  const row = await trx
    .insertInto('applications')
    .values({
      id: details.id,
      reference,
      device,
      submittedHash: hashOf(details),
      deadline: draftDeadline({ application }),
      document: JSON.stringify(application),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && toRecord(row);
}

export function createApplication(services, device, body) {
  const { id } = read({ id: field.id }, body);
  return services.transact(async (trx) => {
    const context = contextOf(services);
    // Round again where the reference is taken, or another server has just stored this id.
    for (;;) {
      const rows = await lockedRowsById(trx, { id });
      if (rows.length > 0) {
        const record = reachable(rows, { device });
        if (!isRepeat(record, body)) throw idConflict('application');
        return record;
      }
      const record = await insertDraft(trx, device, detailsAt(body, context.now), context);
      if (record) return record;
    }
  });
}

export const replaceDraft = (services, target, input) =>
  withApplication(services, target, (trx, record, context) => {
    if (record.paid) {
      throw new RuleError('not_draft', 'This application is paid for. Send a change request.');
    }
    const body = { id: record.id, ...input };
    if (body.id !== record.id) throw invalid({ id: { code: 'not_allowed' } });
    if (isRepeat(record, body)) return record;
    if (record.payingWith) throw paymentPending();
    const details = detailsAt(body, context.now);
    const application = draftOf(details, record.reference, context);
    return save(trx, record, { application, submittedHash: hashOf(details) }, context);
  });
