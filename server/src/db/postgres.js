import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

// Moments are milliseconds in bigint columns, well within a number's range.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // A server that vanishes in mid-write must not keep its applications locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails the query that needs it. Unheard, it would also end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  async function transact(work, attempt = 1) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
      return transact(work, attempt + 1);
    }
  }
  return { db, transact };
}
