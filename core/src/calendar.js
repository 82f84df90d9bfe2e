// Dates are 'YYYY-MM-DD' strings and moments are milliseconds. Thailand is UTC+7 all year, so
// plain arithmetic is exact and no locale or phone time zone can reach a stored value.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const THAI_OFFSET = 7 * HOUR;

const utcDate = (time) => new Date(time).toISOString().slice(0, 10);

export function isDate(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const time = Date.parse(text);
  return !Number.isNaN(time) && utcDate(time) === text;
}

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The same day of the month, or the month's last day where it is shorter. */
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = Date.UTC(year, month + months, 0);
  return utcDate(Math.min(Date.UTC(year, month - 1 + months, day), lastDay));
}

export const thaiDate = (time) => utcDate(time + THAI_OFFSET);

export const thaiMidnight = (date) => Date.parse(date) - THAI_OFFSET;

export const toThaiIso = (time) =>
  `${new Date(time + THAI_OFFSET).toISOString().slice(0, 19)}+07:00`;

export const toIso = (time) => new Date(time).toISOString();
