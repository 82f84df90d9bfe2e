import { join } from 'node:path';
import { Migrator } from 'kysely';
import { catalogMigration } from '../catalog/index.js';
import { IN_MEMORY, SetupError } from '../settings.js';
import { firstSchema } from './schema.js';

// The names of those applied are a database's format version. A released one is never edited: a
// change to the tables, or to the application document, is a new entry.
const MIGRATIONS = { '001-applications': firstSchema, '002-catalog': catalogMigration };

export const databaseFile = (settings) => join(settings.DATA_DIR, 'arrival-card.db');

async function connect(settings) {
  const url = settings.DATABASE_URL;
  return url && url !== IN_MEMORY
    ? (await import('./postgres.js')).openPostgres(url)
    : (await import('./sqlite.js')).openSqlite(url ?? databaseFile(settings));
}

async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const isNewer = /previously executed migration/.test(error.message);
  throw isNewer ? new Error('it is in the format of a newer release') : error;
}

/**
 * Gives `{ db, transact }`, in the latest format. `transact(work)` runs `work(trx)` all or nothing.
 * The work may wait for nothing but `trx`, and may be run again.
 */
export async function openDatabase(settings) {
  let database;
  try {
    database = await connect(settings);
    await migrate(database.db);
    return database;
  } catch (error) {
    await database?.db.destroy();
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(
      `The database in ${setting} cannot be opened: ${error.message || error.code}.`,
      {
        cause: error,
      },
    );
  }
}

/** Whether an error says that the database is away or cannot write, as against a fault of ours. */
export const isOutage = ({ code, message }) =>
  /^(E[A-Z_]+$|08|53|57P|SQLITE_(BUSY|FULL|IOERR))/.test(code) ||
  /Connection terminated|trying to connect|not queryable/.test(message);
