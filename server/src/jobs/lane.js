import { MINUTE } from '#core';
import { lockingFree, prepared } from '../db/queries.js';

const CONCURRENCY = 8;
// A running job's time is moved ahead again and again. If its server dies, it soon comes due.
const LEASE = 3000;
const RENEWAL = 1000;
const MAX_RETRY_DELAY = 5 * MINUTE;

const retryDelay = (attempts) => Math.min(1000 * 2 ** (attempts - 1), MAX_RETRY_DELAY);

const due = (db, given) =>
  db
    .selectFrom('jobs')
    .selectAll()
    .where('lane', '=', given.lane)
    .where('runAt', '<=', given.now)
    .orderBy('runAt')
    .orderBy('serial')
    .limit(given.limit);
const findDue = prepared(due);
const lockDue = prepared((db, given) => lockingFree(db, due(db, given)));

/** Runs one lane's jobs, a few at a time, with `handlers[kind](services, job)`. */
export function createLane(services, lane, handlers, onFinished) {
  const { db, transact, clock, log } = services;
  const running = new Map();
  let renewedAt = clock();

  const lease = (trx, keys) =>
    trx
      .updateTable('jobs')
      .set({ runAt: clock() + LEASE })
      .where('key', 'in', keys)
      .execute();

  async function attempt({ key, kind, applicationId, payload, attempts }) {
    try {
      await handlers[kind](services, { ...JSON.parse(payload), applicationId });
      return (trx) => trx.deleteFrom('jobs').where('key', '=', key).execute();
    } catch (error) {
      const lastError = String(error?.message || error)
        .replaceAll('\0', '')
        .slice(0, 500);
      log(`Job ${key} failed, attempt ${attempts + 1}: ${lastError}`);
      const retry = {
        attempts: attempts + 1,
        lastError,
        runAt: clock() + retryDelay(attempts + 1),
      };
      return (trx) => trx.updateTable('jobs').set(retry).where('key', '=', key).execute();
    }
  }

  function start(job) {
    const state = { working: true };
    state.done = attempt(job)
      .then((recordOutcome) => {
        state.working = false;
        return transact(recordOutcome);
      })
      .catch((error) => log(`Job ${job.key} will run again: ${error.message}`))
      .finally(() => {
        running.delete(job.key);
        onFinished();
      });
    running.set(job.key, state);
  }

  async function renewLeases() {
    if (Math.abs(clock() - renewedAt) < RENEWAL) return;
    renewedAt = clock();
    if (running.size === 0) return;
    await transact((trx) => {
      const keys = [...running].filter(([, { working }]) => working).map(([key]) => key);
      return keys.length > 0 && lease(trx, keys);
    });
  }

  return {
    running: () => [...running.values()].map(({ done }) => done),

    /** Starts what is due and has room, and says whether there was any. One call at a time. */
    async startDue() {
      await renewLeases();
      const wanted = { lane, now: clock(), limit: CONCURRENCY - running.size };
      if (wanted.limit === 0 || (await findDue(db, wanted)).length === 0) return false;
      const jobs = await transact(async (trx) => {
        const found = await lockDue(trx, wanted);
        if (found.length > 0)
          await lease(
            trx,
            found.map(({ key }) => key),
          );
        return found;
      });
      jobs.filter(({ key }) => !running.has(key)).forEach(start);
      return true;
    },
  };
}
