import { field, missingDetails, notActive, RuleError, toIso } from '#core';
import { recordAction } from '../applications/operatorActions.js';
import { findRecord } from '../applications/records.js';
import { feedEntry, save, withApplication } from '../applications/store.js';
import { publish } from '../devices/feed.js';
import { idConflict } from '../http/errors.js';
import { read } from '../http/input.js';
import { enqueue } from '../jobs/queue.js';
import { replyEmail } from '../mail/triggers.js';

export const MAX_MESSAGES = 1000;

const MESSAGE = { id: field.id, body: field.message };

export const messageView = (
  { id, sender, body, at, operatorEmail },
  applicationId,
  forOperator,
) => ({
  id,
  applicationId,
  from: sender,
  body,
  at: toIso(at),
  ...(forOperator && { operatorEmail }),
});

const messagesOf = (db, { serial }) =>
  db.selectFrom('messages').selectAll().where('application', '=', serial);

export async function listMessages(db, target) {
  const rows = await messagesOf(db, await findRecord(db, target))
    .orderBy('position')
    .execute();
  return { items: rows.map((row) => messageView(row, target.id, target.operator)) };
}

async function announceReply(trx, record, { id, body }, context) {
  const event = { id, kind: 'message', at: toIso(context.now), note: body };
  await recordAction(trx, record, 'reply', context);
  await enqueue(trx, [replyEmail(record.application, body)], context.now);
  await publish(trx, [feedEntry(record, event)]);
}

async function addMessage(trx, record, message, context) {
  const { now, operator } = context;
  if (!record.paid) throw notActive(record.application);
  if (record.messageCount >= MAX_MESSAGES) {
    throw new RuleError('too_many_messages', `A thread takes at most ${MAX_MESSAGES} messages.`, {
      params: { max: MAX_MESSAGES },
    });
  }
  const thread = {
    messageCount: record.messageCount + 1,
    lastMessageAt: now,
    waitingSince: operator ? null : (record.waitingSince ?? now),
    asked: Number(Boolean(operator) && missingDetails(record.application).length > 0),
  };
  const row = {
    ...message,
    application: record.serial,
    position: thread.messageCount,
    operatorEmail: operator?.email ?? null,
    at: now,
  };
  await trx.insertInto('messages').values(row).execute();
  await save(trx, record, thread, context);
  if (operator) await announceReply(trx, record, message, context);
  return row;
}

export const postMessage = (services, target, input) =>
  withApplication(services, target, async (trx, record, context) => {
    const { id, body } = read(MESSAGE, input);
    // Half an emoji would come back from the database as another character, and spoil a retry.
    const message = {
      id,
      body: body.toWellFormed(),
      sender: target.operator ? 'operator' : 'user',
    };
    const earlier = await messagesOf(trx, record).where('id', '=', id).executeTakeFirst();
    if (earlier && (earlier.body !== message.body || earlier.sender !== message.sender)) {
      throw idConflict('message');
    }
    const row = earlier ?? (await addMessage(trx, record, message, context));
    return messageView(row, record.id, target.operator);
  });
