import { randomUUID } from 'node:crypto';
import { field } from '#core';
import { prepared } from '../db/queries.js';
import { unauthorized } from '../http/errors.js';
import { currency, plainText, read } from '../http/input.js';
import { digest, newToken } from '../secrets.js';
import { readFeed } from './feed.js';

const { optional } = field;
const locale = plainText(/^[a-z]{2,3}([-_][a-z0-9]{1,8}){0,8}$/i);
const REGISTRATION = { locale: optional(locale, 'en'), currency: optional(currency, 'USD') };
const PREFERENCES = {
  locale: optional(locale),
  currency: optional(currency),
  pushToken: optional(plainText(/^[ -~]{1,4096}$/)),
};
const CURSOR = { after: optional(plainText(/^\d{1,15}$/), '0') };

const deviceByToken = prepared((db, given) =>
  db.selectFrom('devices').select('serial').where('tokenHash', '=', given.tokenHash),
);

/** Sets `request.device` to the serial number of the device whose token came with the request. */
export const requireDevice =
  ({ db, limits }) =>
  async (request, reply) => {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    const [device] = token ? await deviceByToken(db, { tokenHash: digest(token) }) : [];
    if (!device) {
      await limits?.stranger.count(request, reply);
      throw unauthorized('This call needs a valid install token.');
    }
    request.device = device.serial;
    if (limits) await limits.device.count(request, reply);
  };

export async function registrationRoutes(app, { services: { transact, clock, limits } }) {
  app.post('/devices', { onRequest: limits?.registration.count }, async (request) => {
    const id = randomUUID();
    const installToken = newToken();
    const device = {
      ...read(REGISTRATION, request.body),
      id,
      tokenHash: digest(installToken),
      createdAt: clock(),
    };
    await transact((trx) => trx.insertInto('devices').values(device).execute());
    return { id, installToken };
  });
}

export async function deviceRoutes(app, { services: { db, transact } }) {
  app.put('/devices/me', (request) => {
    const { locale, currency, pushToken } = read(PREFERENCES, request.body);
    return transact((trx) =>
      trx
        .updateTable('devices')
        .set((row) => ({
          locale: locale ?? row.ref('locale'),
          currency: currency ?? row.ref('currency'),
          pushToken: request.body?.pushToken === undefined ? row.ref('pushToken') : pushToken,
        }))
        .where('serial', '=', request.device)
        .returning(['id', 'locale', 'currency', 'pushToken'])
        .executeTakeFirst(),
    );
  });

  app.get('/events', (request) =>
    readFeed(db, request.device, Number(read(CURSOR, request.query).after)),
  );
}
