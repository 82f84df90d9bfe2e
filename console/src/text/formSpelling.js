// How the government form spells each value. Its order and rules are in core's governmentForm.js.
import { COUNTRY_REGIONS, OTHER_NATIONALITIES } from '@arrival-card/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { formatMoment } from './format.js';

const GENDERS = { F: 'FEMALE', M: 'MALE', X: 'UNDEFINED' };
const PURPOSES = { medical: 'MEDICAL & WELLNESS', other: 'OTHERS' };
const STAYS = {
  hotel: 'HOTEL',
  rental: 'APARTMENT',
  friends_family: "FRIEND'S HOUSE",
  other: 'OTHERS',
};

const regionNames = new Intl.DisplayNames('en', { type: 'region' });

export const countryName = (code) =>
  OTHER_NATIONALITIES[code] ?? regionNames.of(COUNTRY_REGIONS[code]);

export const legRoute = ({ origin, destination }) => `${origin ?? '?'}–${destination ?? '?'}`;

const spellLeg = (leg) =>
  [leg.flightNumber, legRoute(leg), leg.scheduledArrival && formatMoment(leg.scheduledArrival)]
    .filter(Boolean)
    .join(' ');

const date = (value) => value.replaceAll('-', '/');
const upper = (value) => value.toUpperCase();
const stay = (value) => STAYS[value];

const SPELLINGS = {
  birthDate: date,
  passportExpiry: date,
  arrivalDate: date,
  departureDate: date,
  sex: (value) => GENDERS[value],
  purpose: (value) => PURPOSES[value] ?? upper(value),
  type: stay,
  accommodationType: stay,
  province: upper,
  district: upper,
  subDistrict: upper,
  visitedCountries: (codes) => codes.join(', '),
  flightLegs: (legs) => legs.map(spellLeg).join(', '),
};

export const spell = (field, value) => (value ? (SPELLINGS[field] ?? String)(value) : '');

// The form's lists are searched by typing, and each row starts with the three-letter code.
const country = (code) => ({ text: code, note: countryName(code) });

function phoneParts(phone) {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return [{ text: phone, note: 'Unknown country code: ask the traveller' }];
  return [
    { label: 'Phone country code', text: parsed.countryCallingCode, note: 'code' },
    { text: parsed.nationalNumber },
  ];
}

/** What to put into each of a field's boxes: `[{ text, note?, label? }]`, empty if we have none. */
export function formParts(field, values) {
  const value = values[field];
  if (!value) return [];
  switch (field) {
    case 'nationality':
    case 'residenceCountry':
    case 'boardedCountry':
      return [country(value)];
    case 'visitedCountries':
      return value.map((code) => ({ ...country(code), label: countryName(code) }));
    case 'phone':
      return phoneParts(value);
    case 'address':
      return [{ text: `${values.accommodationName}, ${value}` }];
    default:
      return [{ text: spell(field, value) }];
  }
}

const PAGE_STARTS = {
  surname: 'Personal information',
  arrivalDate: 'Trip',
  accommodationType: 'Accommodation',
  visitedCountries: 'Health declaration',
};

/** Core's fields under the form's headings. The accommodation's name shares the address's box. */
export function formSections(values) {
  const sections = [];
  for (const field of Object.keys(values)) {
    if (PAGE_STARTS[field]) sections.push({ title: PAGE_STARTS[field], fields: [] });
    if (field !== 'accommodationName') sections.at(-1).fields.push(field);
  }
  return sections;
}

export const boxOf = (field) => (field === 'accommodationName' ? 'address' : field);
