// Why an action would be refused now, found by trying core's own rule on the application in hand.
import {
  claim,
  complete,
  fail,
  isActive,
  notActive,
  RuleError,
  uploadCard,
} from '@arrival-card/core';

function cardsReady({ filings }) {
  const ready = filings.filter(({ route }) => route === 'none');
  return `Cards ready: ${ready.length} of ${filings.length}.`;
}

export function refusalsFor(application, operator, now) {
  const context = { now, operator, rules: application.rules, newId: () => null };
  const { revision } = application;

  function refusalOf(rule, input) {
    try {
      rule(application, input, context);
      return null;
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      // Core's message names each traveller, which the tabs already do.
      if (error.code === 'cards_missing') return cardsReady(application);
      // A 422 is about the input, which the trial leaves out.
      return error.status === 422 ? null : error.message;
    }
  }

  const closed = isActive(application) ? null : notActive(application).message;
  return {
    take: refusalOf(claim, { takeOver: true }),
    upload: refusalOf(uploadCard, { revision }),
    complete: refusalOf(complete, { revision }),
    fail: closed ?? refusalOf(fail, {}),
    refund: closed,
  };
}
