// The sections of an application, as the wizard's steps and the change forms edit them. Each
// `read…` gives `{ value, errors }`: cleaned values, and a `{ code, params }` for each bad field.
import { addMonths } from './calendar.js';
import * as field from './fields.js';
import { isFlightNumber } from './flights.js';
import { MAX_ADDRESS_LENGTH, PURPOSES } from './governmentForm.js';
import { cleanCode } from './text.js';

export const MAX_TRAVELLERS = 6;
export const MAX_FLIGHT_LEGS = 6;
export const SEXES = ['F', 'M', 'X'];
export const SPEEDS = ['standard', 'ultra'];
export const ACCOMMODATION_TYPES = ['hotel', 'rental', 'friends_family', 'other'];

const { optional, oneOf, readFields } = field;

const TRIP = {
  arrivalDate: field.date,
  departureDate: optional(field.date),
  purpose: oneOf(PURPOSES),
  purposeOther: optional(field.english(100)),
  boardedCountry: field.country,
};

const TRAVELLER = {
  surname: field.surname,
  givenNames: field.givenNames,
  sex: oneOf(SEXES, cleanCode),
  birthDate: field.date,
  nationality: field.nationality,
  passportNo: field.passportNo,
  passportExpiry: field.date,
  occupation: field.occupation,
  residenceCountry: field.country,
  residenceCity: optional(field.city),
  visitedCountries: optional(field.countries, []),
  source: optional(oneOf(['scan', 'manual']), 'manual'),
};

const ACCOMMODATION = {
  type: oneOf(ACCOMMODATION_TYPES),
  name: field.english(MAX_ADDRESS_LENGTH),
  address: field.english(MAX_ADDRESS_LENGTH),
  province: field.province,
  district: optional(field.english(100)),
  subDistrict: optional(field.english(100)),
  postcode: optional(field.postcode),
  lat: optional(field.degrees(90)),
  lng: optional(field.degrees(180)),
  mapPlaceId: optional(field.english(200)),
};

const FLIGHT_LEG = {
  carrierCode: optional(field.carrierCode),
  flightNumber: optional(field.flightNumber),
  origin: optional(field.airport),
  destination: optional(field.airport),
  scheduledArrival: optional(field.moment),
  verified: optional(oneOf(['verified', 'unverified', 'skipped']), 'unverified'),
};

const CONTACT = { email: field.email, phone: optional(field.phone) };

export const TRIP_FIELDS = Object.keys(TRIP);
export const TRAVELLER_FIELDS = Object.keys(TRAVELLER);
export const ACCOMMODATION_FIELDS = Object.keys(ACCOMMODATION);
export const CONTACT_FIELDS = Object.keys(CONTACT);

export const hasErrors = (errors) => Object.keys(errors).length > 0;

export const prefixed = (prefix, errors) =>
  Object.fromEntries(Object.entries(errors).map(([path, error]) => [`${prefix}.${path}`, error]));

export const lastArrivalDate = (today) => addMonths(today, 12);

export function arrivalDateError(arrivalDate, today) {
  if (arrivalDate < today) return { code: 'arrival_past' };
  return arrivalDate > lastArrivalDate(today) ? { code: 'arrival_too_far' } : undefined;
}

/** `savedArrivalDate` is not checked again, so a typo can be fixed the day after arrival. */
export function readTrip(input, { today, savedArrivalDate }) {
  const { value, errors } = readFields(TRIP, input);
  if (errors.arrivalDate) return { value, errors };
  const error =
    value.arrivalDate !== savedArrivalDate && arrivalDateError(value.arrivalDate, today);
  if (error) errors.arrivalDate = error;
  if (!errors.departureDate && value.departureDate && value.departureDate < value.arrivalDate) {
    errors.departureDate = { code: 'departure_before_arrival' };
  }
  return { value, errors };
}

export const passportOutlastsArrival = (traveller, arrivalDate) =>
  traveller.passportExpiry > arrivalDate;

export const passportExpiresSoon = (traveller, arrivalDate) =>
  passportOutlastsArrival(traveller, arrivalDate) &&
  traveller.passportExpiry < addMonths(arrivalDate, 6);

export function readTraveller(input, { today, arrivalDate }) {
  const { value, errors } = readFields(TRAVELLER, input);
  if (!errors.birthDate && value.birthDate > today) errors.birthDate = { code: 'birth_future' };
  if (arrivalDate && !errors.passportExpiry && !passportOutlastsArrival(value, arrivalDate)) {
    errors.passportExpiry = { code: 'passport_expired' };
  }
  return { value, errors };
}

export function readAccommodation(input) {
  const { value, errors } = readFields(ACCOMMODATION, input);
  const wellFormed = !errors.name && !errors.address;
  if (wellFormed && `${value.name}, ${value.address}`.length > MAX_ADDRESS_LENGTH) {
    errors.address = { code: 'address_too_long', params: { max: MAX_ADDRESS_LENGTH } };
  }
  return { value, errors };
}

export const readContact = (input) => readFields(CONTACT, input);

function readFlightLeg(input) {
  const { value, errors } = readFields(FLIGHT_LEG, input);
  if (!value.flightNumber) value.verified = 'skipped';
  else if (errors.flightNumber || !isFlightNumber(value.flightNumber))
    value.verified = 'unverified';
  else {
    value.carrierCode = value.flightNumber.slice(0, 2);
    if (value.verified === 'skipped') value.verified = 'unverified';
  }
  return { value, errors };
}

/** Reads a list with `readItem`. Errors are keyed `name.index.field`. */
export function readList(name, input, { min, max, code }, readItem) {
  if (!Array.isArray(input) || input.length < min || input.length > max) {
    return { value: [], errors: { [name]: { code, params: { max } } } };
  }
  const items = input.map(readItem);
  return {
    value: items.map((item) => item.value),
    errors: Object.assign({}, ...items.map((item, at) => prefixed(`${name}.${at}`, item.errors))),
  };
}

/** Legs left blank are dropped. */
export function readFlightLegs(input) {
  const limits = { min: 0, max: MAX_FLIGHT_LEGS, code: 'flight_count' };
  const { value, errors } = readList('flightLegs', input ?? [], limits, readFlightLeg);
  const isFilled = (leg) =>
    leg.flightNumber || leg.origin || leg.destination || leg.scheduledArrival;
  return { value: value.filter(isFilled), errors };
}
