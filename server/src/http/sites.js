// The web build of the app, and the console.
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { notFound, RuleError } from '#core';

const fromRoot = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const BUILT_SITES = {
  '/app': fromRoot('app/dist/web'),
  '/console': fromRoot('console/dist'),
};

// Expo puts 32 hex digits in a file's name, and Vite 8 characters, under assets/.
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]|[\\/]assets[\\/][^\\/]+-[\w-]{8}\.\w+(\.br|\.gz)?$/;

const SELF = "'self'";
const HEADERS = {
  contentSecurityPolicy: {
    // The defaults upgrade requests to https, which breaks a trial on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      frameSrc: [SELF, 'blob:'],
      mediaSrc: [SELF, 'blob:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  // With no referrer at all, a browser may send `Origin: null` on our own writes.
  referrerPolicy: { policy: 'same-origin' },
};

async function site(app, { root }) {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    suppressWarning: true,
    prefixAvoidTrailingSlash: false,
    setHeaders(reply, file) {
      const forGood = HASHED_FILE.test(file);
      reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !extname(request.url.split('?')[0]);
    if (!isPage) throw notFound('file');
    if (existsSync(join(root, 'index.html'))) return reply.sendFile('index.html');
    throw new RuleError('not_built', 'These pages are not built yet. Run `npm start`.', {
      status: 404,
    });
  });
}

export async function siteRoutes(app, { sites }) {
  await app.register(helmet, HEADERS);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
  });
  app.get('/', (request, reply) => reply.redirect('/app/'));
  for (const [prefix, root] of Object.entries(sites)) {
    app.get(prefix, (request, reply) => reply.redirect(`${prefix}/`));
    app.register(site, { prefix, root });
  }
}
