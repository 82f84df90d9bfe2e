// An application lists every card uploaded for it, oldest first. A card keeps the details that it
// was `filed` with, and has an `issuedAt` once it is published.
import { differingFields, filedDetails } from './governmentForm.js';

export const cardsOf = (application, travellerId) =>
  application.cards.filter((card) => card.travellerId === travellerId);

export const hasIssuedCards = (application) => application.cards.some((card) => card.issuedAt);

export const issuedCardOf = (application, travellerId) =>
  cardsOf(application, travellerId)
    .filter((card) => card.issuedAt)
    .pop();

/** Each traveller's latest published card. */
export const issuedCards = (application) =>
  application.travellers.map(({ id }) => issuedCardOf(application, id)).filter(Boolean);

/** Recalled by staff, or followed by a newer upload: the government counts the latest filing. */
export const isSuperseded = (application, card) =>
  Boolean(card.recalled) || cardsOf(application, card.travellerId).pop().id !== card.id;

export function isOutdated(application, card) {
  const traveller = application.travellers.find(({ id }) => id === card.travellerId);
  return (
    !traveller ||
    isSuperseded(application, card) ||
    differingFields(card.filed, filedDetails(application, traveller)).length > 0
  );
}

export const outdatedCards = (application) =>
  issuedCards(application).filter((card) => isOutdated(application, card));

/** The card, published or not, that matches a traveller's details today. */
export function matchingCardOf(application, travellerId) {
  const card = cardsOf(application, travellerId).pop();
  return card && !isOutdated(application, card) ? card : undefined;
}

/** Whether a request changed something that is on a card which now needs replacing. */
export const waitsForReplacement = (application, change) =>
  outdatedCards(application).some((card) => change.affects.includes(card.travellerId));
