import {
  DAY,
  hasErrors,
  readAccommodation,
  readContact,
  readFlightLegs,
  readTraveller,
  readTrip,
} from '@arrival-card/core';

export const STEPS = ['trip', 'travellers', 'accommodation', 'flights', 'contact', 'review'];
export const DRAFT_DAYS = 90;

export const newDraft = (id) => ({
  id,
  currentStep: 1,
  speed: 'standard',
  travellers: [],
  accommodation: { type: 'hotel' },
  flightLegs: [],
});

/** A further traveller usually shares the first one's nationality and home. */
export function newTraveller(id, first = {}) {
  const { nationality, residenceCountry, residenceCity, visitedCountries } = first;
  return { id, source: 'manual', nationality, residenceCountry, residenceCity, visitedCountries };
}

// A draft with an approved payment stays until the server has said what became of it.
export const isExpired = (draft, now) =>
  !draft.paymentIntentId && now - draft.updatedAt > DRAFT_DAYS * DAY;

export const travellerErrors = (draft, traveller, today) =>
  readTraveller(traveller, { today, arrivalDate: draft.arrivalDate }).errors;

export const contactErrors = (draft) => ({
  ...readContact(draft).errors,
  ...(!draft.consent && { consent: { code: 'consent_required' } }),
});

const IS_COMPLETE = {
  trip: (draft, today) => !hasErrors(readTrip(draft, { today }).errors),
  travellers: (draft, today) =>
    draft.travellers.length > 0 &&
    !draft.travellers.some((one) => hasErrors(travellerErrors(draft, one, today))),
  accommodation: (draft) => !hasErrors(readAccommodation(draft.accommodation).errors),
  flights: (draft) => !hasErrors(readFlightLegs(draft.flightLegs).errors),
  contact: (draft) => !hasErrors(contactErrors(draft)),
};

export const isStepComplete = (draft, step, today) => IS_COMPLETE[step](draft, today);

/** The steps before Review that still need something. */
export const incompleteSteps = (draft, today) =>
  Object.keys(IS_COMPLETE).filter((step) => !isStepComplete(draft, step, today));
