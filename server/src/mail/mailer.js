import { mkdir, open, rename } from 'node:fs/promises';
import { join } from 'node:path';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

async function writeToOutbox(folder, name, message) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const partial = join(folder, `.${name}.partial`);
  const file = await open(partial, 'w', 0o600);
  try {
    await file.writeFile(message);
    await file.sync();
  } finally {
    await file.close();
  }
  await rename(partial, join(folder, `${name}.eml`));
}

/** Sends through SMTP_URL, or without one writes .eml files to DATA_DIR/outbox. */
export function createMailer({ SMTP_URL, DATA_DIR, MAIL_FROM, SUPPORT_EMAIL }, clock) {
  const address = MAIL_FROM ?? SUPPORT_EMAIL ?? 'arrival-card@example.com';
  const options = SMTP_URL
    ? { url: SMTP_URL, ...TIMEOUTS }
    : { streamTransport: true, buffer: true };
  let transport;

  return {
    /** A repeat after a crash has the same `id`, so mail programs show it once. */
    async send(id, email) {
      transport ??= (await import('nodemailer')).default.createTransport(options);
      const { message } = await transport.sendMail({
        ...email,
        from: { name: 'Arrival Card', address },
        replyTo: SUPPORT_EMAIL,
        messageId: `<${id}@${address.split('@')[1]}>`,
        date: new Date(clock()),
      });
      if (!SMTP_URL) await writeToOutbox(join(DATA_DIR, 'outbox'), id, message);
    },
  };
}
