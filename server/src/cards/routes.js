import multipart from '@fastify/multipart';
import { invalid, notFound, travellerView } from '#core';
import { findRecord, targetOf } from '../applications/records.js';
import { tooLarge, unreadable } from '../http/errors.js';
import { readableCode } from '../secrets.js';
import { fileName, findFile } from './files.js';
import { MAX_FILE_MEGABYTES } from './limits.js';
import { acceptCard } from './upload.js';

const FORM_LIMITS = {
  fileSize: MAX_FILE_MEGABYTES * 2 ** 20,
  files: 1,
  fields: 10,
  fieldSize: 16_384,
};

const toDataUrl = ({ type, bytes }) =>
  `data:${type};base64,${Buffer.from(bytes).toString('base64')}`;

const sendFile = (reply, { type, bytes }, disposition, name) =>
  reply
    .type(type)
    .header('content-disposition', `${disposition}; filename="${fileName(name, type)}"`)
    // The API's own policy would keep a browser from showing a PDF.
    .header('content-security-policy', "frame-ancestors 'self'")
    .send(bytes);

async function readForm(request) {
  const form = { fields: {} };
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') form.bytes = await part.toBuffer();
      else form.fields[part.fieldname] = String(part.value);
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge(`A file may have at most ${MAX_FILE_MEGABYTES} MB.`)
      : unreadable(`Send a multipart form with one file: ${error.message}.`);
  }
  if (!form.bytes) throw invalid({ file: { code: 'required' } });
  return form;
}

/** Travellers reach only published cards; operators also those held for completion. */
async function documentRoutes(app, { services: { db } }) {
  app.get('/applications/:id/cards/:cardId/document', sendDocument);
  app.get('/applications/:id/cards/:cardId/document/pages/:page(^[1-9]\\d?$)', sendDocument);

  async function sendDocument(request, reply) {
    const { cardId, page } = request.params;
    const { application } = await findRecord(db, targetOf(request));
    const card = application.cards.find(({ id }) => id === cardId);
    if (!card || !(card.issuedAt || request.operator)) throw notFound('card');
    return sendFile(
      reply,
      await findFile(db, cardId, page && Number(page)),
      'inline',
      card.cardNumber,
    );
  }
}

export async function cardRoutes(app, { services }) {
  app.register(documentRoutes, { services });

  app.get('/applications/:id/cards', async (request) => {
    const { application } = await findRecord(services.db, targetOf(request));
    return { items: travellerView(application, services).cards };
  });
}

export async function operatorCardRoutes(app, { services }) {
  await app.register(multipart, { limits: FORM_LIMITS });
  app.register(documentRoutes, { services });

  app.post('/applications/:id/cards', async (request) =>
    acceptCard(services, targetOf(request), await readForm(request)),
  );

  app.post('/card-previews', async (request) => {
    const { bytes } = await readForm(request);
    const { codes, pages } = await services.documents.read(bytes, { preview: true });
    return {
      codes: codes.map((code) => ({ ...code, image: toDataUrl(code.image) })),
      pages: pages.map(toDataUrl),
    };
  });

  app.get('/sample-card', async (request, reply) => {
    if (!services.gateway.isTest) throw notFound('sample card');
    const { sampleCard } = await import('./sample.js');
    const number = readableCode(8);
    const file = { type: 'application/pdf', bytes: await sampleCard(number) };
    return sendFile(reply, file, 'attachment', `SAMPLE-${number}`);
  });
}
