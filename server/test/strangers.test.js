// Walks over every route that the server registers, so that a new one is covered by itself.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleDetails } from '../../core/test/samples.js';
import { createClient, ok, OPERATOR } from './support/client.js';
import { startTestServer } from './support/server.js';

const OPEN_ROUTES = /^\/($|health|devices$|operator\/login|app\b|console\b)/;

async function setUp(t) {
  const registered = [];
  const server = await startTestServer(t, {}, { onRoute: (route) => registered.push(route) });
  const [owner, operator] = [await server.traveller(), await server.operator()];
  const order = await owner.prepare({ arrivalDate: server.day(1) });
  const { cards } = await operator.file(await ok(order.pay()));
  const application = await ok(owner.change(order, 'accommodation', { address: '2 Rama 1 Rd' }));
  const values = {
    id: order.id,
    cardId: cards[0].id,
    changeId: application.changes[0].id,
    page: 1,
  };
  const routes = registered
    .filter(({ method }) => ['GET', 'POST', 'PUT'].includes(method))
    .map(({ method, url }) => ({
      method,
      url,
      forStaff: url.startsWith('/operator'),
      path: (fill = (name) => values[name]) =>
        url
          .replace('payment-intents/:id', `payment-intents/${order.paymentIntentId}`)
          .replace(/:(\w+)(\(.*\))?/g, (_, name) => fill(name)),
    }));
  const travellerId = application.travellers[0].id;
  // Holds a good value for every field of every route.
  const body = {
    ...sampleDetails({ arrivalDate: server.day(1) }),
    ...{ paymentIntentId: order.paymentIntentId, method: 'card', token: 'test-success' },
    ...{ kind: 'traveller', travellerId, payload: { occupation: 'PILOT' }, body: 'Hello' },
    ...{
      locale: 'en',
      currency: 'GBP',
      pushToken: 'push',
      reason: 'No.',
      revision: 2,
      takeOver: true,
    },
  };
  const call = (client, { method, path }, headers) =>
    client.send(method, path(), method === 'GET' ? undefined : body, headers);
  return {
    server,
    owner,
    staff: createClient(server.url, operator.headers),
    application,
    routes,
    body,
    call,
  };
}

test('no route opens to a stranger, another device, or the wrong kind of sign-in', async (t) => {
  const { server, owner, staff, application, routes, call } = await setUp(t);
  const neighbour = await server.traveller();
  const forger = createClient(server.url, {
    authorization: 'Bearer made-up',
    cookie: 'operator_session=made-up',
  });
  const guarded = routes.filter(({ url }) => !OPEN_ROUTES.test(url));
  assert.ok(guarded.length > 40);
  for (const route of guarded) {
    const expectStatus = async (status, ...args) =>
      assert.equal(
        (await call(args[0], route, args[1])).status,
        status,
        `${route.method} ${route.url}`,
      );
    for (const client of [server.anyone, forger, route.forStaff ? owner : staff])
      await expectStatus(401, client);
    if (!route.forStaff && route.url.includes(':id')) await expectStatus(404, neighbour);
    if (route.forStaff && route.method !== 'GET')
      await expectStatus(403, staff, { origin: 'https://elsewhere.example' });
  }
  assert.deepEqual((await ok(neighbour.get('/applications'))).items, []);
  assert.deepEqual((await ok(neighbour.get('/events'))).items, []);
  assert.deepEqual(await owner.read(application), application);
});

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud83d',
    '',
    ' ',
    null,
    [],
    [null],
    { toString: 1 },
    [{ toString: 1 }],
    1e308,
    -1,
  ),
  fc.constantFrom(
    'constructor',
    '9999-99-99',
    '0000-01-01',
    '2199-12-31',
    'x'.repeat(3000),
    '9'.repeat(40),
    '..',
  ),
);
const escaped = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

function withValue(source, path, value) {
  const copy = structuredClone(source);
  path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)] = value;
  return copy;
}

test('random input to any route or field never gives a 500', async (t) => {
  const { server, owner, staff, application, routes, body } = await setUp(t);
  const check = (arbitraries, numRuns, send) =>
    fc.assert(
      fc.asyncProperty(...arbitraries, async (...values) => {
        const { status, body: answer } = await send(...values);
        assert.ok(
          status < 400 || (status < 500 && answer.error.code),
          `${status} ${server.logs.at(-1)}`,
        );
      }),
      { seed: 6, numRuns, endOnFailure: true, includeErrorInReport: true },
    );
  const spoilt = (good) =>
    fc.tuple(fc.constantFrom(...pathsIn(good)), junk).map((fault) => withValue(good, ...fault));

  const { travellers, accommodation, flightLegs, ...flat } = body;
  const details = {
    ...sampleDetails({ arrivalDate: server.day(1) }),
    departureDate: server.day(2),
  };
  await check([spoilt(details)], 400, (input) =>
    owner.post('/applications', { ...input, id: randomUUID() }),
  );
  await check([fc.constantFrom(...pathsIn(details))], 200, (path) =>
    owner.post('/applications', { ...withValue(details, path, { toString: 1 }), id: randomUUID() }),
  );
  const { id, ...person } = travellers[0];
  for (const [kind, payload] of [
    ['dates', { arrivalDate: server.day(1), departureDate: null, flightLegs }],
    ['traveller', person],
    ['traveller', { add: travellers[0] }],
    ['accommodation', accommodation],
    ['contact', { email: body.email, phone: body.phone }],
  ]) {
    const target = payload.add ? await owner.apply({ arrivalDate: server.day(1) }) : application;
    await check([spoilt(payload)], 80, (input) =>
      owner.change(target, kind, input, { travellerId: target.travellers[0].id }),
    );
  }

  const query = {
    arrivalDate: body.arrivalDate,
    date: body.arrivalDate,
    airline: 'TG',
    origin: 'LHR',
    q: 'a',
    after: '1',
    view: 'all',
    applicationId: application.id,
    currency: 'GBP',
    speed: 'ultra',
  };
  for (const { method, url, path, forStaff } of routes.filter(
    (route) => !route.url.endsWith('logout'),
  )) {
    const client = forStaff ? staff : owner;
    const good = url.endsWith('login') ? OPERATOR : flat;
    if (url.includes(':'))
      await check([junk], 8, (value) =>
        client.send(
          method,
          path(() => escaped(value)),
          method === 'GET' ? undefined : good,
        ),
      );
    if (method === 'GET') {
      await check([spoilt(query)], 30, (input) =>
        client.get(
          `${path()}?${Object.entries(input)
            .map(([name, value]) => `${name}=${escaped(value)}`)
            .join('&')}`,
        ),
      );
    } else {
      const bytes = fc.uint8Array().map((array) => Buffer.from(array));
      await check(
        [fc.oneof(junk, bytes, spoilt(good), spoilt(good))],
        good === flat ? 40 : 10,
        (input) => client.send(method, path(), input),
      );
    }
  }
  await server.pass();
  assert.deepEqual(server.logs, []);
});
