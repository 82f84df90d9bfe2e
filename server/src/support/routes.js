import { field, fullName, toIso } from '#core';
import { findRecord, targetOf } from '../applications/records.js';
import { limitedByKey, pageByKey } from '../db/pages.js';
import { deviceLanguage } from '../devices/language.js';
import { PAGE, read } from '../http/input.js';
import { readyReplies } from '../translations.js';
import { listMessages, messageView, postMessage } from './messages.js';

const REPLIES = { applicationId: field.optional(field.id) };

function threadView({ document, waitingSince, ...lastMessage }) {
  const { id, reference, travellers, arrivalDate, status } = JSON.parse(document);
  return {
    applicationId: id,
    reference,
    names: travellers.map(fullName),
    arrivalDate,
    status,
    unanswered: waitingSince !== null,
    waitingSince: waitingSince && toIso(waitingSince),
    lastMessage: messageView(lastMessage, id, true),
  };
}

/** The thread, which both sides reach at the same path under their own sign-in. */
export async function supportRoutes(app, { services }) {
  app.get('/applications/:id/messages', (request) => listMessages(services.db, targetOf(request)));

  app.post('/applications/:id/messages', (request) =>
    postMessage(services, targetOf(request), request.body),
  );
}

export async function operatorSupportRoutes(app, { services }) {
  const { db } = services;
  app.register(supportRoutes, { services });

  app.get('/inbox', ({ query }) => {
    const { after } = read(PAGE, query);
    // The page is chosen before the join, or PostgreSQL would join every thread and then sort.
    const page = db
      .selectFrom('applications')
      .select(['serial', 'messageCount', 'document', 'waitingSince', 'inboxKey']);
    const threads = db
      .selectFrom(limitedByKey(page, 'inboxKey', after).as('page'))
      .innerJoin('messages', (last) =>
        last.onRef('application', '=', 'serial').onRef('position', '=', 'messageCount'),
      )
      .selectAll();
    return pageByKey(threads, 'inboxKey', after, threadView);
  });

  app.get('/replies', async ({ query, operator }) => {
    const { applicationId: id } = read(REPLIES, query);
    const record = id && (await findRecord(db, { id, operator }));
    return { items: readyReplies(record ? await deviceLanguage(db, record.device) : 'en') };
  });
}
