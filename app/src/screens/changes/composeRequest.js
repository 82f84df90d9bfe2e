// From what the traveller has touched to the request that it amounts to. An `edit` holds only the
// touched fields, so the rest follows the saved details even if they change meanwhile.
import {
  addDays,
  entryFlightNumber,
  INCIDENTAL_FIELDS,
  landingDate,
  pick,
  readEdit,
  SCOPES,
} from '@arrival-card/core';
import { newTraveller } from '../../store/draft';

/** What a form starts from. `target` is `{ kind, travellerId?, mode? }`. */
export const savedValues = (details, { kind, travellerId, mode }, newTravellerId) =>
  mode === 'add'
    ? newTraveller(newTravellerId, details.travellers[0])
    : SCOPES[kind].current(details, travellerId);

/** The same flight, landing on another day. A departure that it would pass moves to that day. */
const sameFlightOn = (date, { departureDate }) => ({
  arrivalDate: date,
  flightAnswer: 'same',
  ...(departureDate && departureDate < date && { departureDate: date }),
});

/** The modes that need no form, each with the edit that it stands for. */
export const READY_EDITS = {
  delay: (details) => sameFlightOn(addDays(details.arrivalDate, 1), details),
  landing: (details) =>
    sameFlightOn(landingDate(details.flightLegs) ?? details.arrivalDate, details),
  remove: () => ({}),
};

/** A refused request as an edit again, so that nothing needs retyping. */
export function refusedEdit({ kind, payload }) {
  if (payload.add) return payload.add;
  return kind === 'dates'
    ? { ...payload, flightAnswer: payload.flightLegs ? 'another' : 'same' }
    : payload;
}

/** A new date asks whether the flight is the same. Once another is being typed, it stays asked. */
export const asksAboutFlight = (details, edit) =>
  Boolean(entryFlightNumber(details.flightLegs)) &&
  ((edit.arrivalDate ?? details.arrivalDate) !== details.arrivalDate ||
    edit.flightAnswer === 'another');

/** An edit without what is back at its saved value, or no longer asked. */
export function tidyEdit(details, saved, edit) {
  const touched = Object.fromEntries(
    Object.entries(edit).filter(([field, value]) => value !== undefined && value !== saved[field]),
  );
  if (!asksAboutFlight(details, touched)) delete touched.flightAnswer;
  return Object.keys(touched).every((field) => INCIDENTAL_FIELDS.includes(field)) ? {} : touched;
}

function touchedFields(details, kind, edit) {
  const touched = pick(
    edit,
    SCOPES[kind].fields.filter((field) => field in edit),
  );
  if (kind !== 'dates') return touched;
  const { flightLegs = [], ...trip } = touched;
  const answer = asksAboutFlight(details, edit) && edit.flightAnswer;
  if (answer === 'another') return { ...trip, flightLegs };
  // Better no flight, which the Tracker asks for, than the wrong one on a card.
  return answer === 'unsure' ? { ...trip, flightLegs: [] } : trip;
}

/** Gives the form's `values` and `errors`, the `before` and `after`, and the `request` to send. */
export function composeRequest(details, target, { saved, edit, today }) {
  const { kind, travellerId, mode } = target;
  const touched = touchedFields(details, kind, edit);
  const values = { ...saved, ...edit, ...touched };
  const payload = { add: { add: values }, remove: { remove: true } }[mode] ?? touched;
  const { before, after, errors } = readEdit(details, { kind, travellerId, payload }, { today });
  const unanswered = kind === 'dates' && asksAboutFlight(details, edit) && !edit.flightAnswer;
  // Only what was touched is sent: what follows from it is the server's to work out.
  const sent = pick(
    after,
    Object.keys(after).filter((field) => field in payload),
  );
  return {
    values,
    errors: unanswered ? { ...errors, flightAnswer: { code: 'required' } } : errors,
    before,
    after,
    request: { kind, travellerId, payload: sent },
  };
}
