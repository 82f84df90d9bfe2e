// What the official form asks for, accepts and lets one update. When it changes, correct it here.
import { entryFlightNumber } from './flights.js';
import { sameValue } from './text.js';

export const OFFICIAL_SITE = 'https://tdac.immigration.go.th';
export const MAX_NAME_LENGTH = 60;
export const MAX_OCCUPATION_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 215;
export const CARD_NUMBER = /^[A-Z0-9]{7,40}$/;

export const PURPOSES = [
  'holiday',
  'meeting',
  'sports',
  'business',
  'incentive',
  'medical',
  'education',
  'convention',
  'employment',
  'exhibition',
  'other',
];

/** A card cannot be updated in these: changing one needs a new submission. */
export const LOCKED_FIELDS = ['surname', 'givenNames', 'passportNo', 'nationality', 'birthDate'];

/** What goes onto one traveller's card, in the form's order. */
export function filedDetails(details, traveller) {
  const { accommodation } = details;
  return {
    surname: traveller.surname,
    givenNames: traveller.givenNames,
    passportNo: traveller.passportNo,
    nationality: traveller.nationality,
    birthDate: traveller.birthDate,
    occupation: traveller.occupation,
    sex: traveller.sex,
    residenceCountry: traveller.residenceCountry,
    residenceCity: traveller.residenceCity,
    phone: details.phone,
    arrivalDate: details.arrivalDate,
    boardedCountry: details.boardedCountry,
    purpose: details.purpose,
    purposeOther: details.purpose === 'other' ? details.purposeOther : null,
    flightNumber: entryFlightNumber(details.flightLegs),
    departureDate: details.departureDate,
    accommodationType: accommodation.type,
    province: accommodation.province,
    district: accommodation.district,
    subDistrict: accommodation.subDistrict,
    accommodationName: accommodation.name,
    address: accommodation.address,
    visitedCountries: traveller.visitedCountries,
  };
}

export const differingFields = (filed, wanted) =>
  Object.keys(wanted).filter((field) => !sameValue(filed[field], wanted[field]));

export const needsNewSubmission = (filed, wanted) =>
  LOCKED_FIELDS.some((field) => filed[field] !== wanted[field]);

/** What the form requires and payment does not, each with the kind of change that supplies it. */
export function missingDetails(details) {
  const { accommodation } = details;
  const needsArea = accommodation.type !== 'hotel';
  return [
    !entryFlightNumber(details.flightLegs) && { field: 'flight', kind: 'flight' },
    !details.phone && { field: 'phone', kind: 'contact' },
    details.purpose === 'other' &&
      !details.purposeOther && { field: 'purposeOther', kind: 'dates' },
    needsArea && !accommodation.district && { field: 'district', kind: 'accommodation' },
    needsArea && !accommodation.subDistrict && { field: 'subDistrict', kind: 'accommodation' },
    ...details.travellers.flatMap(({ id: travellerId, residenceCity, visitedCountries }) => [
      !residenceCity && { field: 'residenceCity', kind: 'traveller', travellerId },
      !visitedCountries.length && { field: 'visitedCountries', kind: 'traveller', travellerId },
    ]),
  ].filter(Boolean);
}
