import { adoptRules } from './applications/scheduler.js';
import { createDocumentReader } from './cards/reader.js';
import { openDatabase } from './db/index.js';
import { buildApp } from './http/app.js';
import { BUILT_SITES } from './http/sites.js';
import { startWorker } from './jobs/worker.js';
import { createMailer } from './mail/mailer.js';
import { ensureFirstOperator } from './operators/accounts.js';
import { connectGateway } from './payments/gateway.js';
import { loadPrices } from './payments/prices.js';
import { readSettings, rulesOf, SetupError } from './settings.js';

const CLOSE_GRACE = 2000;

async function listen(app, { HOST: host, PORT: port }) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'another program has this port' : error.message;
    throw new SetupError(`HOST ${host} and PORT ${port} cannot be used: ${cause}.`);
  }
  const shownHost = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${shownHost.includes(':') ? `[${shownHost}]` : shownHost}:${app.server.address().port}`;
}

/**
 * Starts the API, the pages and the background work. `env` holds the settings, `clock()` gives
 * milliseconds and `log(line)` hears of failures. `sites` maps a path to a folder of built pages,
 * and `onRoute` is Fastify's hook of that name.
 */
export async function startServer({
  env = process.env,
  clock = () => Date.now(),
  log = console.error,
  sites = BUILT_SITES,
  onRoute,
} = {}) {
  const settings = readSettings(env);
  const prices = loadPrices(settings.PRICES_FILE);
  const database = await openDatabase(settings);
  let app;
  try {
    const services = {
      ...database,
      settings,
      prices,
      clock: () => Math.floor(clock()),
      log: log || (() => {}),
      rules: rulesOf(settings),
      gateway: await connectGateway(settings, env, database),
      mailer: createMailer(settings, clock),
      documents: createDocumentReader(),
    };
    app = await buildApp(services, { sites, onRoute });
    let markReady;
    let starting = new Promise((resolve) => (markReady = resolve));
    app.addHook('onRequest', (request, reply, done) => (starting ? starting.then(done) : done()));
    // The port comes first: a start that fails must not move schedules or use up the password.
    const url = await listen(app, settings);
    await adoptRules(services);
    const firstOperator = await ensureFirstOperator(database, settings);
    const worker = startWorker(services);
    starting = markReady();
    return {
      url,
      firstOperator,
      testGateway: services.gateway.isTest,
      services,
      runDueWork: worker.runDueWork,
      async close() {
        // Browsers keep spare connections open, which would hold the server for a minute.
        const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE);
        await Promise.all([app.close(), worker.stop()]);
        clearTimeout(cutOff);
        services.documents.stop();
        await database.db.destroy();
      },
    };
  } catch (error) {
    await app?.close();
    await database.db.destroy();
    throw error;
  }
}
