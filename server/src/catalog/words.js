import { cleanEnglish } from '#core';

// Words that people add to a name, or leave out, without meaning another place.
const FILLERS = new Set(
  `the a and at by in of hotel hotels resort spa beach island road rd thailand province changwat
  district subdistrict amphoe amphur khet khwaeng tambon โรงแรม ถนน`.split(/\s+/),
);
const THAI_TITLES = /(^|\s)(จังหวัด|อ\u0e4d\u0e32เภอ|ต\u0e4d\u0e32บล|เขต|แขวง|[จอต]\.)/g;
// Thai has no spaces, so the words that commonly start a name are split off.
const THAI_OPENERS = /(^|\s)(เกาะ|เมือง|หาด|โรงแรม|ถนน)/g;
// Thai is romanised in many ways. Each rule merges spellings of one sound.
const SAME_SOUNDS = [
  [/([kpt])h/g, '$1'],
  [/ue|oo/g, 'u'],
  [/ee/g, 'i'],
  [/v/g, 'w'],
  [/j/g, 'ch'],
  [/^sri/, 'si'],
  [/^haa?d/, 'hat'],
  [/([a-z])\1+/g, '$1'],
  [/rn/g, 'n'],
];

const splitWords = (clean) =>
  clean
    .toLowerCase()
    .replace(/['ฯ]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Lower-case words with no accents or punctuation. */
export const plainWords = (text) => splitWords(cleanEnglish(text));

/** The words that tell one place from another, spelt as they were typed. */
export function placeWords(text) {
  const spaced = cleanEnglish(text).replace(THAI_TITLES, ' ').replace(THAI_OPENERS, ' $2 ');
  const words = splitWords(spaced).map((word) => (word === 'koh' ? 'ko' : word));
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length ? telling : words;
}

export const startsFiller = (word) => [...FILLERS].some((filler) => filler.startsWith(word));

export const soundOf = (word) =>
  SAME_SOUNDS.reduce((sound, [spelling, plain]) => sound.replace(spelling, plain), word);

/** One term for a whole name, so that Pa Tong and Patong meet. */
export const keyOf = (words) => soundOf(words.join(''));

export const nameKey = (text) => keyOf(placeWords(text));

function remembered(compute) {
  const results = new Map();
  return (text) => results.get(text) ?? results.set(text, compute(text)).get(text);
}

/**
 * Gives the terms by which any of `texts` is found: each word, and each text as a whole. Lists of
 * places repeat their words, so the reader remembers them for as long as it is kept.
 */
export function createTermReader() {
  const sound = remembered(soundOf);
  const termsOfText = remembered((text) => {
    const words = placeWords(text);
    return words.length > 1 ? [...words.map(sound), keyOf(words)] : words.map(sound);
  });
  return (texts) => [...new Set(texts.filter(Boolean).flatMap(termsOfText))];
}
