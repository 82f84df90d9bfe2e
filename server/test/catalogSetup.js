import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import Fastify from 'fastify';
import { Kysely, SqliteDialect } from 'kysely';
import {
  catalogMigration,
  catalogRoutes,
  importFlights,
  importPlaces,
} from '../src/catalog/index.js';

async function emptyDatabase(t) {
  const db = new Kysely({ dialect: new SqliteDialect({ database: new Database(':memory:') }) });
  t.after(() => db.destroy());
  await catalogMigration.up(db);
  return db;
}

/** The catalog's routes and importers on an empty database. The importers take a file's content. */
export async function openCatalog(t) {
  const db = await emptyDatabase(t);
  const folder = await mkdtemp(join(tmpdir(), 'catalog-'));
  t.after(() => rm(folder, { recursive: true }));
  const app = Fastify();
  app.setErrorHandler(({ status = 500, fields }, request, reply) =>
    reply.code(status).send({ fields }),
  );
  await app.register(catalogRoutes, { db });

  const get = (url, query) => app.inject({ url, query });
  const withContent = (importer) => async (content, options) => {
    const file = join(folder, 'import.csv');
    await writeFile(file, content);
    return importer(db, file, options);
  };
  return {
    db,
    get,
    list: async (url, query) => (await get(url, query)).json().items,
    importFlights: withContent(importFlights),
    importPlaces: withContent(importPlaces),
  };
}
