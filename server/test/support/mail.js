import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime from 'postal-mime';

export async function parseEmail(source) {
  const email = await PostalMime.parse(source);
  return { ...email, to: email.to.map(({ address }) => address).join() };
}

/** Empties the folder, and gives its emails sorted by subject. */
export async function readOutbox(folder) {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const emails = await Promise.all(
    names.map((name) => parseEmail(readFileSync(join(folder, name)))),
  );
  rmSync(folder, { recursive: true, force: true });
  return emails.sort((a, b) => a.subject.localeCompare(b.subject));
}
