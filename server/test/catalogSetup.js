import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { catalogRoutes, importFlights, importPlaces } from '../src/catalog/index.js';
import { openDatabase } from '../src/db/index.js';
import { afterTest, scratchFolder, testSettings } from './support/server.js';

async function emptyDatabase(t) {
  const { db } = await openDatabase(await testSettings(t));
  afterTest(t, () => db.destroy());
  return db;
}

/** The catalog's routes and importers on an empty database. The importers take a file's content. */
export async function openCatalog(t) {
  const db = await emptyDatabase(t);
  const folder = scratchFolder(t);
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
