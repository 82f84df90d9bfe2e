import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import { notFound } from '#core';
import { operatorApplicationRoutes } from '../applications/operatorRoutes.js';
import { applicationRoutes } from '../applications/routes.js';
import { cardRoutes, operatorCardRoutes } from '../cards/routes.js';
import { catalogRoutes } from '../catalog/index.js';
import { deviceRoutes, registrationRoutes, requireDevice } from '../devices/routes.js';
import { problemRoutes } from '../jobs/routes.js';
import {
  requireOperator,
  requireOwnOrigin,
  sessionRoutes,
  signInRoutes,
} from '../operators/routes.js';
import { operatorPaymentRoutes, paymentRoutes } from '../payments/routes.js';
import { operatorSupportRoutes, supportRoutes } from '../support/routes.js';
import { errorHandler, MAX_JSON_BYTES } from './errors.js';
import { createRateLimits } from './rateLimits.js';
import { siteRoutes } from './sites.js';

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'self'",
  'x-content-type-options': 'nosniff',
};

const TRAVELLER_ROUTES = [
  deviceRoutes,
  paymentRoutes,
  applicationRoutes,
  cardRoutes,
  supportRoutes,
];
const OPERATOR_ROUTES = [
  sessionRoutes,
  operatorApplicationRoutes,
  operatorCardRoutes,
  operatorSupportRoutes,
  operatorPaymentRoutes,
  problemRoutes,
];

// Input is read by core's schemas, so Fastify's own compilers need not be loaded.
const noSchemas = () => () => {
  throw new Error('Routes read their input with zod, not JSON Schema.');
};

async function travellerScope(app, { services }) {
  app.addHook('onRequest', requireDevice(services));
  for (const routes of TRAVELLER_ROUTES) app.register(routes, { services });
  app.register(catalogRoutes, { db: services.db });
}

async function operatorScope(app, { services }) {
  await app.register(cookie);
  app.addHook('onRequest', requireOwnOrigin);
  app.register(signInRoutes, { services });
  app.register(async (signedIn) => {
    signedIn.addHook('onRequest', requireOperator(services));
    for (const routes of OPERATOR_ROUTES) signedIn.register(routes, { services });
  });
}

async function apiScope(app, { services }) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS).header('x-server-time', services.clock());
    done();
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.get('/health', async () => {
    await services.db.selectFrom('meta').select('name').limit(1).execute();
    return { ok: true };
  });
  app.register(registrationRoutes, { services });
  app.register(travellerScope, { services });
  app.register(operatorScope, { services, prefix: '/operator' });
}

export async function buildApp(services, { sites, onRoute }) {
  const { settings, log } = services;
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.TRUST_PROXY ?? false,
    frameworkErrors: errorHandler(log),
    schemaController: {
      compilersFactory: { buildValidator: noSchemas, buildSerializer: noSchemas },
    },
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  app.decorateRequest('device').decorateRequest('operator').decorateRequest('account');
  app.setErrorHandler(errorHandler(log));
  // Clients send an action that has no arguments with a JSON type and no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  const limits = await createRateLimits(app, settings.RATE_LIMIT_PER_MINUTE);
  app.register(apiScope, { services: { ...services, limits } });
  app.register(siteRoutes, { sites });
  return app;
}
