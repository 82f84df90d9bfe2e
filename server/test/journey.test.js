import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core';
import { ok } from './support/client.js';
import { startTestServer } from './support/server.js';

test('an application goes from payment to cards, with its events and emails', async (t) => {
  const server = await startTestServer(t);
  const traveller = await server.traveller();
  const paid = await traveller.apply({ arrivalDate: '2031-03-11', travellerCount: 2 });
  assert.match(paid.reference, /^[2-9A-Z]{3}-[2-9A-Z]{3}$/);
  assert.deepEqual(
    [paid.status, paid.scheduledFilingAt, paid.priceMinor, paid.currency, paid.exponent],
    ['scheduled', '2031-03-08T00:00:00+07:00', 1500, 'GBP', 2],
  );
  const [receipt] = await server.newEmails();
  assert.equal(receipt.to, 'mira@example.com');
  assert.match(receipt.text, /^Test payment.*£15\.00.*March 8, 2031.*help@example\.com/s);

  await server.pass(7 * DAY);
  const operator = await server.operator();
  const [row] = await operator.items('/queue');
  assert.deepEqual([row.id, row.status, row.flightNumber], [paid.id, 'filing', 'TG911']);
  const filed = await operator.file(paid);
  assert.deepEqual(
    filed.actions.map(({ action }) => action),
    ['claim', 'upload', 'upload', 'complete'],
  );
  assert.deepEqual(await operator.items('/queue'), []);

  const { items: cards } = await ok(traveller.get(`/applications/${paid.id}/cards`));
  assert.deepEqual(
    cards.map(({ qrPayload, outdated }) => [qrPayload, outdated]),
    cards.map(({ cardNumber }) => [`QR-${cardNumber}`, false]),
  );
  const document = await ok(traveller.get(cards[0].documentUrl));
  assert.equal(
    (await traveller.get(cards[0].pageUrls[0])).headers.get('content-type'),
    'image/png',
  );
  const [email] = await server.newEmails();
  assert.equal(email.attachments.length, 2);
  assert.deepEqual(Buffer.from(email.attachments[0].content), document);

  const { items, cursor } = await ok(traveller.get('/events'));
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['received', 'scheduled', 'filing', 'completed'],
  );
  assert.deepEqual(await ok(traveller.get(`/events?after=${cursor}`)), { items: [], cursor });
  assert.deepEqual(server.logs, []);
});
