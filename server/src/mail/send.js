import { fullName } from '#core';
import { findRecord } from '../applications/records.js';
import { findFile, fileName } from '../cards/files.js';
import { deviceLanguage } from '../devices/language.js';
import { composeEmail } from './compose.js';

/** The job that sends one email, about the application as it stands now. */
export async function sendEmail(
  { db, settings, mailer },
  { subject: id, applicationId, ...content },
) {
  const { application, device } = await findRecord(db, { id: applicationId });
  const language = await deviceLanguage(db, device);
  const { subject, text, holders } = composeEmail(application, content, {
    language,
    supportEmail: settings.SUPPORT_EMAIL,
  });
  const attachments = [];
  for (const holder of holders) {
    const { type, bytes } = await findFile(db, holder.card.id);
    const filename = fileName(`${fullName(holder)} ${holder.card.cardNumber}`, type);
    attachments.push({ filename, contentType: type, content: bytes });
  }
  const to = { name: '', address: application.email };
  await mailer.send(id, {
    to,
    subject,
    text,
    attachments,
    headers: { 'Content-Language': language },
  });
}
