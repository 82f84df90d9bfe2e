import { invalid } from './errors.js';
import * as field from './fields.js';
import {
  hasErrors,
  MAX_TRAVELLERS,
  prefixed,
  readAccommodation,
  readContact,
  readFlightLegs,
  readList,
  readTraveller,
  readTrip,
  SPEEDS,
} from './sections.js';
import { NO_SURNAME } from './text.js';

const ID = { id: field.id };
const ORDER = {
  ...ID,
  speed: field.optional(field.oneOf(SPEEDS), 'standard'),
  consent: field.consent,
};
const TRAVELLER_LIMITS = { min: 1, max: MAX_TRAVELLERS, code: 'traveller_count' };

export const fullName = ({ givenNames, surname }) =>
  [givenNames, surname !== NO_SURNAME && surname].filter(Boolean).join(' ');

export const numbered = (travellers) =>
  travellers.map((traveller, index) => ({ ...traveller, order: index + 1 }));

export function readIdentifiedTraveller(input, context) {
  const identity = field.readFields(ID, input);
  const { value, errors } = readTraveller(input, context);
  return { value: { ...identity.value, ...value }, errors: { ...identity.errors, ...errors } };
}

/** Reads a whole application as a traveller sends it. Errors are keyed by path. */
export function readDetails(input, { today }) {
  const order = field.readFields(ORDER, input);
  const trip = readTrip(input, { today });
  const context = { today, arrivalDate: !trip.errors.arrivalDate && trip.value.arrivalDate };
  const travellers = readList('travellers', input?.travellers, TRAVELLER_LIMITS, (traveller) =>
    readIdentifiedTraveller(traveller, context),
  );
  travellers.value.forEach(({ id }, index, all) => {
    if (all.findIndex((other) => other.id === id) < index) {
      travellers.errors[`travellers.${index}.id`] ??= { code: 'invalid' };
    }
  });
  const accommodation = readAccommodation(input?.accommodation);
  const flightLegs = readFlightLegs(input?.flightLegs);
  const contact = readContact(input);
  return {
    value: {
      ...order.value,
      ...trip.value,
      ...contact.value,
      travellers: numbered(travellers.value),
      accommodation: accommodation.value,
      flightLegs: flightLegs.value,
    },
    errors: {
      ...order.errors,
      ...trip.errors,
      ...travellers.errors,
      ...prefixed('accommodation', accommodation.errors),
      ...flightLegs.errors,
      ...contact.errors,
    },
  };
}

/** The value of a `read…` result, or a 422 that lists its errors. */
export function valid({ value, errors }) {
  if (hasErrors(errors)) throw invalid(errors);
  return value;
}
