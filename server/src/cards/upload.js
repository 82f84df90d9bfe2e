import { field, needsNewSubmission, RuleError, uploadCard } from '#core';
import { operate } from '../applications/operatorActions.js';
import { allApplications, findRecord, toRecord } from '../applications/records.js';
import { locking } from '../db/queries.js';
import { read, REVISION } from '../http/input.js';
import { digest } from '../secrets.js';
import { storeFiles } from './files.js';

const CARD = { ...REVISION, travellerId: field.id, cardNumber: field.message };

// A form sends every line break as CR LF.
const sameLines = (a, b) => a.replace(/\r\n?/g, '\n') === b.replace(/\r\n?/g, '\n');

function chooseCode(codes, wanted) {
  if (!wanted && codes.length === 1) return codes[0].text;
  const chosen = wanted && codes.find(({ text }) => sameLines(text, wanted));
  if (chosen) return chosen.text;
  const [code, message] = wanted
    ? ['qr_not_in_file', 'The chosen QR code is not in this file.']
    : ['several_qr_codes', `This file has ${codes.length} QR codes. Choose the card's.`];
  throw new RuleError(code, message, { status: 422 });
}

/** Refuses a number or QR code that another application has for someone else, and notes them. */
async function claimCodes(trx, record, card) {
  // Uploads take turns here, so that two servers cannot both accept one card.
  await locking(trx, trx.selectFrom('meta').select('name')).execute();
  const hashes = [`number ${card.cardNumber}`, `qr ${card.qrPayload}`].map(digest);
  const others = await allApplications(trx)
    .where(
      'serial',
      'in',
      trx.selectFrom('card_codes').select('application').where('hash', 'in', hashes),
    )
    .where('serial', '!=', record.serial)
    .execute();
  const isTaken = (other) =>
    !other.recalled &&
    (other.cardNumber === card.cardNumber || other.qrPayload === card.qrPayload) &&
    needsNewSubmission(other.filed, card.filed);
  const owner = others.map(toRecord).find(({ application }) => application.cards.some(isTaken));
  if (owner) {
    throw new RuleError(
      'duplicate_card',
      `This card number or QR code belongs to another traveller, on ${owner.reference}.`,
    );
  }
  await trx
    .insertInto('card_codes')
    .values(hashes.map((hash) => ({ hash, application: record.serial })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function acceptCard(services, target, { fields, bytes }) {
  await findRecord(services.db, target);
  const input = read(CARD, fields);
  const { type, codes, pages } = await services.documents.read(bytes);
  const qrPayload = chooseCode(codes, fields.qrPayload);
  const document = { type, pageCount: pages.length, hash: digest(bytes) };
  return operate(services, target, 'upload', async (application, context, trx, record) => {
    const next = uploadCard(application, { ...input, qrPayload, document }, context);
    if (next.cards === application.cards) return next;
    const card = next.cards.at(-1);
    // The sample card may be used again and again with test payments.
    if (!application.testPayment) await claimCodes(trx, record, card);
    await storeFiles(trx, card.id, [{ type, bytes }, ...pages]);
    return next;
  });
}
