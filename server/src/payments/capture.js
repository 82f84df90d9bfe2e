// Paying takes three steps: tie the payment to the application, capture, and record the outcome.
// The first also leaves a job, which finishes the other two if this server cannot.
import { markPaid } from '#core';
import { save, withApplication } from '../applications/store.js';
import { dequeue, enqueue } from '../jobs/queue.js';
import { isUnspent, paymentRefusal } from './intents.js';
import { findPayment, lockPayment, updatePayment } from './rows.js';

// How long the request has the capture to itself.
const HEAD_START = 3000;

export const paymentPending = () => paymentRefusal('payment_pending', 503);

const captureJob = (subject, applicationId) => ({ kind: 'capture', subject, applicationId });

async function beginCapture(trx, record, paymentId, context) {
  const payment = await lockPayment(trx, paymentId, record.device);
  if (payment.status === 'declined') throw paymentRefusal('payment_declined');
  if (!isUnspent(payment, 'authorised', context.now)) throw paymentRefusal('payment_required');
  const { arrivalDate, speed } = record.application;
  if (payment.arrivalDate !== arrivalDate || payment.speed !== speed) {
    throw paymentRefusal('quote_changed');
  }
  await updatePayment(trx, paymentId, { status: 'capturing', applicationId: record.id });
  await dequeue(trx, 'void', paymentId);
  await enqueue(trx, [captureJob(paymentId, record.id)], context.now + HEAD_START);
  return save(trx, record, { payingWith: paymentId }, context);
}

async function recordCapture(trx, record, payment, context) {
  const { id: paymentIntentId, priceMinor, currency, exponent, test } = payment;
  await updatePayment(trx, paymentIntentId, { status: 'captured', capturedMinor: priceMinor });
  const application = markPaid(
    { ...record.application, exponent },
    { paymentIntentId, priceMinor, currency, testPayment: Boolean(test) },
    context,
  );
  return save(trx, record, { application, payingWith: null }, context);
}

async function recordRefusal(trx, record, { id }, context) {
  await updatePayment(trx, id, { status: 'declined', applicationId: null });
  await enqueue(trx, [{ kind: 'void', subject: id }], context.now);
  return save(trx, record, { payingWith: null }, context);
}

/** Safe to run any number of times, also at once. Gives the application's record. */
export async function finishCapture(services, { subject: paymentId, applicationId }) {
  const payment = await findPayment(services.db, paymentId);
  const captured = payment.status === 'capturing' && (await services.gateway.capture(payment));
  return withApplication(services, { id: applicationId }, async (trx, record, context) => {
    if (record.payingWith !== paymentId) return record;
    await dequeue(trx, 'capture', paymentId);
    return (captured ? recordCapture : recordRefusal)(trx, record, payment, context);
  });
}

export async function pay(services, target, paymentId) {
  const begun = await withApplication(services, target, (trx, record, context) =>
    record.paid || record.payingWith ? record : beginCapture(trx, record, paymentId, context),
  );
  if (begun.paid) return begun;
  const job = captureJob(begun.payingWith, begun.id);
  const record = await finishCapture(services, job).catch((error) => {
    services.log(`Payment ${job.subject} is not captured yet: ${error}`);
    throw paymentPending();
  });
  if (!record.paid) throw record.payingWith ? paymentPending() : paymentRefusal('payment_declined');
  return record;
}
