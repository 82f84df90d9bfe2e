// Which emails a write calls for. Their words and address are settled when they are sent.
import { randomUUID } from 'node:crypto';
import { cardsOf, issuedCardOf } from '#core';

const emailJob = ({ id }, content) => ({
  kind: 'email',
  subject: randomUUID(),
  applicationId: id,
  ...content,
});

const replacedTravellers = (before, after) =>
  after.travellers
    .map(({ id }) => id)
    .filter(
      (id) =>
        issuedCardOf(before, id) && issuedCardOf(before, id).id !== cardsOf(after, id).pop().id,
    );

const BY_EVENT = {
  received: () => ({ template: 'receipt' }),
  completed: (event, before, after) => ({
    template: 'cards',
    replaced: replacedTravellers(before, after),
  }),
  correction_rejected: ({ note }) => ({ template: 'rejection', reason: note }),
  refunded: () => ({ template: 'refund' }),
};

export function emailsFor(before, after, events) {
  const contents = events
    .filter(({ kind }) => BY_EVENT[kind])
    .map((event) => BY_EVENT[event.kind](event, before, after));
  if (before.status !== 'draft' && before.email !== after.email) {
    contents.push({ template: 'cards', replaced: [] });
  }
  return contents.map((content) => emailJob(after, content));
}

export const replyEmail = (application, message) =>
  emailJob(application, { template: 'reply', message });
