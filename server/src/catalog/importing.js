const BATCH_ROWS = 1000;

export const catalogRevision = async (db) =>
  (await db.selectFrom('catalog_state').select('revision').executeTakeFirstOrThrow()).revision;

export function* batchesOf(items) {
  for (let at = 0; at < items.length; at += BATCH_ROWS) yield items.slice(at, at + BATCH_ROWS);
}

/**
 * Writes all of `items` or none. Raising the revision makes imports take turns, and tells every
 * running server that its summaries are out of date.
 */
export function saveImport(db, items, onProgress, saveBatch) {
  return db.transaction().execute(async (trx) => {
    const { revision } = await trx
      .updateTable('catalog_state')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    let done = 0;
    for (const batch of batchesOf(items)) {
      await saveBatch(trx, batch, revision);
      done += batch.length;
      onProgress?.({ done, total: items.length });
    }
  });
}
