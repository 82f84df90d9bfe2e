// Each device has a numbered feed of events. A write takes its numbers by updating the feed's row,
// which stays locked until it commits, so they become visible in order and a cursor skips none.
import { sql } from 'kysely';
import { bulkInsert, prepared } from '../db/queries.js';

const MAX_EVENTS = 200;

const lengthen = bulkInsert('feeds', ['device', 'length'], (insert) =>
  insert
    .onConflict((conflict) =>
      conflict.column('device').doUpdateSet({ length: sql`feeds.length + excluded.length` }),
    )
    .returning(['device', 'length']),
);

const insertEvents = bulkInsert('events', ['device', 'position', 'body']);

const eventsFrom = prepared((db, given) =>
  db
    .selectFrom('events')
    .select(['position', 'body'])
    .where('device', '=', given.device)
    .where('position', '>=', given.position)
    .orderBy('position')
    .limit(sql.lit(MAX_EVENTS + 2)),
);

/** `entries` are `{ device, event }`. */
export async function publish(trx, entries) {
  const byDevice = new Map();
  for (const { device, event } of entries) {
    if (!byDevice.has(device)) byDevice.set(device, []);
    byDevice.get(device).push(event);
  }
  // In one order everywhere, so that two servers never wait for each other.
  const additions = [...byDevice]
    .map(([device, events]) => ({ device, length: events.length }))
    .sort((a, b) => a.device - b.device);
  const rows = (await lengthen(trx, additions)).flatMap(({ device, length }) =>
    byDevice.get(device).map((event, index, events) => ({
      device,
      position: length - events.length + index + 1,
      body: JSON.stringify(event),
    })),
  );
  await insertEvents(trx, rows);
}

export async function readFeed(db, device, position) {
  const rows = await eventsFrom(db, { device, position });
  // A cursor past the end dates from before a restore. Events have ids, so repeats do no harm.
  if (position > 0 && rows.length === 0) return readFeed(db, device, 0);
  const fresh = position > 0 ? rows.slice(1) : rows;
  const page = fresh.slice(0, MAX_EVENTS);
  return {
    items: page.map(({ body }) => JSON.parse(body)),
    cursor: String(page.at(-1)?.position ?? position),
    ...(fresh.length > MAX_EVENTS && { more: true }),
  };
}
