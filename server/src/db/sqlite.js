import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { IN_MEMORY } from '../settings.js';

const MAX_CACHED_STATEMENTS = 500;
const MAX_SHARED_WRITES = 200;
const [BEGIN, SAVEPOINT, RELEASE, UNDO] = [
  // Taking the write lock first means waiting for another process, where upgrading would fail.
  'begin immediate',
  'savepoint work',
  'release work',
  'rollback to work',
].map((sql) => CompiledQuery.raw(sql));

class CachingDatabase extends Database {
  #statements = new Map();

  prepare(sql) {
    if (!this.#statements.has(sql)) {
      if (this.#statements.size >= MAX_CACHED_STATEMENTS) this.#statements.clear();
      this.#statements.set(sql, super.prepare(sql));
    }
    return this.#statements.get(sql);
  }
}

class Driver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }
}

// A migration that is cut short must leave nothing half made.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/**
 * Writes that wait together share one commit, and so one sync to disk. Each has a savepoint, so a
 * refusal undoes only its own work, and none is answered before the commit.
 */
function sharingCommits(db, connection) {
  const waiting = [];
  let running = false;

  async function attempt(trx, { work, resolve, reject }) {
    await trx.executeQuery(SAVEPOINT);
    let answer;
    try {
      const result = await work(trx);
      answer = () => resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction.
      if (!connection.inTransaction) throw error;
      await trx.executeQuery(UNDO);
      answer = () => reject(error);
    }
    await trx.executeQuery(RELEASE);
    return answer;
  }

  async function commitWaiting() {
    running = true;
    while (waiting.length > 0) {
      await nextTurn();
      const writes = waiting.splice(0, MAX_SHARED_WRITES);
      const answers = [];
      try {
        await db.transaction().execute(async (trx) => {
          for (const write of writes) answers.push(await attempt(trx, write));
        });
        answers.forEach((answer) => answer());
      } catch (error) {
        writes.forEach(({ reject }) => reject(error));
      }
    }
    running = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!running) commitWaiting();
    });
}

/** Makes the file, if it is new, readable by its owner alone: it holds passport details. */
export function createPrivateFile(file, flags) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, flags, 0o600));
}

export function openSqlite(file) {
  if (file !== IN_MEMORY) createPrivateFile(file, 'a');
  const connection = new CachingDatabase(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');
  const config = { database: connection };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createAdapter: () => new Adapter(),
  });
  const db = new Kysely({ dialect });
  return { db, transact: sharingCommits(db, connection) };
}
