import { randomUUID } from 'node:crypto';
import * as core from '../src/index.js';
import { sampleDetails } from './samples.js';

export const SEEDED = { seed: 2027, numRuns: 300 };
export const TODAY = '2027-03-01';
export const day = (offset) => core.addDays(TODAY, offset);

/** A context at a Thai time of day, `offset` days from today. */
export const at = (offset = 0, time = '10:00', operatorId = 'first') => ({
  now: Date.parse(`${day(offset)}T${time}:00+07:00`),
  rules: core.DEFAULT_RULES,
  newId: randomUUID,
  operator: { id: operatorId, email: `${operatorId}@example.com` },
});

export function paid(overrides, context = at()) {
  const details = core.valid(
    core.readDetails(sampleDetails(overrides), { today: core.thaiDate(context.now) }),
  );
  const draft = core.createDraft(details, { reference: 'K7Q-42M' }, context);
  return core.markPaid(
    draft,
    { paymentIntentId: 'intent', priceMinor: 1900, currency: 'USD' },
    context,
  );
}

export const change = (application, kind, payload, { traveller = 0, context = at() } = {}) =>
  core.requestChange(
    application,
    { id: randomUUID(), kind, travellerId: application.travellers[traveller].id, payload },
    context,
  );

export const upload = (application, traveller, cardNumber, context = at()) =>
  core.uploadCard(
    application,
    {
      revision: application.revision,
      travellerId: application.travellers[traveller].id,
      cardNumber,
      qrPayload: `QR ${cardNumber}`,
      document: { hash: randomUUID(), type: 'image/png', pageCount: 1 },
    },
    context,
  );

export function issued(overrides) {
  const held = core.claim(paid({ arrivalDate: day(2), ...overrides }), {}, at());
  const uploaded = held.travellers.reduce(
    (next, _, index) => upload(next, index, `CARD00${index}`),
    held,
  );
  return core.complete(uploaded, { revision: 1 }, at());
}

export const lastChange = (application) => application.changes.at(-1);
