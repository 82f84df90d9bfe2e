import { fullName, isOutdated, issuedCardOf, isActive, OFFICIAL_SITE, priceIn } from '#core';
import { translator } from '../translations.js';

// Thai would otherwise count years in the Buddhist era.
const formatDate = (language, date) =>
  new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    calendar: 'gregory',
    timeZone: 'UTC',
  }).format(Date.parse(date.slice(0, 10)));

const namesOf = (travellers) => travellers.map(fullName).join(', ');

/** The travellers who have a published card, as those whose card is `current` or `outdated`. */
function cardHolders(application) {
  const holders = { current: [], outdated: [] };
  for (const traveller of application.travellers) {
    const card = issuedCardOf(application, traveller.id);
    if (card)
      holders[isOutdated(application, card) ? 'outdated' : 'current'].push({ ...traveller, card });
  }
  return holders;
}

function receipt({ application, say, date, supportEmail }) {
  const { status, scheduledFilingAt, travellers } = application;
  return {
    subject: say('receiptSubject'),
    paragraphs: [
      say('receiptBody', { names: namesOf(travellers) }),
      status === 'scheduled' && say('receiptScheduled', { date: date(scheduledFilingAt) }),
      status === 'filing' && say('receiptFiling'),
      supportEmail && say('lostPhone', { address: supportEmail }),
    ],
  };
}

function cards(letter, { replaced }) {
  const { application, say } = letter;
  const { current, outdated } = cardHolders(application);
  const toCome =
    outdated.length > 0 &&
    isActive(application) &&
    say('cardsOutdated', { names: namesOf(outdated) });
  if (current.length === 0) {
    const { subject, paragraphs } = receipt(letter);
    return { subject, paragraphs: [...paragraphs, toCome] };
  }
  const renewed = current.filter(({ id }) => replaced.includes(id));
  return {
    subject: say('cardsSubject'),
    paragraphs: [
      say('cardsBody'),
      renewed.length > 0 && say('cardsReplaced', { names: namesOf(renewed) }),
      toCome,
    ],
    holders: current,
  };
}

function refund({ application: { timeline }, say }) {
  const endings = timeline.filter(({ kind }) => ['cancelled', 'failed', 'refunded'].includes(kind));
  const reason = endings.find(({ note }) => note)?.note;
  return {
    subject: say('refundSubject'),
    paragraphs: [
      say('refundBody'),
      endings[0].kind === 'failed' && say('refundFailed', { site: OFFICIAL_SITE }),
      reason && say('refundReason', { reason }),
    ],
  };
}

const TEMPLATES = {
  receipt,
  cards,
  refund,
  rejection: ({ say }, { reason }) => ({
    subject: say('rejectedSubject'),
    paragraphs: [say('rejectedBody', { reason })],
  }),
  reply: ({ say }, { message }) => ({
    subject: say('replySubject'),
    paragraphs: [say('replyBody', { message })],
  }),
};

/** Gives `{ subject, text, holders }`: the last are the travellers whose `card` goes with it. */
export function composeEmail(application, content, { language, supportEmail }) {
  const t = translator(language);
  const date = (value) => formatDate(language, value);
  const facts = {
    reference: application.reference,
    arrival: date(application.arrivalDate),
    price: priceIn(language, application),
  };
  const say = (key, values) => t(`email.${key}`, { ...facts, ...values });
  const letter = { application, say, date, supportEmail };
  const { subject, paragraphs, holders = [] } = TEMPLATES[content.template](letter, content);
  const text = [
    application.testPayment && t('notice.testPayment'),
    ...paragraphs,
    t('notice.independence'),
  ];
  return { subject, text: `${text.filter(Boolean).join('\n\n')}\n`, holders };
}
