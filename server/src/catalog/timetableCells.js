// The dates, times and weekdays of a timetable. Each reader gives undefined rather than a guess.
import { readTypedDate } from '#core';

export const EVERY_DAY = '1234567';
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** 03/04/2027 could be either of two days, so only one reading may be a real date. */
export function readDate(text) {
  const day = text.replace(/[ T]0?0:00(:00)?$/, '');
  const [, first, second, year] = day.match(/^(\d\d?)\D+(\d\d?)\D+(\d{4})$/) ?? [];
  const spellings = year
    ? [`${first}/${second}/${year}`, `${second}/${first}/${year}`]
    : [day.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')];
  const dates = [...new Set(spellings.map(readTypedDate).filter(Boolean))];
  return dates.length === 1 && dates[0].startsWith('20') ? dates[0] : undefined;
}

export function readTime(text) {
  const [, hours, minutes, half] =
    text.match(/^(\d\d?)[:.h]?([0-5]\d)(?::00)? ?(?:([ap])\.?m\.?)?$/i) ?? [];
  if (!hours || hours > (half ? 12 : 23)) return undefined;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function weekdayNumber(word) {
  if (/^[1-7]$/.test(word)) return Number(word);
  return word.length > 1 ? WEEKDAYS.findIndex((name) => name.startsWith(word)) + 1 : 0;
}

/** "Fri-Mon" is [5, 6, 7, 1]. What is not a weekday is 0. */
function weekdaysIn(part) {
  const ends = part.split('-').map(weekdayNumber);
  if (ends.length > 2 || ends.includes(0)) return [0];
  const [first, last = first] = ends;
  return Array.from(
    { length: ((last - first + 7) % 7) + 1 },
    (_, at) => ((first + at - 1) % 7) + 1,
  );
}

/** "Daily", "135", "1.3.5..", "1-5", "Mon, Wed" or "Mon-Fri", as digits with 1 for Monday. */
export function readDays(text) {
  const days = text.toLowerCase().replace(/ ?- ?| to /g, '-');
  if (/^(daily|every ?day)$/.test(days)) return EVERY_DAY;
  const isDigitList = /^[\d ,._]+$|^[1-][2-][3-][4-][5-][6-][7-]$/.test(days);
  const numbers = (days.match(isDigitList ? /\d/g : /[^ ,;./]+/g) ?? []).flatMap(weekdaysIn);
  const isClear =
    numbers.length && !numbers.includes(0) && new Set(numbers).size === numbers.length;
  return isClear ? numbers.sort().join('') : undefined;
}
