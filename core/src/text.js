// The zero of each digit set: Arabic, Persian, Devanagari, Thai, Lao, Burmese and Khmer.
const ZEROS = [0x660, 0x6f0, 0x966, 0xe50, 0xed0, 0x1040, 0x17e0];
const OTHER_DIGITS = /[٠-٩۰-۹०-९๐-๙໐-໙၀-၉០-៩]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHES = /['`´ʻʼ‘’′]/g;
const DASHES = /[‐‑‒–—―−]/g;
// Latin letters with no accent to strip, as passports spell them.
const PLAIN_SPELLINGS = {
  Æ: 'AE',
  Œ: 'OE',
  Þ: 'TH',
  Ð: 'D',
  Đ: 'D',
  Ł: 'L',
  Ħ: 'H',
  Ø: 'O',
  ẞ: 'SS',
};
const SPECIAL_LETTERS = /[ÆæŒœÞþÐðĐđŁłĦħØøẞßı]/g;

/** Letters that passports spell in two ways, so only the traveller can say which is right. */
export const AMBIGUOUS_LETTERS = {
  Ä: ['AE', 'A'],
  Ö: ['OE', 'O'],
  Ü: ['UE', 'U'],
  Å: ['AA', 'A'],
  Ø: ['OE', 'O'],
};

/** What stands as the family name of someone who has only one name. */
export const NO_SURNAME = '-';

function asciiDigit(digit) {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find((zero) => code >= zero && code <= zero + 9);
}

function plainLetter(letter) {
  const upper = letter.toUpperCase();
  const plain = PLAIN_SPELLINGS[upper] ?? upper;
  return letter === upper ? plain : plain.toLowerCase();
}

const foldSpaces = (text) => text.replace(/\s+/g, ' ').trim();

export const cleanText = (text) =>
  foldSpaces(
    text
      .replace(APOSTROPHES, "'")
      .normalize('NFKC')
      .replace(INVISIBLE, '')
      .replace(DASHES, '-')
      .replace(OTHER_DIGITS, asciiDigit),
  );

export const cleanEnglish = (text) =>
  foldSpaces(
    cleanText(text)
      .replace(/[“”„]/g, '"')
      .replace(SPECIAL_LETTERS, plainLetter)
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC'),
  );

/** Passport, flight and card numbers. O and 0 are never swapped. */
export const cleanCode = (text) => cleanText(text).replace(/[ -]/g, '').toUpperCase();

/** A name as a passport's machine-readable zone spells it. Ambiguous letters stay as they are. */
export function cleanName(text) {
  const upper = cleanText(text).toUpperCase();
  if (upper === NO_SURNAME) return upper;
  const plain = upper.replace(/[^ÄÖÜÅØ ]+/g, cleanEnglish);
  return foldSpaces(plain.replace(/'/g, '').replace(/[-,.<]/g, ' '));
}

export const findAmbiguousLetter = (name) => [...name].find((letter) => AMBIGUOUS_LETTERS[letter]);

export const cleanPhone = (text) =>
  cleanText(text)
    .replace(/\(0\)|[ ()./-]/g, '')
    .replace(/^00/, '+');

/** Whether two cleaned values are the same but for case. */
export const sameValue = (a, b) =>
  a === b || JSON.stringify(a ?? null).toLowerCase() === JSON.stringify(b ?? null).toLowerCase();
