import { isRightToLeft, MINUTE, NO_SURNAME, priceIn } from '@arrival-card/core';
import moment from 'moment';
import i18n, { languageData } from '.';

const THAI_OFFSET_MINUTES = 7 * 60;
const t = (...args) => i18n.t(...args);

// Previews and lists print the same few dates at every keystroke and tick.
const printed = new Map();

function print(clockTime, pattern) {
  const key = `${i18n.language} ${pattern} ${clockTime}`;
  if (!printed.has(key)) {
    printed.set(
      key,
      moment
        .utc(clockTime)
        .locale(languageData().momentLocale)
        .format(t(`format.${pattern}`)),
    );
  }
  return printed.get(key);
}

const printAt = (time, offsetMinutes) =>
  print(+new Date(time) + offsetMinutes * MINUTE, 'dateTime');

/** `pattern` is a key of `format` in the locale files. */
export const formatDate = (date, pattern = 'weekdayDate') => print(date, pattern);

export const formatPhoneTime = (time) => printAt(time, moment(time).utcOffset());

export const formatThaiTime = (time) =>
  t('format.thaiTime', { time: printAt(time, THAI_OFFSET_MINUTES) });

/** Thailand's time, and under it the phone's where that differs. */
export function formatBothTimes(time) {
  if (moment(time).utcOffset() === THAI_OFFSET_MINUTES) return formatThaiTime(time);
  return `${formatThaiTime(time)}\n${t('format.yourTime', { time: formatPhoneTime(time) })}`;
}

export const weekdayInitials = () => moment.localeData(languageData().momentLocale).weekdaysMin();

export function formatCountdown(milliseconds) {
  const left = moment.duration(Math.max(milliseconds, MINUTE));
  const days = Math.floor(left.asDays());
  const parts =
    days > 0 ? { days, hours: left.hours() } : { hours: left.hours(), minutes: left.minutes() };
  return Object.entries(parts)
    .filter(([, count], index) => count > 0 || index > 0)
    .map(([unit, count]) => t(`units.${unit}`, { count }).replace(' ', '\u00a0'))
    .join(' ');
}

export const formatPrice = (price) => priceIn(`${i18n.language}-u-nu-latn`, price);

export const countryName = (code, language) =>
  languageData(language).countries[code] ??
  t(`nationalities.${code}`, { lng: language, defaultValue: code });

const titleCase = (name) => name.toLowerCase().replace(/(^| )\S/g, (start) => start.toUpperCase());

/** A name for headings. Wherever it is checked against a passport, it stays in capitals. */
export const friendlyName = ({ givenNames = '', surname = '' }) =>
  titleCase(`${givenNames} ${surname === NO_SURNAME ? '' : surname}`.trim());

export const forwardArrow = () => (isRightToLeft(i18n.language) ? '←' : '→');

export const fieldErrorText = (error) =>
  error && t([`fieldErrors.${error.code}`, 'fieldErrors.invalid'], { ...error.params });

/** A refusal from the server or from core, in the traveller's language. */
export function errorText(error) {
  const causes = Object.values(error.fields ?? {}).map(fieldErrorText);
  const summary = t([`errors.${error.code}`, 'errors.unknown'], { ...error.params });
  return [summary, ...new Set(causes)].join(' ');
}
