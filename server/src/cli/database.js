import { openDatabase } from '../db/index.js';
import { readSettings } from '../settings.js';

export const databaseSettings = (env) => readSettings(env, ['DATA_DIR', 'DATABASE_URL']);

export async function withDatabase(env, work) {
  const database = await openDatabase(databaseSettings(env));
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}
