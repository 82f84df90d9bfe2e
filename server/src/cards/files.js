import { notFound } from '#core';

// Page 0 is the file as it was uploaded.
const ORIGINAL = 0;
const EXTENSIONS = { 'application/pdf': 'pdf', 'image/png': 'png', 'image/jpeg': 'jpg' };

export const fileName = (name, type) => `${name.replaceAll(' ', '-')}.${EXTENSIONS[type]}`;

/** `files` are `{ type, bytes }`: the original, then its pages. */
export async function storeFiles(trx, cardId, files) {
  const rows = files.map(({ type, bytes }, page) => ({
    cardId,
    page,
    type,
    bytes: Buffer.from(bytes),
  }));
  await trx.insertInto('card_files').values(rows).execute();
}

export async function findFile(db, cardId, page = ORIGINAL) {
  const file = await db
    .selectFrom('card_files')
    .select(['type', 'bytes'])
    .where('cardId', '=', cardId)
    .where('page', '=', page)
    .executeTakeFirst();
  if (!file) throw notFound('page');
  return file;
}
