// A payment goes: created, authorised, capturing, captured. Unused, it ends voided or declined.
// Where an application is locked too, it is locked first.
import { notFound } from '#core';
import { locking } from '../db/queries.js';

const byId = (db, id) => db.selectFrom('payments').selectAll().where('id', '=', id);

export const findPayment = (db, id) => byId(db, id).executeTakeFirstOrThrow();

export async function lockPayment(trx, id, device) {
  const payment = await locking(trx, byId(trx, id)).executeTakeFirst();
  if (!payment || (device && payment.device !== device)) throw notFound('payment');
  return payment;
}

export const updatePayment = (trx, id, values) =>
  trx.updateTable('payments').set(values).where('id', '=', id).execute();
