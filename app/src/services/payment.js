import { post, toFailure } from './api';

let presentSheet;

/** The sheet gives `{ method, token }` for a quote, or null if the traveller closes it. */
export function setPaymentSheet(present) {
  presentSheet = present;
}

/**
 * Asks the traveller to approve a quote. Gives `{ result, paymentIntentId? }`, the result being
 * success, declined or cancelled. Nothing is charged yet, and no personal detail is sent.
 */
export async function pay(quote) {
  const approval = await presentSheet(quote);
  if (!approval) return { result: 'cancelled' };
  const { arrivalDate, currency, speed } = quote;
  const intent = await post('/payment-intents', { arrivalDate, currency, speed });
  if (intent.priceMinor !== quote.priceMinor || intent.currency !== currency) {
    throw toFailure({ code: 'quote_changed', status: 409 });
  }
  const { result } = await post(`/payment-intents/${intent.id}/confirm`, approval);
  return { result, paymentIntentId: intent.id };
}
