const BATCH_ROWS = 500;

export const catalogRevision = async (db) =>
  (await db.selectFrom('catalog_state').select('revision').executeTakeFirstOrThrow()).revision;

/**
 * Writes every step or none. A step is `{ items, toQuery }`, and `toQuery(batch)` builds a query
 * whose only parameters are the values of those items. It is compiled once for each batch size,
 * because SQLite's other writers wait for as long as this takes.
 *
 * Raising the revision makes imports take turns, and tells every running server to look again.
 */
export function saveImport(db, { rows, onProgress }, stepsOf) {
  return db.transaction().execute(async (trx) => {
    const { revision } = await trx
      .updateTable('catalog_state')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    const steps = stepsOf(trx, revision);
    const total = steps.reduce((sum, { items }) => sum + items.length, 0);
    let written = 0;
    for (const { items, toQuery } of steps) {
      let query;
      for (let at = 0; at < items.length; at += BATCH_ROWS) {
        const batch = items.slice(at, at + BATCH_ROWS);
        if (!query || batch.length < BATCH_ROWS) query = toQuery(batch).compile();
        await trx.executeQuery({ ...query, parameters: batch.flatMap(Object.values) });
        written += batch.length;
        onProgress?.({ done: Math.floor((rows * written) / total), total: rows });
      }
    }
  });
}
