import { field, HOUR, MINUTE, RuleError } from '#core';
import { prepared } from '../db/queries.js';
import { unauthorized } from '../http/errors.js';
import { plainText, read } from '../http/input.js';
import { digest, newToken } from '../secrets.js';
import { verifyOperator } from './accounts.js';

const COOKIE = 'operator_session';
const COOKIE_OPTIONS = { path: '/operator', httpOnly: true, sameSite: 'strict', secure: 'auto' };
const IDLE_LIFETIME = 12 * HOUR;
const RENEW_AFTER = 10 * MINUTE;
const SIGN_IN = { email: field.message, password: plainText(/./s) };

const sessionByToken = prepared((db, given) =>
  db
    .selectFrom('sessions')
    .innerJoin('operators', 'id', 'operatorId')
    .select(['id', 'email', 'expiresAt'])
    .where('tokenHash', '=', given.tokenHash),
);

const tokenHashOf = (request) => digest(request.cookies[COOKIE] ?? '');

export async function requireOwnOrigin({ method, headers: { origin }, host }) {
  if (['GET', 'HEAD'].includes(method) || origin === undefined) return;
  if (!URL.canParse(origin) || new URL(origin).host !== host.toLowerCase()) {
    throw new RuleError('foreign_origin', 'This request comes from another site.', { status: 403 });
  }
}

/** Sets `request.operator` to the `{ id, email }` of whoever is signed in. */
export const requireOperator =
  ({ db, transact, clock }) =>
  async (request) => {
    const tokenHash = tokenHashOf(request);
    const [session] = await sessionByToken(db, { tokenHash });
    const now = clock();
    if (!session || session.expiresAt <= now) throw unauthorized('Sign in first.');
    request.operator = { id: session.id, email: session.email };
    const expiresAt = now + IDLE_LIFETIME;
    if (expiresAt - session.expiresAt < RENEW_AFTER) return;
    await transact((trx) =>
      trx.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute(),
    );
  };

export async function signInRoutes(app, { services: { db, transact, clock, limits } }) {
  const signInLimits = limits?.signIn ?? [];

  app.post('/login', async (request, reply) => {
    const { email, password } = read(SIGN_IN, request.body);
    request.account = field.email.safeParse(email).data ?? '';
    for (const limit of signInLimits) await limit.count(request, reply);
    const operator = await verifyOperator(db, request.account, password.trim());
    if (!operator) throw unauthorized('The email address or the password is wrong.');
    for (const limit of signInLimits) await limit.forgive(request);

    const token = newToken();
    const now = clock();
    const session = {
      tokenHash: digest(token),
      operatorId: operator.id,
      expiresAt: now + IDLE_LIFETIME,
    };
    await transact(async (trx) => {
      await trx.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
      await trx.insertInto('sessions').values(session).execute();
    });
    reply.setCookie(COOKIE, token, COOKIE_OPTIONS);
    return operator;
  });
}

export async function sessionRoutes(app, { services: { transact, gateway, rules } }) {
  app.get('/me', async ({ operator }) => ({ ...operator, testGateway: gateway.isTest, rules }));

  app.post('/logout', async (request, reply) => {
    await transact((trx) =>
      trx.deleteFrom('sessions').where('tokenHash', '=', tokenHashOf(request)).execute(),
    );
    reply.clearCookie(COOKIE, COOKIE_OPTIONS);
    return {};
  });
}
