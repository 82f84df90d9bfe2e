import { daysBetween, HOUR, MINUTE, thaiDate } from '@arrival-card/core';

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});
const momentFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'Asia/Bangkok',
});
const relativeFormat = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export const languageName = (locale) => languageNames.of(locale);

export const formatDay = (date) => dayFormat.format(Date.parse(date));

/** Every moment in the console is in Thailand time. */
export const formatMoment = (moment) => momentFormat.format(new Date(moment));

export const daysAway = (date, now) =>
  relativeFormat.format(daysBetween(thaiDate(now), date), 'day');

export function waitedFor(moment, now) {
  const waited = Math.max(0, now - Date.parse(moment));
  if (waited < HOUR) return `${Math.floor(waited / MINUTE)} min`;
  return `${Math.floor(waited / HOUR)} h`;
}

export const formatMoney = (minor, { currency, exponent }) =>
  new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    currencyDisplay: 'code',
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  }).format(minor / 10 ** exponent);

export function count(number, noun) {
  const digits = number.toLocaleString('en-GB');
  return noun ? `${digits} ${noun}${number === 1 ? '' : 's'}` : digits;
}
