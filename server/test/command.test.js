import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { addDays, DAY, thaiDate } from '#core';
import { startServer } from '../src/index.js';
import { createClient, ok, refused } from './support/client.js';
import { startGateway } from './support/gateway.js';
import { runCommand, startProcess } from './support/process.js';
import { scratchFolder, startTestServer, testSettings } from './support/server.js';

const EMBEDDED = { DATABASE_URL: '' };

test('a bad setting stops the start, naming it', async (t) => {
  const env = await testSettings(t, { DATABASE_URL: ':memory:' });
  const bad = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://db',
    FILING_WINDOW_DAYS: '-1',
    OPERATOR_HOURS: '8-20',
    PAYMENT_GATEWAY: 'none.js',
    PRICES_FILE: 'none.json',
    SMTP_URL: 'mail.example.com',
    TRUST_PROXY: 'true',
  };
  for (const [name, value] of Object.entries(bad)) {
    await assert.rejects(startServer({ env: { ...env, [name]: value } }), new RegExp(name));
  }
  const { code, stderr } = await runCommand(['serve'], { NODE_ENV: 'production' });
  assert.equal(code, 1);
  assert.match(stderr, /^PAYMENT_GATEWAY .*\nSMTP_URL .*\nSUPPORT_EMAIL .*\n$/);
  assert.match((await runCommand(['--help'], {})).stdout, /serve.*import.*backup.*operator/s);
});

test('the first password is printed once, and the command manages operators', async (t) => {
  const env = await testSettings(t, { lasting: true, OPERATOR_EMAIL: '', OPERATOR_PASSWORD: '' });
  const server = await startProcess(t, env);
  const passwordIn = (output) => /password: ([\w-]{23})/.exec(output)?.[1];
  const first = await server.operator({
    email: 'operator@example.com',
    password: passwordIn(server.output()),
  });
  await server.restart();
  assert.equal(passwordIn(server.output()), undefined);

  const run = async (args, input) => (await runCommand(['operator', ...args], env, input)).stdout;
  const email = 'second@example.com';
  const second = await server.operator({ email, password: passwordIn(await run(['add', email])) });
  await run(['reset-password', email, '--password-stdin'], 'a password of my own\n');
  await refused(second.get('/me'), 401, 'unauthorized');
  await server.operator({ email, password: 'a password of my own' });
  await run(['remove', 'operator@example.com']);
  await refused(first.get('/me'), 401, 'unauthorized');
  assert.equal(await run(['list']), `${email}\n`);
});

test('a backup made amid writes restores to a working server', async (t) => {
  const env = await testSettings(t, EMBEDDED);
  const server = await startProcess(t, env);
  const traveller = await server.traveller();
  const apply = () => traveller.apply({ arrivalDate: addDays(thaiDate(Date.now()), 10) });
  const before = await apply();
  const DATA_DIR = scratchFolder(t);
  let result;
  const backingUp = runCommand(['backup', join(DATA_DIR, 'arrival-card.db')], env).then(
    (ended) => (result = ended),
  );
  while (!result) await apply();
  assert.equal((await backingUp).code, 0, result.stderr);
  await apply();

  const restored = await startProcess(t, { ...env, DATA_DIR });
  const onRestored = (method, path) =>
    ok(restored.anyone.send(method, path, method === 'POST' ? {} : undefined, traveller.headers));
  assert.deepEqual(await onRestored('GET', `/applications/${before.id}`), before);
  assert.equal((await onRestored('POST', `/applications/${before.id}/cancel`)).status, 'cancelled');
  assert.ok((await onRestored('GET', '/events?after=999999')).items.length > 0);
});

test('the command imports a file, and checks a gateway', async (t) => {
  const env = await testSettings(t, { lasting: true, ...(await startGateway(t)).env });
  const file = join(env.DATA_DIR, 'routes.csv');
  writeFileSync(file, 'flight,origin,destination\nTG9999,LHR,BKK\n');
  assert.match((await runCommand(['import', 'flights', file], env)).stdout, /Imported 1 /);
  const check = await runCommand(
    ['check-gateway', env.PAYMENT_GATEWAY, 'test-success', 'test-declined'],
    env,
  );
  assert.equal(check.code, 0, check.stdout);
});

// Never remake this sample. When the format changes, save another beside it.
test('a database saved in format 002 opens whole and works on; a newer one is refused', async (t) => {
  const sample = (name) => readFileSync(new URL(`./saved/format-002.${name}`, import.meta.url));
  const saved = JSON.parse(sample('json'));
  const DATA_DIR = scratchFolder(t);
  writeFileSync(join(DATA_DIR, 'arrival-card.db'), gunzipSync(sample('db.gz')));
  const server = await startTestServer(t, { ...EMBEDDED, DATA_DIR }, { time: { now: saved.now } });
  const traveller = createClient(server.url, saved.headers);
  for (const [path, answer] of Object.entries(saved.answers))
    assert.deepEqual(await ok(traveller.get(path)), answer);
  const [scheduled, corrected] = saved.answers['/applications'].items;
  await ok(traveller.get(corrected.cards[0].documentUrl));
  await server.pass(7 * DAY);
  assert.equal((await (await server.operator()).file(scheduled)).status, 'completed');

  await server
    .services()
    .db.insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2999' })
    .execute();
  await assert.rejects(startServer({ env: server.env }), /format of a newer release/);
});
