import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../settings.js';
import { createTestGateway } from './testGateway.js';

const METHODS = ['authorise', 'capture', 'void', 'refund'];
const RESULTS = ['success', 'declined'];

/** A gateway module's default export makes the gateway. See docs/payment-gateway.md. */
export async function loadGatewayModule(path, env) {
  try {
    const { default: create } = await import(pathToFileURL(resolve(path)));
    if (typeof create !== 'function') throw new Error('its default export is not a function');
    const gateway = await create({ env });
    const lacking = METHODS.filter((name) => typeof gateway?.[name] !== 'function');
    if (lacking.length > 0) throw new Error(`it lacks ${lacking.join(', ')}`);
    return gateway;
  } catch (error) {
    throw new SetupError(`PAYMENT_GATEWAY (${path}) cannot be used: ${error.message}`);
  }
}

async function withTimeout(milliseconds, call) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The gateway gave no answer in ${milliseconds} ms.`));
      controller.abort();
    }, milliseconds);
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The gateway as the server uses it: each method takes a payment's row, and throws where the
 * outcome is unknown. `authorise` and `capture` say whether they succeeded. Never call one inside
 * a transaction.
 */
export async function connectGateway(settings, env, database) {
  const isTest = settings.PAYMENT_GATEWAY === 'test';
  const testGateway = createTestGateway(database);
  const realGateway = isTest ? null : await loadGatewayModule(settings.PAYMENT_GATEWAY, env);

  const call = (method) => async (payment, extra) => {
    // A payment stays with the kind of gateway that took it, whatever the setting is today.
    const gateway = payment.test ? testGateway : realGateway;
    if (!gateway) throw new Error('This is a real payment, and PAYMENT_GATEWAY is test.');
    const { id: paymentId, priceMinor: amountMinor, currency, exponent } = payment;
    return withTimeout(settings.GATEWAY_TIMEOUT_MS, (signal) =>
      gateway[method]({ paymentId, amountMinor, currency, exponent, signal, ...extra }),
    );
  };

  const decision = (method) => async (payment, extra) => {
    const answer = await call(method)(payment, extra);
    if (!RESULTS.includes(answer?.result))
      throw new Error(`The gateway's ${method} gave no result.`);
    return answer.result === 'success';
  };

  return {
    isTest,
    authorise: decision('authorise'),
    capture: decision('capture'),
    void: call('void'),
    refund: call('refund'),
  };
}
