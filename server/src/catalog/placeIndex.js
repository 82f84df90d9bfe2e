// Finds and scores places, bundled or imported. Scanning a few short strings for each of them is
// as quick as a full-text index at this size, in a fraction of its memory.
import { distance } from 'fastest-levenshtein';
import { mapInTurns } from './bundled.js';
import { keyOf, nameKey, placeWords, soundOf, termsOf } from './words.js';

// A score is how well the name matches, plus how likely a visitor is to mean that kind of place.
const MATCH = { asTyped: 100, sameSound: 70, alias: 62, start: 55, typo: 52, words: 35, area: 15 };
const RANK = { province: 20, touristArea: 18, hotel: 10, district: 8, subDistrict: 0 };
const WORD_TYPO_COST = 8;

export const contextOf = (place) => [
  place.province,
  place.district,
  place.address,
  ...(place.subDistrict === place.name ? [] : [place.subDistrict]),
  ...(place.around ?? []),
  ...(place.postcodes ?? []),
];

/** Tells whether a term is one slip from `typed`: a letter wrong, missing, added or swapped. */
function typoTest(typed) {
  if (typed.length < 4 || /\d/.test(typed)) return () => false;
  const allowed = typed.length < 10 ? 1 : 2;
  const swaps = new Set(
    [...typed.slice(1)].map(
      (next, at) => typed.slice(0, at) + next + typed[at] + typed.slice(at + 2),
    ),
  );
  return (term) =>
    Math.abs(term.length - typed.length) <= allowed &&
    (term[0] === typed[0] ||
      term[1] === typed[1] ||
      term[0] === typed[1] ||
      term[1] === typed[0]) &&
    (swaps.has(term) || distance(term, typed) <= allowed);
}

function sameKeyMatch(place, words, key) {
  const names = place.names.map(placeWords).filter((name) => keyOf(name) === key);
  if (names.length === 0) return MATCH.alias;
  return names.some((name) => name.join() === words.join()) ? MATCH.asTyped : MATCH.sameSound;
}

/** Scores an entry by its name as a whole. */
function nameMatcher(words) {
  const key = keyOf(words);
  const isTypo = typoTest(key);
  const startsWithKey = (other) => other.startsWith(key);
  return ({ place, keys }) => {
    if (keys.includes(key)) return sameKeyMatch(place, words, key);
    if (keys.some(startsWithKey)) return MATCH.start;
    return keys.some(isTypo) ? MATCH.typo : 0;
  };
}

/** Scores an entry that has every word, in its name or around it. The last may be unfinished. */
function wordsMatcher(words, vocabulary) {
  const wanted = words.map(soundOf).map((term, at) => ({
    exact: at === words.length - 1 && (at > 0 || term.length > 2) ? ` ${term}` : ` ${term} `,
    near: term.length > 4 ? vocabulary.filter(typoTest(term)).map((near) => ` ${near} `) : [],
  }));
  return ({ name, context }) => {
    let sum = 0;
    for (const { exact, near } of wanted) {
      if (name.includes(exact)) sum += MATCH.words;
      else if (context.includes(exact)) sum += MATCH.area;
      else if (near.some((term) => name.includes(term))) sum += MATCH.words - WORD_TYPO_COST;
      else if (near.some((term) => context.includes(term))) sum += MATCH.area - WORD_TYPO_COST;
      else return 0;
    }
    return sum / wanted.length;
  };
}

export async function indexPlaces(places) {
  const known = new Set();
  const termsByText = new Map();
  function searchText(texts) {
    const terms = texts.flatMap((text) => {
      if (!termsByText.has(text)) termsByText.set(text, termsOf([text]));
      return termsByText.get(text);
    });
    for (const term of terms) known.add(term);
    return ['', ...new Set(terms), ''].join(' ');
  }
  const entries = await mapInTurns(places, (place) => ({
    place,
    keys: [...place.names, ...(place.aliases ?? [])].map(nameKey),
    name: searchText(place.names),
    context: searchText(contextOf(place)),
  }));
  return { entries, vocabulary: [...known] };
}

function scoreEach(entries, matchOf) {
  const hits = [];
  for (const entry of entries) {
    const match = matchOf(entry);
    if (match) hits.push({ place: entry.place, score: match + RANK[entry.place.rank] });
  }
  return hits;
}

export function findPlaces({ entries, vocabulary }, words) {
  const [byName, byWords] = [nameMatcher(words), wordsMatcher(words, vocabulary)];
  return scoreEach(entries, (entry) => byName(entry) || byWords(entry));
}

/** Places named in full somewhere in the query, as in "Sukhumvit Soi 11" or a pasted address. */
export function findMentioned({ entries }, words) {
  const spans = words.flatMap((_, from) =>
    words.slice(from).map((__, more) => words.slice(from, from + more + 1)),
  );
  const keys = new Set(spans.map(keyOf).filter((key) => key.length > 3));
  const terms = words.map((word) => ` ${soundOf(word)} `);
  return scoreEach(entries, (entry) => {
    if (!entry.keys.some((key) => keys.has(key))) return 0;
    // The place that accounts for most of the query is the most exact.
    const text = entry.name + entry.context;
    return MATCH.words * (1 + terms.filter((term) => text.includes(term)).length);
  });
}
