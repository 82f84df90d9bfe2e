import { field, MAX_ADDRESS_LENGTH } from '#core';
import { groupBy, uniqueBy } from './bundled.js';
import { readCell, readOptionalCell } from './cells.js';
import { CellError, readCsv } from './csv.js';
import { fromRow, shortHash } from './importedPlaces.js';
import { batchesOf, saveImport } from './importing.js';
import { contextOf } from './placeIndex.js';
import { plainWords, termsOf } from './words.js';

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
const readPostcode = (text) => field.postcode.safeParse(text.replace(/\.0+$/, '')).data;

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

/** The rows and search terms of the places that share a name and a district. */
function toListing([listing, places]) {
  const branches = uniqueBy(places, (place) => Object.values(place).join('|'));
  const terms = termsOf(branches.flatMap(({ name, thai }) => [name, thai]));
  const rows = branches.map((place, branch) => {
    const words = [...terms, ...termsOf(contextOf(fromRow(place)))];
    return { ...place, listing, branch, words: ` ${words.join(' ')}` };
  });
  return { listing, rows, terms };
}

async function saveListings(trx, listings) {
  const keys = listings.map(({ listing }) => listing);
  await trx.deleteFrom('catalog_places').where('listing', 'in', keys).execute();
  for (const rows of batchesOf(listings.flatMap((listing) => listing.rows))) {
    await trx.insertInto('catalog_places').values(rows).execute();
  }
  const allTerms = listings.flatMap(({ listing, terms }) =>
    terms.map((term) => ({ term: Buffer.from(term), listing })),
  );
  for (const terms of batchesOf(allTerms)) {
    await trx
      .insertInto('catalog_terms')
      .values(terms)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** A place replaces those imported earlier under its name, province and district. */
export async function importPlaces(db, file, { onProgress } = {}) {
  const { records } = await readCsv(file, {
    columns: COLUMNS,
    required: ['name', 'province'],
    readRow: readPlace,
  });
  const listingOf = ({ name, province, district }) =>
    shortHash(plainWords(name).join(''), province, plainWords(district ?? '').join(''));
  const listings = [...groupBy(records, listingOf)].map(toListing);
  await saveImport(db, listings, onProgress, saveListings);
  const rows = listings.reduce((sum, listing) => sum + listing.rows.length, 0);
  return { rows, skipped: records.length - rows };
}
