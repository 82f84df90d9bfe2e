// An application's values, in words.
import {
  cleanFlightNumber,
  entryFlightNumber,
  fullName,
  INCIDENTAL_FIELDS,
  isDate,
} from '@arrival-card/core';
import i18n from '.';
import { countryName, formatDate, formatThaiTime } from './format';

const t = (...args) => i18n.t(...args);

/** Values that are checked character by character, and always read left to right. */
export const SPELT_FIELDS = ['surname', 'givenNames', 'passportNo', 'email', 'phone'];

export function describeLeg({ flightNumber, origin, destination, scheduledArrival }) {
  const route = (origin || destination) && `${origin ?? '…'}–${destination ?? '…'}`;
  const flight = [flightNumber && cleanFlightNumber(flightNumber), route].filter(Boolean).join(' ');
  return scheduledArrival ? `${flight}\n${formatThaiTime(scheduledArrival)}` : flight;
}

/** Which of several legs goes on the card: without their airports, that is a guess to check. */
export const describeEntryFlight = (legs) =>
  `${t('fields.flight')}: ${entryFlightNumber(legs) ?? t('common.none')}`;

// Review also shows a draft's half-typed dates.
const longDate = (date) => (isDate(date) ? formatDate(date, 'longDate') : date);

const DESCRIBERS = {
  arrivalDate: formatDate,
  departureDate: formatDate,
  birthDate: longDate,
  passportExpiry: longDate,
  boardedCountry: countryName,
  nationality: countryName,
  residenceCountry: countryName,
  visitedCountries: (codes) => codes.map((code) => countryName(code)).join(', '),
  purpose: (purpose) => t(`purposes.${purpose}`),
  sex: (sex) => t(`sexes.${sex}`),
  type: (type) => t(`stayTypes.${type}`),
  flightLegs: (legs) =>
    [...legs.map(describeLeg), ...(legs.length > 1 ? [describeEntryFlight(legs)] : [])].join('\n'),
};

export const describeValue = (field, value) =>
  (value && (DESCRIBERS[field]?.(value) ?? value)) || t('common.none');

/** One row for each thing that a request changes. A row with no `before` has nothing to compare. */
export function describeEdit({ before, after }) {
  if (after.add) return [{ label: t('changes.added'), value: fullName(after.add) }];
  if (after.remove) return [{ label: t('changes.removed'), value: fullName(before.add) }];
  return Object.keys(after)
    .filter((field) => !INCIDENTAL_FIELDS.includes(field))
    .map((field) => ({
      label: t(`fields.${field}`),
      before: describeValue(field, before[field]),
      value: describeValue(field, after[field]),
      spelt: SPELT_FIELDS.includes(field) && Boolean(before[field] && after[field]),
    }));
}
