import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { addDays, MINUTE, thaiDate } from '#core';
import { sparePort, startPostgres } from '../../scripts/postgres.js';
import { newCardNumber, ok, refused } from './support/client.js';
import { startGateway } from './support/gateway.js';
import { parseEmail } from './support/mail.js';
import { eventually, startProcess } from './support/process.js';
import { afterTest, POSTGRES_URL, startTestServer, testSettings } from './support/server.js';

const inDays = (days) => addDays(thaiDate(Date.now()), days);
const unanswered = (call) => call.catch(() => {});

test('a server killed during a capture, and then a refund, finishes each once', async (t) => {
  const gateway = await startGateway(t);
  const server = await startProcess(t, await testSettings(t, { ...gateway.env, lasting: true }));
  const traveller = await server.traveller();
  const order = await traveller.prepare({ arrivalDate: inDays(10) });
  for (const [call, send, status] of [
    ['capture', order.pay, 'scheduled'],
    ['refund', () => traveller.cancel(order), 'refunded'],
  ]) {
    gateway.faults = { [call]: 'silent' };
    unanswered(send());
    await once(gateway, call);
    await server.kill();
    gateway.faults = {};
    await server.restart();
    await eventually(async () => (await traveller.read(order)).status === status);
  }
  assert.deepEqual(gateway.movesOf(order.paymentIntentId), ['authorise', 'capture', 'refund']);
  const { items } = await ok(traveller.get('/events'));
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['received', 'scheduled', 'cancelled', 'refunded'],
  );
});

test('a server killed amid changes and uploads keeps all that it acknowledged, whole', async (t) => {
  const server = await startProcess(t, await testSettings(t, { lasting: true }));
  const [traveller, operator] = [await server.traveller(), await server.operator()];
  const filing = await traveller.apply({ arrivalDate: inDays(1) });
  const edited = await Promise.all(
    [1, 2, 3, 4].map(() => traveller.apply({ arrivalDate: inDays(10) })),
  );
  await ok(operator.act(filing, 'claim'));
  await ok(operator.upload(filing));

  const acknowledged = { changes: [], cards: [] };
  async function untilKilled(list, newId, send) {
    for (let id = newId(); (await unanswered(send(id)))?.status === 200; id = newId())
      list.push(id);
  }
  const writers = [
    untilKilled(acknowledged.cards, newCardNumber, (cardNumber) =>
      operator.upload(filing, { cardNumber }),
    ),
    ...edited.map((one) =>
      untilKilled(acknowledged.changes, randomUUID, (id) =>
        traveller.change(one, 'accommodation', { address: id }, { id }),
      ),
    ),
  ];
  await eventually(() => acknowledged.cards.length > 1 && acknowledged.changes.length > 20);
  await server.kill();
  await Promise.all(writers);
  await server.restart();

  const stored = await Promise.all(edited.map(traveller.read));
  const changeIds = stored.flatMap(({ changes }) => changes.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.changes.filter((id) => !changeIds.includes(id)),
    [],
  );
  for (const { changes, revision, accommodation } of stored) {
    assert.deepEqual([revision, accommodation.address], [changes.length + 1, changes.at(-1).id]);
  }
  const { cards } = await operator.read(filing);
  assert.ok(acknowledged.cards.every((number) => cards.some((card) => card.cardNumber === number)));
  for (const { documentUrl, pageUrls } of cards) {
    for (const url of [documentUrl, ...pageUrls])
      await ok(operator.get(url.replace('/operator', '')));
  }
});

test('an email waits for the mail server, and goes to the address that stands by then', async (t) => {
  const port = await sparePort();
  const server = await startTestServer(t, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const [traveller, operator] = [await server.traveller(), await server.operator()];
  const application = await traveller.apply({ arrivalDate: server.day(10) });
  await server.pass();
  await server.pass(MINUTE);
  assert.deepEqual(
    (await operator.items('/problems')).map(({ kind }) => kind),
    ['email'],
  );
  await ok(traveller.change(application, 'contact', { email: 'right@example.com' }));
  await server.pass();

  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      received.push(await parseEmail(await buffer(stream)));
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  afterTest(t, () => smtp.close());
  await server.pass(5 * MINUTE);
  assert.deepEqual(
    received.map(({ to }) => to),
    ['right@example.com', 'right@example.com'],
  );
  assert.deepEqual(await operator.items('/problems'), []);
});

test(
  'while PostgreSQL is down requests get 503, and then work resumes',
  { skip: !POSTGRES_URL },
  async (t) => {
    const cluster = await startPostgres();
    afterTest(t, cluster.stop);
    const server = await startTestServer(t, { DATABASE_URL: cluster.url });
    const traveller = await server.traveller();
    const application = await traveller.apply({ arrivalDate: server.day(4) });
    await cluster.crash();
    await refused(server.anyone.get('/health'), 503, 'unavailable');
    await refused(traveller.cancel(application), 503, 'unavailable');
    server.time.now = Date.parse(application.scheduledFilingAt);
    await cluster.restart();
    await eventually(
      async () => (await traveller.get('/events')).body.items?.at(-1).kind === 'filing',
    );
  },
);

test('a damaged application holds up no other, and none of it reaches the log', async (t) => {
  const server = await startTestServer(t);
  const traveller = await server.traveller();
  const [damaged, sound] = await Promise.all(
    [1, 2].map(() => traveller.apply({ arrivalDate: server.day(4) })),
  );
  const document = '{"passportNo":QZ4815002}';
  await server.pass();
  await server
    .services()
    .db.updateTable('applications')
    .set({ document })
    .where('id', '=', damaged.id)
    .execute();
  await server.pass(Date.parse(sound.scheduledFilingAt) - server.time.now);
  const operator = await server.operator();
  assert.deepEqual(
    (await operator.items('/queue')).map(({ id }) => id),
    [sound.id],
  );
  await refused(traveller.get(`/applications/${damaged.id}`), 500, 'unknown');
  await refused(operator.get('/applications?q=QZ4815002'), 500, 'unknown');
  assert.equal(server.logs.length, 3);
  assert.doesNotMatch(server.logs.join(), new RegExp(`QZ48|${traveller.installToken}`));
});
