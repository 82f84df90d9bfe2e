// The `server` fixture: a real server of its own for each test, on a clock that the test can move.
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { addDays, HOUR, thaiDate, thaiMidnight } from '#core';
import { sampleDetails } from '../../core/test/samples.js';
import { startServer } from '../../server/src/index.js';
import { addOperator } from '../../server/src/operators/accounts.js';
import { cardPng } from '../../server/test/support/documents.js';
import { parseEmail } from '../../server/test/support/mail.js';

export { expect };

export const OPERATOR = { email: 'operator@example.com', password: 'a test password only' };

export const newCardNumber = () => randomUUID().slice(0, 8).toUpperCase();

/** Each call gives the answer's JSON, or throws an error that has its `status` and `code`. */
function apiClient(root, headers, signIn) {
  async function call(method, route, body, isRetry) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(root + route, {
      method,
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (response.status === 401 && signIn && !isRetry) {
      await signIn();
      return call(method, route, body, true);
    }
    const answer = text ? JSON.parse(text) : null;
    if (response.ok) return answer;
    const error = new Error(`${method} ${route}: ${response.status} ${text}`);
    throw Object.assign(error, { status: response.status, code: answer?.error?.code });
  }
  return {
    get: (route) => call('GET', route),
    post: (route, body = {}) => call('POST', route, body),
    /** `fields.file` is a Buffer. */
    upload(route, { file, ...fields }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', new Blob([file]), 'card');
      return call('POST', route, form);
    },
  };
}

/** Routes are relative to /operator. It signs in again whenever the moved clock ends its session. */
function operatorClient(url) {
  const headers = {};
  const client = apiClient(`${url}/operator`, headers, async () => {
    const response = await fetch(`${url}/operator/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(OPERATOR),
    });
    expect(response.status, 'the operator signs in').toBe(200);
    headers.cookie = response.headers.getSetCookie()[0].split(';')[0];
  });

  /** Takes the application, uploads a card for whoever needs one, and completes it. */
  async function issueCards(applicationId) {
    const route = `/applications/${applicationId}`;
    const { filings, revision } = await client.post(`${route}/claim`, { takeOver: true });
    for (const { travellerId } of filings.filter((filing) => filing.route !== 'none')) {
      const cardNumber = newCardNumber();
      const file = await cardPng(`QR-${cardNumber}`);
      await client.upload(`${route}/cards`, { revision, travellerId, cardNumber, file });
    }
    return client.post(`${route}/complete`, { revision });
  }
  return { ...client, issueCards };
}

export async function newDevice(url, { locale = 'en', currency = 'USD' } = {}) {
  const { installToken: token } = await apiClient(url).post('/devices', { locale, currency });
  const { get, post } = apiClient(url, { authorization: `Bearer ${token}` });

  async function payFor(details) {
    const { arrivalDate, speed } = details;
    const intent = await post('/payment-intents', { arrivalDate, currency, speed });
    await post(`/payment-intents/${intent.id}/confirm`, { method: 'card', token: 'test-success' });
    await post('/applications', details);
    return post(`/applications/${details.id}/pay`, { paymentIntentId: intent.id });
  }
  return { token, get, post, payFor };
}

/**
 * A paid application of invented travellers, arriving in `days`, with its `device`. `read`,
 * `change` and `write` act as its traveller.
 */
export async function paidApplication(server, { days = 1, locale, currency, ...overrides } = {}) {
  const device = await server.newDevice({ locale, currency });
  const details = sampleDetails({ arrivalDate: server.day(days), ...overrides });
  const application = await device.payFor(details);
  const route = `/applications/${application.id}`;
  return {
    ...application,
    device,
    read: (part = '') => device.get(route + part),
    change: (kind, payload, travellerId) =>
      device.post(`${route}/changes`, { id: randomUUID(), kind, payload, travellerId }),
    write: (body) => device.post(`${route}/messages`, { id: randomUUID(), body }),
  };
}

/** Oldest first. */
async function readOutbox(folder) {
  const names = existsSync(folder) ? await readdir(folder) : [];
  const files = names
    .filter((name) => name.endsWith('.eml'))
    .map((name) => path.join(folder, name))
    .sort((a, b) => statSync(a).mtimeMs - statSync(b).mtimeMs);
  return Promise.all(files.map(async (file) => parseEmail(await readFile(file))));
}

const watched = new WeakSet();

/** Fails the test on an uncaught error, a breach of the page's CSP, or a request to anywhere else. */
export async function watchPage(page, server) {
  if (watched.has(page)) return;
  watched.add(page);
  server.contexts.add(page.context());
  page.on('pageerror', (error) => server.complaints.push(`Page error: ${error.stack}`));
  page.on('console', (message) => {
    const isBreach = message.type() === 'error' && /Content Security Policy/.test(message.text());
    if (isBreach) server.complaints.push(message.text());
  });
  await page.route(
    (url) => url.protocol.startsWith('http') && url.origin !== server.url,
    (route) => {
      server.complaints.push(`Request left the server: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(grave, 'serious or critical axe violations').toEqual([]);
}

export const test = base.extend({
  /** Further settings for the server: `test.use({ serverEnv: { … } })`. */
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, provide) {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'arrival-card-e2e-'));
    let offset = thaiMidnight(thaiDate(Date.now())) + 10 * HOUR - Date.now();
    const now = () => Date.now() + offset;
    const env = {
      PORT: '0',
      DATA_DIR: dataDir,
      OPERATOR_EMAIL: OPERATOR.email,
      OPERATOR_PASSWORD: OPERATOR.password,
      RATE_LIMIT_PER_MINUTE: '0',
      ...serverEnv,
    };
    const { url, close, runDueWork, services } = await startServer({ env, clock: now });
    const complaints = [];
    const contexts = new Set();

    await provide({
      url,
      now,
      complaints,
      runDueWork,
      contexts,
      setTime(time) {
        offset = time - Date.now();
        return runDueWork();
      },
      day: (days) => addDays(thaiDate(now()), days),
      emails: () => runDueWork().then(() => readOutbox(path.join(dataDir, 'outbox'))),
      operator: operatorClient(url),
      async addOperator(email) {
        await addOperator(services, email, OPERATOR.password);
        return { ...OPERATOR, email };
      },
      newDevice: (options) => newDevice(url, options),
    });

    // The server waits for open connections, and a browser keeps some beyond its last page.
    await Promise.all([...contexts].map((context) => context.close()));
    await close();
    await rm(dataDir, { recursive: true, force: true });
    expect(complaints, 'page errors and stray requests').toEqual([]);
  },

  async page({ page, server }, provide) {
    await watchPage(page, server);
    await provide(page);
  },
});
