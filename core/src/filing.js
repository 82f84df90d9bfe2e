// What an operator does. The context's `operator` is `{ id, email }`.
import { toIso } from './calendar.js';
import { cardsOf, isOutdated, matchingCardOf } from './cards.js';
import { fullName } from './details.js';
import { invalid, notFound, RuleError } from './errors.js';
import { entryFlightNumber } from './flights.js';
import { CARD_NUMBER, filedDetails, needsNewSubmission } from './governmentForm.js';
import { advance, notActive, noWorkDue } from './lifecycle.js';
import { isWindowOpen } from './schedule.js';
import {
  concludeChanges,
  isActive,
  isWorkDue,
  needsFiling,
  openChanges,
  withEvent,
} from './status.js';
import { cleanCode } from './text.js';

const heldByOther = ({ hold }) =>
  new RuleError('held_by_other', `${hold.operatorEmail} holds this application.`);

const holds = ({ hold }, { operator }) => hold?.operatorId === operator.id;

const touched = (application, { now }) => ({
  ...application,
  hold: { ...application.hold, activeAt: toIso(now) },
});

/** Claiming again keeps a hold alive. */
export function claim(application, { takeOver }, context) {
  const current = advance(application, context);
  if (holds(current, context)) return touched(current, context);
  if (!isWorkDue(current, context)) throw noWorkDue();
  if (current.hold && !takeOver) throw heldByOther(current);
  const { id: operatorId, email: operatorEmail } = context.operator;
  const changes = current.changes.map((one) =>
    one.status === 'open' ? { ...one, held: true } : one,
  );
  return touched({ ...current, changes, hold: { operatorId, operatorEmail } }, context);
}

export function release(application, context) {
  const current = advance(application, context);
  if (!current.hold) return current;
  if (!holds(current, context)) throw heldByOther(current);
  return advance({ ...current, hold: null }, context);
}

function checkCanFile(application, revision, context) {
  if (!isActive(application)) throw notActive(application);
  if (revision !== application.revision) {
    throw new RuleError(
      'stale_revision',
      'The details have changed since you saw them. Check each changed value.',
    );
  }
  if (!isWindowOpen(application.arrivalDate, context)) {
    throw new RuleError(
      'window_not_open',
      'The filing window for this arrival date is not open yet.',
    );
  }
  if (!application.hold) throw new RuleError('not_held', 'Take this application first.');
  if (!holds(application, context)) throw heldByOther(application);
}

function checkNotDuplicate(application, card) {
  const isSame = (other) =>
    other.cardNumber === card.cardNumber || other.qrPayload === card.qrPayload;
  const isOthers = (other) => other.travellerId !== card.travellerId && !other.recalled;
  if (application.cards.some((other) => isOthers(other) && isSame(other))) {
    throw new RuleError(
      'duplicate_card',
      'This card number or QR code belongs to another traveller.',
    );
  }
  // The latest submission counts, so one under another identity also retires all before it.
  const own = cardsOf(application, card.travellerId);
  const isOtherIdentity = (other) => needsNewSubmission(other.filed, card.filed);
  const isRetired = (other, index) =>
    isOtherIdentity(other) ||
    own.slice(index).some((later) => !later.recalled && isOtherIdentity(later));
  if (own.some((other, index) => isSame(other) && isRetired(other, index))) {
    throw new RuleError(
      'duplicate_card',
      'This card was filed before the name, passport number, nationality or birth date changed. It needs a new submission.',
    );
  }
}

/** Holds a card until completion. `document` describes the stored file, and has its `hash`. */
export function uploadCard(
  application,
  { revision, travellerId, cardNumber, qrPayload, document },
  context,
) {
  const current = advance(application, context);
  checkCanFile(current, revision, context);
  const traveller = current.travellers.find(({ id }) => id === travellerId);
  if (!traveller) throw invalid({ travellerId: { code: 'traveller_unknown' } });
  const card = {
    id: context.newId(),
    travellerId,
    cardNumber: cleanCode(cardNumber),
    qrPayload,
    document,
    filed: filedDetails(current, traveller),
    uploadedAt: toIso(context.now),
    issuedAt: null,
  };
  if (!CARD_NUMBER.test(card.cardNumber))
    throw invalid({ cardNumber: { code: 'card_number_invalid' } });
  const latest = matchingCardOf(current, travellerId);
  const isRepeat =
    latest?.cardNumber === card.cardNumber &&
    latest.qrPayload === qrPayload &&
    latest.document.hash === document.hash;
  if (isRepeat) return current;
  checkNotDuplicate(current, card);
  return touched({ ...current, cards: [...current.cards, card] }, context);
}

/** Takes back a card that staff got wrong. A published one puts the application in the queue. */
export function recallCard(application, { cardId }, context) {
  const current = advance(application, context);
  const card = current.cards.find(({ id }) => id === cardId);
  if (!card) throw notFound('card');
  if (card.recalled) return current;
  if (!isActive(current)) throw notActive(current);
  const cards = current.cards.map((one) => (one === card ? { ...card, recalled: true } : one));
  const next = { ...current, cards };
  const wasInUse = card.issuedAt && !isOutdated(current, card);
  return advance(wasInUse ? withEvent(next, 'card_recalled', context) : next, context);
}

export function complete(application, { revision }, context) {
  const current = advance(application, context);
  const isDone = current.status === 'completed' && !current.hold && !needsFiling(current);
  if (isDone && revision === current.revision) return current;
  checkCanFile(current, revision, context);
  if (!entryFlightNumber(current.flightLegs)) {
    throw new RuleError(
      'flight_missing',
      'The flight into Thailand is missing. Ask the traveller for it.',
    );
  }
  const lacking = current.travellers.filter(({ id }) => !matchingCardOf(current, id));
  if (lacking.length > 0) {
    throw new RuleError(
      'cards_missing',
      `No card matches today's details for ${lacking.map(fullName).join(', ')}.`,
    );
  }
  const fresh = current.travellers
    .map(({ id }) => matchingCardOf(current, id))
    .filter((card) => !card.issuedAt);
  const cards = current.cards.map((card) =>
    fresh.includes(card) ? { ...card, issuedAt: toIso(context.now) } : card,
  );
  const published = { ...current, status: 'completed', cards, hold: null };
  const next = concludeChanges(published, openChanges(published), 'done', context);
  return fresh.length > 0 ? withEvent(next, 'completed', context) : next;
}
