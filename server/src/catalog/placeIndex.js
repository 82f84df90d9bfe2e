// Finds and scores places, bundled or imported, in a fraction of a full-text library's memory.
import { distance } from 'fastest-levenshtein';
import { mapInTurns } from './bundled.js';
import { createTermReader, keyOf, nameKey, placeWords, soundOf } from './words.js';

// A score is how well the name matches, plus how likely a visitor is to mean that kind of place.
const MATCH = { asTyped: 100, sameSound: 66, start: 55, typo: 52, alias: 42, words: 35, area: 15 };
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

function sameKeyMatch(place, words) {
  const isAsTyped = place.names.some((name) => placeWords(name).join() === words.join());
  return isAsTyped ? MATCH.asTyped : MATCH.sameSound;
}

/** Scores an entry by its name as a whole. */
function nameMatcher(words) {
  const key = keyOf(words);
  const isTypo = typoTest(key);
  const startsWithKey = (other) => other.startsWith(key);
  return ({ place, keys, aliases }) => {
    if (keys.includes(key)) return sameKeyMatch(place, words);
    if (keys.some(startsWithKey)) return MATCH.start;
    if (aliases?.some(startsWithKey)) return aliases.includes(key) ? MATCH.alias : MATCH.area;
    return keys.some(isTypo) ? MATCH.typo : 0;
  };
}

/** For each word: how it appears in a search text, and the known terms that it may be a slip for. */
const wantedTerms = (words, { byTerm, vocabulary }) =>
  words.map(soundOf).map((term, at) => ({
    term,
    isUnfinished: at === words.length - 1 && (at > 0 || term.length > 2),
    near: term.length > 4 && !byTerm.has(term) ? vocabulary.filter(typoTest(term)) : [],
  }));

/** Scores an entry that has every word, in its name or around it. */
function wordsMatcher(wanted) {
  const patterns = wanted.map(({ term, isUnfinished, near }) => ({
    exact: isUnfinished ? ` ${term}` : ` ${term} `,
    slips: near.map((other) => ` ${other} `),
  }));
  return ({ name, context }) => {
    let sum = 0;
    for (const { exact, slips } of patterns) {
      if (name.includes(exact)) sum += MATCH.words;
      else if (context.includes(exact)) sum += MATCH.area;
      else if (slips.some((term) => name.includes(term))) sum += MATCH.words - WORD_TYPO_COST;
      else if (slips.some((term) => context.includes(term))) sum += MATCH.area - WORD_TYPO_COST;
      else return 0;
    }
    return sum / patterns.length;
  };
}

export async function indexPlaces(places) {
  const termsOf = createTermReader();
  const byTerm = new Map();
  await mapInTurns(places, (place) => {
    const [name, context] = [place.names, contextOf(place)].map(termsOf);
    const entry = {
      place,
      keys: place.names.map(nameKey),
      aliases: place.aliases?.map(nameKey),
      name: ['', ...name, ''].join(' '),
      context: ['', ...context, ''].join(' '),
    };
    for (const term of new Set([...name, ...context, ...(entry.aliases ?? [])])) {
      if (!byTerm.get(term)?.push(entry)) byTerm.set(term, [entry]);
    }
  });
  return { byTerm, vocabulary: [...byTerm.keys()] };
}

/** Scores the entries that have any of `terms`. */
function scoreEach({ byTerm }, terms, matchOf) {
  const hits = [];
  for (const entry of new Set(terms.flatMap((term) => byTerm.get(term) ?? []))) {
    const match = matchOf(entry);
    if (match) hits.push({ place: entry.place, match, score: match + RANK[entry.place.rank] });
  }
  return hits;
}

export function findPlaces(index, words) {
  const key = keyOf(words);
  const isTypo = typoTest(key);
  const wanted = wantedTerms(words, index);
  const [byName, byWords] = [nameMatcher(words), wordsMatcher(wanted)];
  const likeKey = index.vocabulary.filter((term) => term.startsWith(key) || isTypo(term));
  const terms = [...likeKey, wanted[0].term, ...wanted[0].near];
  const hits = scoreEach(index, terms, (entry) => byName(entry) || byWords(entry));
  const isSpeltRight = hits.some(({ match }) => match === MATCH.asTyped);
  return isSpeltRight ? hits.filter(({ match }) => match !== MATCH.typo) : hits;
}

/** Places named in full somewhere in the query, as in "Sukhumvit Soi 11" or a pasted address. */
export function findMentioned(index, words) {
  const spans = words.flatMap((_, from) =>
    words.slice(from).map((__, more) => words.slice(from, from + more + 1)),
  );
  const keys = spans.map(keyOf).filter((key) => key.length > 3);
  const terms = words.map((word) => ` ${soundOf(word)} `);
  return scoreEach(index, keys, (entry) => {
    if (!entry.keys.some((key) => keys.includes(key))) return 0;
    // The place that accounts for most of the query is the most exact.
    const text = entry.name + entry.context;
    return MATCH.words * (1 + terms.filter((term) => text.includes(term)).length);
  });
}
