// The real server for one test: on an in-memory database, or on PostgreSQL with TEST_DATABASE_URL.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { addDays, thaiDate } from '#core';
import { startServer } from '../../src/index.js';
import { createClient, newOperator, newTraveller, OPERATOR } from './client.js';
import { readOutbox } from './mail.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const START = Date.parse('2031-03-01T10:00:00+07:00');

const cleanups = new WeakMap();

/** Runs `cleanup` after the test, the latest first. */
export function afterTest(t, cleanup) {
  if (!cleanups.has(t)) {
    cleanups.set(t, []);
    t.after(async () => {
      for (const next of cleanups.get(t).reverse()) await next();
    });
  }
  cleanups.get(t).push(cleanup);
}

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'arrival-card-'));
  afterTest(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function newPostgresDatabase(t) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  afterTest(t, () => administer(`drop database ${name} with (force)`));
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

/** Settings with a database of the test's own. A `lasting` one outlives its server. */
export async function testSettings(t, { lasting, ...env } = {}) {
  const embedded = lasting ? '' : ':memory:';
  return {
    PORT: '0',
    DATA_DIR: scratchFolder(t),
    DATABASE_URL: env.DATABASE_URL ?? (POSTGRES_URL ? await newPostgresDatabase(t) : embedded),
    OPERATOR_EMAIL: OPERATOR.email,
    OPERATOR_PASSWORD: OPERATOR.password,
    SUPPORT_EMAIL: 'help@example.com',
    RATE_LIMIT_PER_MINUTE: '0',
    ...env,
  };
}

export const clientsOf = (baseUrl) => ({
  anyone: createClient(baseUrl),
  traveller: (device) => newTraveller(baseUrl, device),
  operator: (account) => newOperator(baseUrl, account),
});

/** Time stands still at START until the test moves it. */
export async function startTestServer(t, settings, { time = { now: START }, ...options } = {}) {
  const env = await testSettings(t, settings);
  const logs = [];
  const start = () =>
    startServer({ env, clock: () => time.now, log: (line) => logs.push(line), ...options });
  let server = await start();
  afterTest(t, () => server.close());

  return {
    ...clientsOf(() => server.url),
    env,
    logs,
    time,
    url: () => server.url,
    services: () => server.services,
    day: (daysAhead) => addDays(thaiDate(time.now), daysAhead),
    /** Lets time pass, and waits for the work that comes due. */
    async pass(milliseconds = 0) {
      time.now += milliseconds;
      await server.runDueWork();
    },
    async restart(changes) {
      await server.close();
      Object.assign(env, changes);
      server = await start();
    },
    /** The emails sent since the last call. */
    async newEmails() {
      await server.runDueWork();
      return readOutbox(join(env.DATA_DIR, 'outbox'));
    },
  };
}
