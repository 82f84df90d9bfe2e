import { markRefunded } from '#core';
import { findRecord } from '../applications/records.js';
import { saveIfChanged, withApplication } from '../applications/store.js';
import { findPayment, updatePayment } from './rows.js';

/** The job that returns the whole payment of an application that was cancelled or failed. */
export async function sendRefund(services, { applicationId: id }) {
  const { application } = await findRecord(services.db, { id });
  if (!application.refundDue) return;
  const payment = await findPayment(services.db, application.paymentIntentId);
  await services.gateway.refund(payment);
  await withApplication(services, { id }, async (trx, record, context) => {
    await updatePayment(trx, payment.id, { refundedMinor: payment.capturedMinor });
    await saveIfChanged(trx, record, markRefunded(record.application, context), context);
  });
}
