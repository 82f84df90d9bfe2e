// Imported places stay in the database. A search reads a bounded number, however many there are.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { uniqueBy } from './bundled.js';
import { keyOf, soundOf } from './words.js';

const SCANNED_PER_TERM = 300;
const KEPT_PER_TERM = 20;
const MAX_TERMS = 4;
const STEM_LETTERS = 3;
const AFTER_ANY_TEXT = Buffer.from([0xff]);

export const shortHash = (...parts) =>
  createHash('sha256').update(parts.join('|')).digest('hex').slice(0, 16);

export const fromRow = (row) => ({
  id: `${row.listing}-${row.branch}`,
  rank: 'hotel',
  kind: 'hotel',
  name: row.name,
  names: row.thai ? [row.name, row.thai] : [row.name],
  address: row.address,
  province: row.province,
  district: row.district,
  subDistrict: row.subdistrict,
  postcodes: row.postcode ? [row.postcode] : [],
  lat: row.lat,
  lng: row.lng,
});

/** Rows with a word of their name that begins with `start`, and with a word for each of `others`. */
function rowsStarting(db, start, others) {
  const from = Buffer.from(start);
  const listings = db
    .selectFrom('catalog_terms')
    .select('listing')
    .where('term', '>=', from)
    .where('term', '<', Buffer.concat([from, AFTER_ANY_TEXT]))
    .orderBy('term')
    .limit(sql.lit(SCANNED_PER_TERM));
  // This second limit keeps PostgreSQL from applying LIKE first, to the whole table.
  const places = db
    .selectFrom(listings.as('found'))
    .innerJoin('catalog_places', 'catalog_places.listing', 'found.listing')
    .selectAll('catalog_places')
    .limit(sql.lit(SCANNED_PER_TERM));
  return db
    .selectFrom(places.as('places'))
    .selectAll()
    .where((eb) => eb.and(others.map((term) => eb('words', 'like', `% ${term}%`))))
    .limit(sql.lit(KEPT_PER_TERM))
    .execute();
}

async function rowsWith(db, key, terms) {
  const longest = [...terms].sort((a, b) => b.length - a.length).slice(0, MAX_TERMS);
  const found = await Promise.all([
    rowsStarting(db, key, []),
    ...longest.filter((term) => term !== key).map((term) => rowsStarting(db, term, terms)),
  ]);
  return uniqueBy(found.flat().map(fromRow), ({ id }) => id);
}

/** Places that may match. Failing the words as typed, their first letters may get past a typo. */
export async function importedCandidates(db, words) {
  const [key, terms] = [keyOf(words), words.map(soundOf)];
  const exact = await rowsWith(db, key, terms);
  if (exact.length) return exact;
  const stemOf = (term) => term.slice(0, Math.max(STEM_LETTERS, Math.floor(term.length / 2)));
  return rowsWith(db, stemOf(key), terms.map(stemOf));
}
