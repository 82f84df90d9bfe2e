import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#core';
import { sampleTraveller } from '../../core/test/samples.js';
import { ok, refused } from './support/client.js';
import { startTestServer } from './support/server.js';

async function setUp(t, settings) {
  const server = await startTestServer(t, settings);
  const [traveller, operator] = [await server.traveller(), await server.operator()];
  const apply = (days, details) => traveller.apply({ arrivalDate: server.day(days), ...details });
  const expectList = async (path, expected) =>
    assert.deepEqual(
      (await operator.items(path)).map(({ reference }) => reference),
      expected.map(({ reference }) => reference),
      path,
    );
  return { server, traveller, operator, apply, expectList };
}

test('the queue follows the date, the speed, and who is waited for', async (t) => {
  const { server, traveller, operator, apply, expectList } = await setUp(t);
  const [later, soon, ultra] = [await apply(3), await apply(2), await apply(3, { speed: 'ultra' })];
  const [flightless, ahead] = [await apply(1, { flightLegs: [] }), await apply(9)];
  await expectList('/queue', [flightless, ultra, soon, later]);
  await expectList('/applications?view=scheduled', [ahead]);
  await ok(operator.write(flightless, 'Which flight?'));
  await expectList('/queue', [ultra, soon, later, flightless]);
  await server.pass(14 * HOUR);
  await operator.signIn();
  await expectList('/queue', [soon, ultra, later, flightless]);
  await ok(traveller.change(flightless, 'contact', { phone: '+447700900999' }));
  await expectList('/queue', [flightless, soon, ultra, later]);
});

test('a new filing window moves what is already scheduled, both ways', async (t) => {
  const { server, traveller, apply, expectList } = await setUp(t, { lasting: true });
  const [near, far] = [await apply(5), await apply(9)];
  await server.restart({ FILING_WINDOW_DAYS: '5' });
  await server.pass();
  await expectList('/queue', [near]);
  assert.equal((await traveller.read(far)).scheduledFilingAt, '2031-03-05T00:00:00+07:00');
  await server.restart({ FILING_WINDOW_DAYS: '2' });
  await server.pass();
  await expectList('/applications?view=scheduled', [near, far]);
});

test('search finds an application however it is typed, and follows corrections', async (t) => {
  const { traveller, apply, expectList } = await setUp(t);
  const person = sampleTraveller(0, {
    givenNames: 'Renée Anne',
    surname: "O'Hara-Voss",
    passportNo: 'XO1234567',
  });
  const one = await apply(9, { travellers: [person], email: 'voss@example.com' });
  await apply(9);
  const search = (q, expected) => expectList(`/applications?q=${encodeURIComponent(q)}`, expected);
  for (const q of [
    one.reference.toLowerCase().replace('-', ' '),
    'renée o’hara',
    'Voss, Renee',
    'voss',
    'x0 123 ๔๕',
    'VOSS@example.com',
  ]) {
    await search(q, [one]);
  }
  await ok(
    traveller.change(one, 'passport', { passportNo: 'YY7654321' }, { travellerId: person.id }),
  );
  await search('XO1234567', []);
  await search('yy76543', [one]);
});

test('long lists come in pages that hold each application once', async (t) => {
  const { traveller, operator, apply } = await setUp(t);
  const all = await Promise.all(Array.from({ length: 103 }, (_, index) => apply(index % 4)));
  for (const [client, path] of [
    [traveller, '/applications?'],
    ...['/queue?', '/applications?view=all', '/applications?q=mira', '/payments?'].map((one) => [
      operator,
      one,
    ]),
  ]) {
    const references = [];
    for (let next = ''; next !== undefined;) {
      const page = await ok(client.get(`${path}&after=${encodeURIComponent(next)}`));
      assert.ok(page.items.length <= 100);
      references.push(...page.items.map(({ reference }) => reference));
      next = page.next;
    }
    assert.deepEqual(references.sort(), all.map(({ reference }) => reference).sort(), path);
  }
});

test('messages arrive once, the longest wait tops the inbox, and a reply is announced', async (t) => {
  const { server, traveller, operator, apply, expectList } = await setUp(t);
  const [first, second] = [await apply(9), await apply(9)];
  const path = `/applications/${first.id}/messages`;
  const message = { id: randomUUID(), body: 'رحلتي TG911 <script>' };
  assert.deepEqual(
    await ok(traveller.post(path, message)),
    await ok(traveller.post(path, message)),
  );
  await refused(traveller.post(path, { ...message, body: 'Other' }), 409, 'id_conflict');
  for (const application of [second, first]) {
    await server.pass(MINUTE);
    await ok(traveller.write(application, 'Hello?'));
  }
  await expectList('/inbox', [first, second]);

  await server.newEmails();
  const [reply] = await operator.items(`/replies?applicationId=${first.id}`);
  await ok(operator.write(first, reply.body));
  await expectList('/inbox', [second, first]);
  assert.deepEqual(
    (await ok(traveller.get(path))).items.map(({ from, body, operatorEmail }) => [
      from,
      body,
      operatorEmail,
    ]),
    [
      ['user', message.body, undefined],
      ['user', 'Hello?', undefined],
      ['operator', reply.body, undefined],
    ],
  );
  assert.equal((await ok(traveller.get('/events'))).items.at(-1).kind, 'message');
  assert.ok((await server.newEmails())[0].text.includes(reply.body));
});
