import { randomBytes, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { readableCode } from '../secrets.js';
import { SetupError } from '../settings.js';

// One of OWASP's equivalent settings for scrypt: the one that needs 16 MB.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_LENGTH = 32;

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_LENGTH, cost);

async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64');
  const key = (await derive(password, salt, COST)).toString('base64');
  return JSON.stringify({ scrypt: COST, salt, key });
}

export const randomPassword = () => readableCode(5, 5, 5, 5).toLowerCase();

/** The operator with this sign-in, or nothing. An unknown address takes just as long. */
export async function verifyOperator(db, email, password) {
  const row = await db
    .selectFrom('operators')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const stored = row ? JSON.parse(row.passwordHash) : { scrypt: COST, salt: '' };
  const key = await derive(password, stored.salt, stored.scrypt);
  return row && timingSafeEqual(key, Buffer.from(stored.key, 'base64')) && { id: row.id, email };
}

const insertOperator = (trx, email, passwordHash) =>
  trx
    .insertInto('operators')
    .values({ id: randomUUID(), email, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

const noSuchOperator = (email) => new SetupError(`There is no operator ${email}.`);

export async function listOperators(db) {
  const rows = await db.selectFrom('operators').select('email').orderBy('email').execute();
  return rows.map(({ email }) => email);
}

export async function addOperator({ transact }, email, password) {
  const passwordHash = await hashPassword(password);
  if (!(await transact((trx) => insertOperator(trx, email, passwordHash)))) {
    throw new SetupError(`${email} is already an operator.`);
  }
}

/** Also signs the operator out everywhere. */
export async function resetPassword({ transact }, email, password) {
  const passwordHash = await hashPassword(password);
  await transact(async (trx) => {
    const operator = await trx
      .updateTable('operators')
      .set({ passwordHash })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!operator) throw noSuchOperator(email);
    await trx.deleteFrom('sessions').where('operatorId', '=', operator.id).execute();
  });
}

export async function removeOperator({ transact }, email) {
  const removed = await transact((trx) =>
    trx.deleteFrom('operators').where('email', '=', email).returning('id').executeTakeFirst(),
  );
  if (!removed) throw noSuchOperator(email);
}

/** Makes an operator where there is none. Gives `{ email, password? }`, the password if just made up. */
export async function ensureFirstOperator({ db, transact }, settings) {
  const { OPERATOR_EMAIL: email, OPERATOR_PASSWORD: chosen } = settings;
  const emails = await listOperators(db);
  if (emails.length > 0) return { email: emails.includes(email) ? email : emails[0] };
  const password = chosen ?? randomPassword();
  const passwordHash = await hashPassword(password);
  const added = await transact((trx) => insertOperator(trx, email, passwordHash));
  return { email, password: added && !chosen ? password : undefined };
}
