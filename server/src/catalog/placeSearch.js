import { bundledPlaces } from './areas.js';
import { lazy } from './bundled.js';
import { importedCandidates, shortHash } from './importedPlaces.js';
import { findMentioned, findPlaces, indexPlaces } from './placeIndex.js';
import { nameKey, placeWords, startsFiller } from './words.js';

const MAX_PLACES = 20;
const MAX_WORDS = 16;
// Of two areas with one name, the one where visitors stay comes first.
const VISITED_PROVINCE_BONUS = 3;
// Surin and Surin Beach differ only in a word that the index ignores.
const FULL_NAME_BONUS = 10;

const bundled = lazy(async () => {
  const places = await bundledPlaces();
  const hotels = places.filter(({ kind }) => kind === 'hotel');
  return {
    index: await indexPlaces(places),
    visited: new Set(hotels.map(({ province }) => province)),
  };
});

const hotelKey = ({ name, province }) => `${nameKey(name)} ${province}`;

async function findAll(db, index, words) {
  const imported = findPlaces(await indexPlaces(await importedCandidates(db, words)), words);
  // An imported hotel may have a street address, so it stands in for the bundled one.
  const replaced = new Set(imported.map(({ place }) => hotelKey(place)));
  const isReplaced = ({ place }) =>
    replaced.size && place.kind === 'hotel' && replaced.has(hotelKey(place));
  return [...imported, ...findPlaces(index, words).filter((hit) => !isReplaced(hit))];
}

function toItem(place, words) {
  const { postcodes = [] } = place;
  return {
    id: place.id ?? shortHash(place.rank, place.name, place.path ?? place.province),
    kind: place.kind,
    name: place.name,
    address: place.address ?? null,
    province: place.province,
    district: place.district || null,
    subDistrict: place.subDistrict || null,
    postcode:
      (postcodes.length === 1 ? postcodes[0] : postcodes.find((code) => words.includes(code))) ??
      null,
    lat: Number(place.lat) || null,
    lng: Number(place.lng) || null,
  };
}

export async function searchPlaces(db, query) {
  const words = placeWords(query).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const { index, visited } = await bundled();
  let hits = await findAll(db, index, words);
  if (hits.length === 0 && words.length > 1 && startsFiller(words.at(-1))) {
    hits = await findAll(db, index, words.slice(0, -1));
  }
  if (hits.length === 0) hits = findMentioned(index, words);
  const typed = query.toLowerCase();
  for (const hit of hits) {
    if (visited.has(hit.place.province)) hit.score += VISITED_PROVINCE_BONUS;
    if (hit.place.name.toLowerCase() === typed) hit.score += FULL_NAME_BONUS;
  }
  hits.sort((a, b) => b.score - a.score || a.place.name.length - b.place.name.length);
  return hits.slice(0, MAX_PLACES).map(({ place }) => toItem(place, words));
}
