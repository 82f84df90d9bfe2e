// What the server relies on in a gateway. `arrival-card check-gateway` runs these against a module.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const SUCCESS = 'success';
const DECLINED = 'declined';

/** One fresh payment, with a function for each call that gives its result. */
function newPayment(gateway, tokens) {
  const payment = { paymentId: randomUUID(), amountMinor: 1900, currency: 'USD', exponent: 2 };
  const call = async (method, extra) =>
    (await gateway[method]({ ...payment, signal: AbortSignal.timeout(30_000), ...extra }))?.result;
  return {
    authorise: (kind = SUCCESS) => call('authorise', { method: 'card', token: tokens[kind] }),
    capture: () => call('capture'),
    release: () => call('void'),
    refund: () => call('refund'),
  };
}

/** Calls twice at once, as two servers may. Either may throw, but a later call must settle it. */
async function repeated(call) {
  const racing = await Promise.allSettled([call(), call()]);
  const result = await call();
  for (const { status, value } of racing) if (status === 'fulfilled') assert.equal(value, result);
  return result;
}

const RULES = {
  async 'authorises and captures a good token'({ authorise, capture }) {
    assert.equal(await authorise(), SUCCESS);
    assert.equal(await capture(), SUCCESS);
  },
  async 'declines a bad token, and captures nothing'({ authorise, capture }) {
    assert.equal(await authorise(DECLINED), DECLINED);
    assert.equal(await capture(), DECLINED);
  },
  async 'takes a good token after a declined one'({ authorise }) {
    await authorise(DECLINED);
    assert.equal(await authorise(), SUCCESS);
  },
  async 'keeps an authorisation when asked again, with any token'({ authorise }) {
    assert.equal(await repeated(authorise), SUCCESS);
    assert.equal(await authorise(DECLINED), SUCCESS);
  },
  async 'answers a repeated capture with success'({ authorise, capture }) {
    await authorise();
    assert.equal(await repeated(capture), SUCCESS);
  },
  async 'voids more than once, and then declines the capture'({ authorise, release, capture }) {
    await authorise();
    await repeated(release);
    assert.equal(await capture(), DECLINED);
  },
  async 'voids a payment that it never heard of'({ release }) {
    await assert.doesNotReject(release);
  },
  async 'accepts a repeated refund'({ authorise, capture, refund }) {
    await authorise();
    await capture();
    await assert.doesNotReject(repeated(refund));
  },
  async 'refuses to refund what it never captured'({ authorise, release, refund }) {
    await authorise();
    await release();
    await assert.rejects(refund);
  },
};

/** Gives `{ rule, error }` for each rule. `tokens` has a `success` and a `declined` one. */
export async function checkContract(gateway, tokens) {
  const outcomes = [];
  for (const [rule, check] of Object.entries(RULES)) {
    const error = await check(newPayment(gateway, tokens)).catch((failure) => failure);
    outcomes.push({ rule, error });
  }
  return outcomes;
}
