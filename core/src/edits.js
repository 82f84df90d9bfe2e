// Turns a request's payload into the `before` and `after` of what really differs, and applies them.
import { hasIssuedCards } from './cards.js';
import { fullName, numbered, readIdentifiedTraveller } from './details.js';
import { landingDate, withoutTimes } from './flights.js';
import {
  ACCOMMODATION_FIELDS,
  CONTACT_FIELDS,
  hasErrors,
  MAX_TRAVELLERS,
  passportOutlastsArrival,
  readAccommodation,
  readContact,
  readFlightLegs,
  readTraveller,
  readTrip,
  TRAVELLER_FIELDS,
  TRIP_FIELDS,
} from './sections.js';
import { sameValue } from './text.js';

// These say where a value came from. Alone they are no change.
export const INCIDENTAL_FIELDS = ['source', 'lat', 'lng', 'mapPlaceId'];

export const pick = (object, fields) =>
  Object.fromEntries(fields.map((field) => [field, object[field]]));

function readJourney(input, details, { today, restoring }) {
  const savedArrivalDate = restoring ? input.arrivalDate : details.arrivalDate;
  const trip = readTrip(input, { today, savedArrivalDate });
  const legs = readFlightLegs(input.flightLegs);
  const errors = { ...trip.errors, ...legs.errors };
  const { arrivalDate } = trip.value;
  const expiring =
    !errors.arrivalDate &&
    details.travellers.find((one) => !passportOutlastsArrival(one, arrivalDate));
  if (expiring)
    errors.arrivalDate = { code: 'passport_expires', params: { name: fullName(expiring) } };
  const timesAreStale =
    !hasErrors(legs.errors) &&
    arrivalDate !== details.arrivalDate &&
    sameValue(legs.value, details.flightLegs) &&
    landingDate(legs.value) !== arrivalDate;
  const flightLegs = timesAreStale ? withoutTimes(legs.value) : legs.value;
  return { value: { ...trip.value, flightLegs }, errors };
}

const onApplication = {
  current: (details) => details,
  apply: (details, values) => ({ ...details, ...values }),
};

const journey = {
  ...onApplication,
  fields: [...TRIP_FIELDS, 'flightLegs'],
  read: readJourney,
};

const traveller = {
  fields: TRAVELLER_FIELDS,
  read: (input, { arrivalDate }, { today }) => readTraveller(input, { today, arrivalDate }),
  current: (details, travellerId) => details.travellers.find(({ id }) => id === travellerId),
  apply(details, { add, remove, ...values }, travellerId) {
    const travellers = details.travellers
      .filter(({ id }) => !remove || id !== travellerId)
      .map((one) => (one.id === travellerId ? { ...one, ...values } : one));
    if (add) travellers.splice(add.order - 1, 0, add);
    return { ...details, travellers: numbered(travellers) };
  },
};

/** The part of an application that each kind of request edits. */
export const SCOPES = {
  dates: journey,
  traveller,
  passport: traveller,
  flight: journey,
  accommodation: {
    fields: ACCOMMODATION_FIELDS,
    read: readAccommodation,
    current: (details) => details.accommodation,
    apply: (details, values) => ({
      ...details,
      accommodation: { ...details.accommodation, ...values },
    }),
  },
  contact: { ...onApplication, fields: CONTACT_FIELDS, read: readContact },
};

export const CHANGE_KINDS = Object.keys(SCOPES);

const refused = (path, code, params) => ({
  before: {},
  after: {},
  errors: { [path]: { code, params } },
});

function readGroupEdit(details, { travellerId, payload }, { today, restoring }) {
  const { travellers, arrivalDate } = details;
  const count = travellers.length + (payload.remove ? -1 : 1);
  if (hasIssuedCards(details)) return refused('travellers', 'group_fixed');
  if (count < 1 || count > MAX_TRAVELLERS) {
    return refused('travellers', 'traveller_count', { max: MAX_TRAVELLERS });
  }
  if (payload.remove) {
    const before = { add: traveller.current(details, travellerId) };
    return { travellerId, before, after: { remove: true }, errors: {} };
  }
  const { value, errors } = readIdentifiedTraveller(payload.add, { today, arrivalDate });
  if (traveller.current(details, value.id)) errors.id = { code: 'invalid' };
  const after = { add: { ...value, order: restoring ? payload.add.order : count } };
  return { travellerId: value.id, before: { remove: true }, after, errors };
}

function allowedFields(kind, payload) {
  if (kind === 'traveller' && payload.add) return ['add'];
  return kind === 'traveller' && payload.remove === true ? ['remove'] : SCOPES[kind].fields;
}

/**
 * Checks a request against the whole application, giving `{ travellerId, before, after, errors }`.
 * `after` holds the valid fields that differ. With `restoring`, the payload is an earlier `before`.
 */
export function readEdit(details, request, context) {
  const { kind, payload } = request;
  const scope = SCOPES[kind];
  const allowed = allowedFields(kind, payload);
  const stranger = Object.keys(payload).find((field) => !allowed.includes(field));
  if (stranger !== undefined) return refused(stranger, 'not_allowed');

  const travellerId = scope === traveller ? request.travellerId : null;
  const current = scope.current(details, travellerId);
  if (!current && !payload.add) return refused('travellerId', 'traveller_unknown');
  if (payload.add || payload.remove) return readGroupEdit(details, request, context);

  const { value, errors } = scope.read({ ...current, ...payload }, details, context);
  const isValid = (field) =>
    !hasErrors(errors) || !Object.keys(errors).some((path) => path.split('.')[0] === field);
  const differing = scope.fields.filter(
    (field) => isValid(field) && !sameValue(value[field], current[field]),
  );
  const changed = differing.every((field) => INCIDENTAL_FIELDS.includes(field)) ? [] : differing;
  return { travellerId, before: pick(current, changed), after: pick(value, changed), errors };
}

export const applyEdit = (details, { kind, travellerId }, values) =>
  SCOPES[kind].apply(details, values, travellerId);
