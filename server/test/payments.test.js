import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { checkContract } from '../src/payments/contract.js';
import { createTestGateway, TEST_TOKENS } from '../src/payments/testGateway.js';
import { ok, refused } from './support/client.js';
import { startGateway } from './support/gateway.js';
import { startTestServer } from './support/server.js';

async function setUp(t) {
  const gateway = await startGateway(t);
  const server = await startTestServer(t, { ...gateway.env, GATEWAY_TIMEOUT_MS: '1500' });
  return { gateway, server, traveller: await server.traveller(), arrivalDate: server.day(10) };
}

test('quotes follow the currency, the window and the hours of duty', async (t) => {
  const { server, traveller, arrivalDate } = await setUp(t);
  const quote = (query) => ok(traveller.get(`/quote?${new URLSearchParams(query)}`));
  const yen = await quote({ arrivalDate, currency: 'jpy' });
  assert.deepEqual([yen.priceMinor, yen.exponent, yen.ultraAvailable], [2900, 0, false]);
  const soon = { arrivalDate: server.day(1), currency: 'XXX', speed: 'ultra' };
  const dollars = await quote(soon);
  assert.deepEqual(
    [dollars.priceMinor, dollars.currency, dollars.ultraAvailable],
    [3900, 'USD', true],
  );
  await server.pass(10 * HOUR);
  await refused(traveller.post('/payment-intents', soon), 409, 'ultra_unavailable');
  await refused(traveller.get(`/quote?arrivalDate=${server.day(-1)}`), 422, 'invalid');
});

test('an intent pays once, for one application with its date and speed', async (t) => {
  const { gateway, server, traveller, arrivalDate } = await setUp(t);
  const [first, second] = [
    await traveller.prepare({ arrivalDate }),
    await traveller.prepare({ arrivalDate }),
  ];
  const payWith = ({ id }, paymentIntentId) =>
    traveller.post(`/applications/${id}/pay`, { paymentIntentId });
  await Promise.all([1, 2, 3].map(() => ok(first.pay())));
  await ok(payWith(first, second.paymentIntentId));
  await refused(payWith(second, first.paymentIntentId), 409, 'payment_required');

  const { id } = await ok(traveller.post('/payment-intents', { arrivalDate }));
  const confirm = traveller.post(`/payment-intents/${id}/confirm`, {
    method: 'wallet',
    token: 'test-declined',
  });
  assert.deepEqual(await ok(confirm), { result: 'declined' });
  await refused(payWith(second, id), 409, 'payment_required');

  const moved = { ...second.details, arrivalDate: server.day(11) };
  await refused(traveller.post('/applications', moved), 409, 'id_conflict');
  await ok(traveller.put(`/applications/${second.id}`, moved));
  await refused(second.pay(), 409, 'quote_changed');
  await refused(traveller.put(`/applications/${first.id}`, first.details), 409, 'not_draft');

  await server.pass(HOUR);
  await refused(traveller.get(`/applications/${second.id}`), 404, 'not_found');
  assert.deepEqual(gateway.movesOf(first.paymentIntentId), ['authorise', 'capture']);
  assert.deepEqual(gateway.movesOf(second.paymentIntentId), ['authorise', 'void']);
  await server.pass(11 * DAY);
  assert.equal((await ok(traveller.post('/applications', first.details))).status, 'filing');
});

for (const fault of ['fail', 'hang', 'silent']) {
  test(`a capture and a refund each happen once when the gateway's fault is: ${fault}`, async (t) => {
    const { gateway, server, traveller, arrivalDate } = await setUp(t);
    const order = await traveller.prepare({ arrivalDate });
    gateway.faults = { capture: fault };
    await refused(order.pay(), 503, 'payment_pending');
    const other = { ...order.details, email: 'other@example.com' };
    await refused(traveller.put(`/applications/${order.id}`, other), 503, 'payment_pending');
    gateway.faults = { refund: fault };
    await server.pass(2 * HOUR);
    assert.equal((await ok(traveller.cancel(order))).status, 'cancelled');
    await server.pass();
    await server.pass(MINUTE);

    const operator = await server.operator();
    const [problem] = await operator.items('/problems');
    assert.deepEqual(
      [problem.kind, problem.reference, problem.attempts],
      ['refund', order.draft.reference, 2],
    );
    assert.equal((await operator.items('/payments'))[0].refundPending, true);
    gateway.faults = {};
    await ok(operator.post(`/problems/${problem.id}/retry`));
    await server.pass();
    assert.equal((await ok(traveller.cancel(order))).status, 'refunded');
    assert.deepEqual(gateway.movesOf(order.paymentIntentId), ['authorise', 'capture', 'refund']);
    assert.deepEqual(await operator.items('/problems'), []);
  });
}

test('money that is held for nothing is let go, and its token is never logged', async (t) => {
  const { gateway, server, traveller, arrivalDate } = await setUp(t);
  const order = await traveller.prepare({ arrivalDate });
  const { id } = await ok(traveller.post('/payment-intents', { arrivalDate }));
  gateway.faults = { capture: 'decline' };
  await refused(order.pay(), 409, 'payment_declined');
  for (const authorise of ['fail', 'silent']) {
    gateway.faults = { authorise };
    const confirm = traveller.post(`/payment-intents/${id}/confirm`, {
      method: 'card',
      token: 'secret',
    });
    await refused(confirm, 503, 'gateway_unavailable');
  }
  await server.pass(HOUR);
  for (const one of [id, order.paymentIntentId])
    assert.deepEqual(gateway.movesOf(one), ['authorise', 'void']);
  assert.match(server.logs.join(), /\[token\]/);
  assert.doesNotMatch(server.logs.join(), /secret/);
});

test('the test gateway keeps the contract, and one that approves everything does not', async (t) => {
  const server = await startTestServer(t);
  const broken = async (gateway) =>
    (await checkContract(gateway, TEST_TOKENS)).filter(({ error }) => error);
  assert.deepEqual(await broken(createTestGateway(server.services())), []);
  const approve = async () => ({ result: 'success' });
  assert.equal(
    (await broken({ authorise: approve, capture: approve, void: approve, refund: approve })).length,
    3,
  );
});
