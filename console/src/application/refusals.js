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

export function refusalsFor(application, operator, now) {
  const context = { now, operator, rules: application.rules, newId: () => null };
  const { revision } = application;

  function refusalOf(rule, input) {
    try {
      rule(application, input, context);
      return null;
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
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
