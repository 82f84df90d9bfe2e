export const PAGE_SIZE = 100;

/** `rows` were asked for with a limit of one more than a page, which tells whether more follow. */
export function toPage(rows, cursorOf, toItem) {
  const items = rows.slice(0, PAGE_SIZE).map(toItem);
  return rows.length > PAGE_SIZE ? { items, next: cursorOf(rows[PAGE_SIZE - 1]) } : { items };
}

export const limitedByKey = (query, column, after) =>
  query
    .where(column, '>', after ?? '')
    .orderBy(column)
    .limit(PAGE_SIZE + 1);

/** One page of `query`, in the order of a text key. Rows without the key are left out. */
export async function pageByKey(query, column, after, toItem) {
  const rows = await limitedByKey(query, column, after).execute();
  return toPage(rows, (row) => row[column], toItem);
}

/** One page of `query`, newest first by a serial column. */
export async function pageNewestFirst(query, column, after, toItem) {
  const rows = await query
    .where(column, '<', Number.parseInt(after?.slice(0, 15), 10) || Number.MAX_SAFE_INTEGER)
    .orderBy(column, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (row) => String(row.serial), toItem);
}
