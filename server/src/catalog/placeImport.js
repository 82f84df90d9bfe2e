import { field, MAX_ADDRESS_LENGTH } from '#core';
import { groupBy, uniqueBy } from './bundled.js';
import { readCell, readOptionalCell } from './cells.js';
import { CellError, readCsv } from './csv.js';
import { fromRow, shortHash } from './importedPlaces.js';
import { saveImport } from './importing.js';
import { contextOf } from './placeIndex.js';
import { createTermReader, plainWords } from './words.js';

const COLUMNS = {
  name: ['name en', 'english name', 'hotel name', 'hotel', 'place', 'property name'],
  thaiName: ['name th', 'name thai'],
  address: ['street address', 'street'],
  province: ['province derived', 'changwat'],
  district: ['amphoe', 'khet'],
  subDistrict: ['tambon', 'khwaeng'],
  postcode: ['postal code', 'zip', 'zip code'],
  lat: ['latitude'],
  lng: ['lon', 'long', 'longitude'],
};
const MAX_AREA_LENGTH = 100;
const [longText, shortText] = [MAX_ADDRESS_LENGTH, MAX_AREA_LENGTH].map(field.english);
const inEnglish = (max) => `It goes on the government form: use up to ${max} English characters.`;
const anyScript = (text) =>
  /^\P{Cc}+$/u.test(text) && text.length <= MAX_ADDRESS_LENGTH ? text : undefined;
// A spreadsheet may have formatted it as a number: 10,110 or 10110.0.
const readPostcode = (text) =>
  field.postcode.safeParse(text.replace(/\.00?$|[.,](?=\d{3}$)/, '')).data;

function readDegrees(cells, column, min, max) {
  const inThailand = (text) => {
    const degrees = Number(text.replace(',', '.'));
    return degrees >= min && degrees <= max ? degrees : undefined;
  };
  return readOptionalCell(
    cells,
    column,
    inThailand,
    `Give degrees from ${min} to ${max}, as in Thailand.`,
  );
}

function readPlace(cells) {
  const place = {
    name: readCell(cells, 'name', longText, inEnglish(MAX_ADDRESS_LENGTH)),
    thai: readOptionalCell(
      cells,
      'thaiName',
      anyScript,
      `Use up to ${MAX_ADDRESS_LENGTH} printable characters.`,
    ),
    address: readOptionalCell(cells, 'address', longText, inEnglish(MAX_ADDRESS_LENGTH)),
    province: readCell(
      cells,
      'province',
      field.province,
      "Use one of Thailand's 77 provinces, such as Chon Buri.",
    ),
    district: readOptionalCell(cells, 'district', shortText, inEnglish(MAX_AREA_LENGTH)),
    subdistrict: readOptionalCell(cells, 'subDistrict', shortText, inEnglish(MAX_AREA_LENGTH)),
    postcode: readOptionalCell(cells, 'postcode', readPostcode, 'Use five digits, such as 10110.'),
    lat: readDegrees(cells, 'lat', 5, 21),
    lng: readDegrees(cells, 'lng', 97, 106),
  };
  if ((place.lat === null) !== (place.lng === null)) {
    throw new CellError(place.lat ? 'lng' : 'lat', 'Give both coordinates, or neither.');
  }
  return place;
}

const listingOf = ({ name, province, district }) =>
  shortHash(plainWords(name).join(''), province, plainWords(district ?? '').join(''));

/** The rows to store and the terms that find them, each in key order, which is quickest to write. */
function toTables(places) {
  const termsOf = createTermReader();
  const byListing = groupBy(places, listingOf);
  const listings = [...byListing.keys()].sort();
  const rows = [];
  const terms = [];
  for (const listing of listings) {
    const branches = uniqueBy(byListing.get(listing), (place) => Object.values(place).join('|'));
    const nameTerms = termsOf(branches.flatMap(({ name, thai }) => [name, thai]));
    for (const term of nameTerms) terms.push({ term, listing });
    branches.forEach((place, branch) => {
      const words = ['', ...nameTerms, ...termsOf(contextOf(fromRow(place)))].join(' ');
      rows.push(Object.assign(place, { listing, branch, words }));
    });
  }
  const byTerm = groupBy(terms, ({ term }) => term);
  const sortedTerms = [...byTerm.keys()].sort().flatMap((text) => {
    const term = Buffer.from(text);
    return byTerm.get(text).map(({ listing }) => ({ term, listing }));
  });
  return { listings, rows, terms: sortedTerms };
}

const saveSteps = (trx, { listings, rows, terms }) => [
  {
    items: listings.map((listing) => [listing]),
    toQuery: (batch) => trx.deleteFrom('catalog_places').where('listing', 'in', batch.flat()),
  },
  { items: rows, toQuery: (batch) => trx.insertInto('catalog_places').values(batch) },
  {
    items: terms,
    toQuery: (batch) =>
      trx
        .insertInto('catalog_terms')
        .values(batch)
        .onConflict((conflict) => conflict.doNothing()),
  },
];

/** A place replaces those imported earlier under its name, province and district. */
export async function importPlaces(db, file, { onProgress } = {}) {
  const { records } = await readCsv(file, {
    columns: COLUMNS,
    required: ['name', 'province'],
    readRow: readPlace,
  });
  const tables = toTables(records);
  const rows = tables.rows.length;
  await saveImport(db, { rows, onProgress }, (trx) => saveSteps(trx, tables));
  return { rows, skipped: records.length - rows };
}
