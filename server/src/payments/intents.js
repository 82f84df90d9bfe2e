import { randomUUID } from 'node:crypto';
import { HOUR, RuleError } from '#core';
import { contextOf } from '../applications/store.js';
import { enqueue } from '../jobs/queue.js';
import { english } from '../translations.js';
import { quote } from './prices.js';
import { lockPayment, updatePayment } from './rows.js';

const INTENT_LIFETIME = HOUR;
const IN_USE = ['capturing', 'captured'];

export const paymentRefusal = (code, status) =>
  new RuleError(code, english(`errors.${code}`), { status });

export const isUnspent = (payment, status, now) =>
  payment.status === status && now < payment.expiresAt;

export async function createIntent(services, device, order) {
  const context = contextOf(services);
  const { priceMinor, currency, exponent, ultraAvailable } = quote(services.prices, order, context);
  if (order.speed === 'ultra' && !ultraAvailable) throw paymentRefusal('ultra_unavailable');
  const intent = { id: randomUUID(), priceMinor, currency, exponent };
  const payment = {
    ...order,
    ...intent,
    device,
    status: 'created',
    test: Number(services.gateway.isTest),
    createdAt: context.now,
    expiresAt: context.now + INTENT_LIFETIME,
  };
  await services.transact((trx) => trx.insertInto('payments').values(payment).execute());
  return intent;
}

/** Asks the gateway to hold the money, and says whether it does. */
export async function confirmIntent(services, { id, device }, source) {
  const { transact, clock, gateway, log } = services;
  const payment = await transact(async (trx) => {
    const found = await lockPayment(trx, id, device);
    const now = clock();
    if (IN_USE.includes(found.status) || isUnspent(found, 'authorised', now)) return found;
    if (!isUnspent(found, 'created', now)) throw paymentRefusal('payment_required');
    // Planned before the gateway is asked, so that no crash leaves money held.
    const expiresAt = now + INTENT_LIFETIME;
    await updatePayment(trx, id, { expiresAt });
    await enqueue(trx, [{ kind: 'void', subject: id }], expiresAt);
    return found;
  });
  if (payment.status !== 'created') return true;

  const authorised = await gateway.authorise(payment, source).catch((error) => {
    log(`Payment ${id} was not authorised: ${String(error).replaceAll(source.token, '[token]')}`);
    throw new RuleError('gateway_unavailable', 'The payment service gave no answer. Try again.', {
      status: 503,
    });
  });
  if (!authorised) return false;
  await transact(async (trx) => {
    const { status } = await lockPayment(trx, id);
    if (status === 'created') await updatePayment(trx, id, { status: 'authorised' });
  });
  return true;
}

/** The job that lets go of money which paid for nothing. */
export async function voidUnused({ transact, gateway }, { subject: id }) {
  const payment = await transact(async (trx) => {
    const found = await lockPayment(trx, id);
    if (IN_USE.includes(found.status)) return null;
    if (found.status !== 'declined') await updatePayment(trx, id, { status: 'voided' });
    return found;
  });
  if (payment) await gateway.void(payment);
}
