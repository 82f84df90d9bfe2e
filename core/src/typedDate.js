import { isDate } from './calendar.js';
import { cleanText } from './text.js';

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');

function partsOf(text) {
  const numbers = text.match(/\d+/g) ?? [];
  const namedMonth = MONTHS.findIndex((name) => text.includes(name)) + 1;
  if (namedMonth && numbers.length === 2) return [numbers[0], `${namedMonth}`, numbers[1]];
  if (/^\d{8}$/.test(text)) return [text.slice(0, 2), text.slice(2, 4), text.slice(4)];
  return numbers.length === 3 ? numbers : [];
}

/**
 * Reads a typed or pasted date: day first, year first, or with the month named as in a passport.
 * Gives null for anything else, two-digit years included, since their century would be a guess.
 */
export function readTypedDate(text) {
  const parts = partsOf(cleanText(text).toUpperCase());
  if (parts.length === 0) return null;
  const [year, month, day] = parts[0].length === 4 ? parts : parts.reverse();
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}
