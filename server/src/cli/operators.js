import { text } from 'node:stream/consumers';
import { field } from '#core';
import {
  addOperator,
  listOperators,
  randomPassword,
  removeOperator,
  resetPassword,
} from '../operators/accounts.js';
import { MIN_PASSWORD_LENGTH, SetupError } from '../settings.js';
import { withDatabase } from './database.js';

const USAGE = 'Usage: arrival-card operator list | add EMAIL | reset-password EMAIL | remove EMAIL';
const FROM_STDIN = '--password-stdin';

async function typedPassword() {
  const password = (await text(process.stdin)).trim();
  if (password.length >= MIN_PASSWORD_LENGTH) return password;
  throw new SetupError(`A password needs ${MIN_PASSWORD_LENGTH} characters or more.`);
}

const settingPassword = (store) => async (database, email, fromStdin) => {
  const password = fromStdin ? await typedPassword() : randomPassword();
  await store(database, email, password);
  return fromStdin
    ? `${email} can sign in.`
    : `${email} can sign in with the password: ${password}`;
};

const ACTIONS = new Map([
  ['add', settingPassword(addOperator)],
  ['reset-password', settingPassword(resetPassword)],
  [
    'remove',
    async (database, email) => {
      await removeOperator(database, email);
      return `${email} is removed.`;
    },
  ],
]);

export async function manageOperators(args, env) {
  const [action, typed, ...rest] = args.filter((arg) => arg !== FROM_STDIN);
  if (action === 'list') {
    const emails = await withDatabase(env, ({ db }) => listOperators(db));
    console.log(emails.join('\n') || 'There are no operators yet.');
    return;
  }
  if (!ACTIONS.has(action) || !typed || rest.length > 0) throw new SetupError(USAGE);
  const email = field.email.safeParse(typed).data;
  if (!email) throw new SetupError(`"${typed}" is not an email address.`);
  const run = (database) => ACTIONS.get(action)(database, email, args.includes(FROM_STDIN));
  console.log(await withDatabase(env, run));
}
