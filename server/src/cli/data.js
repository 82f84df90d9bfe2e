import { existsSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { importFlights, importPlaces } from '../catalog/index.js';
import { databaseFile } from '../db/index.js';
import { createPrivateFile } from '../db/sqlite.js';
import { SetupError } from '../settings.js';
import { databaseSettings, withDatabase } from './database.js';

const IMPORTERS = new Map([
  ['flights', importFlights],
  ['places', importPlaces],
]);

export async function importFile([kind, file, ...rest], env) {
  if (!IMPORTERS.has(kind) || !file || rest.length > 0) {
    throw new SetupError('Usage: arrival-card import flights|places FILE');
  }
  const onProgress = ({ done, total }) => console.error(`${done} of ${total} rows`);
  const { rows, skipped } = await withDatabase(env, ({ db }) =>
    IMPORTERS.get(kind)(db, file, { onProgress }).catch((error) => {
      throw new SetupError(error.message);
    }),
  );
  console.log(`Imported ${rows} rows of ${kind}${skipped ? `, and skipped ${skipped}` : ''}.`);
}

export async function backup([target, ...rest], env) {
  if (!target || rest.length > 0) throw new SetupError('Usage: arrival-card backup FILE');
  const settings = databaseSettings(env);
  if (settings.DATABASE_URL) {
    throw new SetupError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  }
  const source = databaseFile(settings);
  if (!existsSync(source)) throw new SetupError(`DATA_DIR has no database: ${source} is missing.`);
  if (existsSync(target)) throw new SetupError(`${target} exists already. Name a new file.`);

  // It gets its name once it is whole, so that half a backup is never taken for one.
  const partial = `${target}.partial`;
  const connection = new Database(source);
  try {
    createPrivateFile(partial, 'w');
    connection.pragma('synchronous = FULL');
    connection.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new SetupError(`The backup to ${target} failed: ${error.message}`);
  } finally {
    connection.close();
  }
  console.log(`Backed up to ${target}.`);
}
