import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { HOUR } from '#core';
import { ok, OPERATOR, refused } from './support/client.js';
import { scratchFolder, START, startTestServer } from './support/server.js';

const statusesOf = async (length, send) =>
  (await Promise.all(Array.from({ length }, (_, index) => send(index))))
    .map(({ status }) => status)
    .sort();

test('an application takes 200 requests and 1,000 messages, and JSON 64 KB', async (t) => {
  const server = await startTestServer(t);
  const traveller = await server.traveller();
  const application = await traveller.apply({ arrivalDate: server.day(10) });
  await refused(traveller.write(application, 'x'.repeat(65_536)), 413, 'too_large');
  const { fields } = await refused(traveller.write(application, 'x'.repeat(2001)), 422, 'invalid');
  assert.equal(fields.body.message, 'Shorten this to 2000 characters or fewer.');

  const move = (number) =>
    traveller.change(application, 'accommodation', { address: `${number} Silom Rd` });
  for (let number = 0; number < 200; number += 1) await ok(move(number));
  await refused(move(200), 409, 'too_many_changes');
  await server.services().db.updateTable('applications').set({ messageCount: 998 }).execute();
  assert.deepEqual(
    await statusesOf(3, () => traveller.write(application, 'Hello')),
    [200, 200, 409],
  );

  const first = await ok(traveller.get('/events'));
  const rest = await ok(traveller.get(`/events?after=${first.cursor}`));
  assert.deepEqual(
    [first.items.length, first.more, rest.items.length, rest.more],
    [200, true, 2, undefined],
  );
});

for (const trusted of [false, true]) {
  test(`limits go by ${trusted ? 'the address that a trusted proxy saw' : 'the real address'}`, async (t) => {
    const server = await startTestServer(t, {
      RATE_LIMIT_PER_MINUTE: '3',
      TRUST_PROXY: trusted ? 'loopback' : '',
    });
    const [one, other] = [await server.traveller(), await server.traveller()];
    assert.deepEqual(await statusesOf(4, () => one.get('/events')), [200, 200, 200, 429]);
    assert.ok(Number((await one.get('/events')).headers.get('retry-after')) > 0);
    await ok(other.get('/events'));

    const via = (addresses, path, body) =>
      server.anyone.send('POST', path, body, { 'x-forwarded-for': addresses });
    const register = (addresses) => via(addresses, '/devices', {});
    const spread = await statusesOf(4, (index) => register(`192.0.2.${index}`));
    assert.deepEqual(spread, trusted ? [200, 200, 200, 200] : [200, 429, 429, 429]);
    const disguised = await statusesOf(4, (index) => register(`192.0.2.${index}, 198.51.100.1`));
    assert.equal(disguised.at(-1), 429);

    await server.operator();
    const guesses = await statusesOf(11, () =>
      via('198.51.100.1', '/operator/login', { ...OPERATOR, password: 'guess' }),
    );
    assert.deepEqual(guesses, [...Array(10).fill(401), 429]);
    assert.equal(
      (await via('198.51.100.2', '/operator/login', OPERATOR)).status,
      trusted ? 200 : 429,
    );
  });
}

test('a sign-in lasts while it is used, until signing out', async (t) => {
  const server = await startTestServer(t);
  const { headers } = await server.anyone.post('/operator/login', {
    ...OPERATOR,
    email: ' Staff@Example.com ',
  });
  assert.match(headers.get('set-cookie'), /HttpOnly; SameSite=Strict/);
  const operator = await server.operator();
  for (const hours of [11, 11]) {
    await server.pass(hours * HOUR);
    await ok(operator.get('/me'));
  }
  await server.pass(12 * HOUR);
  await refused(operator.get('/me'), 401, 'unauthorized');
  await operator.signIn();
  await ok(operator.send('POST', '/logout', {}, { origin: server.url() }));
  await refused(operator.get('/me'), 401, 'unauthorized');
});

test('pages come with security headers, caching and a single-page fallback', async (t) => {
  const root = scratchFolder(t);
  mkdirSync(join(root, 'assets'));
  writeFileSync(join(root, 'index.html'), 'page');
  writeFileSync(join(root, 'assets/index-Ab3_x9Zq.js'), 'plain');
  writeFileSync(join(root, 'assets/index-Ab3_x9Zq.js.gz'), gzipSync('packed'));
  const { anyone } = await startTestServer(
    t,
    {},
    { sites: { '/app': root, '/console': join(root, 'none') } },
  );

  assert.equal((await anyone.get('/')).headers.get('location'), '/app/');
  for (const path of ['/app/', '/app/tracker/42']) {
    const { body, headers } = await anyone.get(path);
    assert.deepEqual([String(body), headers.get('cache-control')], ['page', 'no-cache']);
    assert.match(headers.get('content-security-policy'), /script-src 'self';/);
    assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure/);
    assert.match(headers.get('permissions-policy'), /camera=\(self\)/);
  }
  const script = await anyone.get('/app/assets/index-Ab3_x9Zq.js');
  assert.equal(String(script.body), 'packed');
  assert.match(script.headers.get('cache-control'), /immutable/);
  await refused(anyone.get('/app/assets/gone.js'), 404, 'not_found');
  await refused(anyone.get('/console/'), 404, 'not_built');

  for (const path of ['/health', '/events', '/nowhere']) {
    const { headers } = await anyone.get(path);
    assert.deepEqual(
      ['x-server-time', 'cache-control', 'x-content-type-options'].map((name) => headers.get(name)),
      [String(START), 'no-store', 'nosniff'],
    );
  }
});
