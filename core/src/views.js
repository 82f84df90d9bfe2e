// What each side is shown. A traveller's view is itself an application that every rule accepts,
// which is how the phone previews a change with the code that the server runs.
import { cardsOf, isOutdated, issuedCards, isSuperseded, matchingCardOf } from './cards.js';
import { rejectRefusal } from './changes.js';
import {
  differingFields,
  filedDetails,
  missingDetails,
  needsNewSubmission,
} from './governmentForm.js';
import { isWorkDue, openChanges } from './status.js';

export function sharedView({ refundReason, ...application }, rules) {
  return {
    ...application,
    changes: application.changes.map(({ fingerprint, ...change }) => change),
    correctionPending: openChanges(application).length > 0,
    missing: [...new Set(missingDetails(application).map(({ field }) => field))],
    rules,
  };
}

function cardView(application, { document, ...card }, root) {
  const documentUrl = `${root}/applications/${application.id}/cards/${card.id}/document`;
  return {
    ...card,
    outdated: isOutdated(application, card),
    documentUrl,
    documentType: document.type,
    pageUrls: Array.from(
      { length: document.pageCount },
      (_, page) => `${documentUrl}/pages/${page + 1}`,
    ),
  };
}

export const travellerView = (application, { rules }) => ({
  ...sharedView(application, rules),
  hold: application.hold && { activeAt: application.hold.activeAt },
  cards: issuedCards(application).map((card) => ({
    ...cardView(application, card, ''),
    // Unpublished uploads are left out, so the card itself has to say that one follows it.
    recalled: isSuperseded(application, card),
  })),
});

function routeFor(application, traveller, previous, values) {
  if (matchingCardOf(application, traveller.id)) return 'none';
  return !previous || needsNewSubmission(previous.filed, values) ? 'new' : 'update';
}

/** One traveller's work: `route` is a `new` submission, an `update` of `previousCardId`, or `none`. */
function filingPlan(application, traveller) {
  const values = filedDetails(application, traveller);
  const previous = cardsOf(application, traveller.id)
    .filter((card) => !card.recalled)
    .pop();
  return {
    travellerId: traveller.id,
    values,
    route: routeFor(application, traveller, previous, values),
    previousCardId: previous?.id ?? null,
    changedFields: previous ? differingFields(previous.filed, values) : [],
  };
}

export function operatorView(application, context) {
  const view = sharedView(application, context.rules);
  return {
    ...view,
    workDue: isWorkDue(application, context),
    changes: view.changes.map((change, index) => ({
      ...change,
      rejectRefusal:
        rejectRefusal(application, application.changes[index], context)?.message ?? null,
    })),
    cards: application.cards.map((card) => cardView(application, card, '/operator')),
    filings: application.travellers.map((traveller) => filingPlan(application, traveller)),
  };
}
