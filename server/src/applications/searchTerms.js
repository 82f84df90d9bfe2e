// Search is by the start of a term, with everything but letters and digits left out on both sides.
import { cleanEnglish } from '#core';
import { bulkInsert, sortable } from '../db/queries.js';

const MAX_TERM_LENGTH = 60;

const insertTerms = bulkInsert('search_terms', ['key', 'application']);

/** O counts as 0 here, since a mistyped passport number is a common reason to search. */
export const toTerm = (text) =>
  cleanEnglish(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('O', '0')
    .slice(0, MAX_TERM_LENGTH);

/** A name from each of its words onwards, and without its middle names. */
function nameOrders({ givenNames, surname }) {
  const words = `${givenNames} ${surname}`.split(' ');
  const rotations = words.map((_, at) => [...words.slice(at), ...words.slice(0, at)].join(''));
  return [...rotations, `${words[0]}${surname}`];
}

/** Sorted. Each is a term, then a number that puts newer applications first. */
export function searchKeys({ serial, application }) {
  const { status, reference, email, travellers } = application;
  if (status === 'draft') return [];
  const texts = [
    reference,
    email,
    ...travellers.flatMap((one) => [one.passportNo, ...nameOrders(one)]),
  ];
  return [...new Set(texts.map(toTerm))].map((term) => `${term}!${sortable(1e14 - serial)}`).sort();
}

export async function updateSearchTerms(trx, before, after) {
  const [was, now] = [before.application, after.application];
  const untouched =
    was.status !== 'draft' && was.travellers === now.travellers && was.email === now.email;
  if (untouched) return;
  const [oldKeys, newKeys] = [before, after].map(searchKeys);
  const gone = oldKeys.filter((key) => !newKeys.includes(key));
  const added = newKeys.filter((key) => !oldKeys.includes(key));
  if (gone.length > 0) await trx.deleteFrom('search_terms').where('key', 'in', gone).execute();
  await insertTerms(
    trx,
    added.map((key) => ({ key, application: after.serial })),
  );
}
