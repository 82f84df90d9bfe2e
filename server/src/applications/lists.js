// The console's lists. Each reads one page from an index, however many applications there are.
import {
  addDays,
  arrivesWithinADay,
  fullName,
  entryFlightNumber,
  needsFiling,
  pick,
  sharedView,
  thaiDate,
} from '#core';
import { PAGE_SIZE, pageByKey, pageNewestFirst, toPage } from '../db/pages.js';
import { isWaiting, queueGroup } from './columns.js';
import { allApplications, toRecord } from './records.js';
import { searchKeys, toTerm } from './searchTerms.js';

// Sorts after every character of a key.
const END = '~';

const SUMMARY_FIELDS = [
  ...['id', 'reference', 'status', 'speed', 'arrivalDate', 'scheduledFilingAt', 'email'],
  ...['revision', 'hold', 'correctionPending', 'missing', 'testPayment'],
];

function summaryOf(record, { now }) {
  const { application } = record;
  return {
    ...pick(sharedView(application), SUMMARY_FIELDS),
    names: application.travellers.map(fullName),
    flightNumber: entryFlightNumber(application.flightLegs),
    urgent: arrivesWithinADay(application.arrivalDate, now),
    waiting: isWaiting(record),
    refiling: application.status === 'completed' && needsFiling(application),
    unanswered: record.waitingSince !== null,
  };
}

/** What is urgent changes at midnight, so it is not stored: it splits each group's keys in two. */
function queueRanges(now) {
  const lastUrgent = `${addDays(thaiDate(now), 1)}${END}`;
  return [false, true].flatMap((waiting) =>
    [
      ['', lastUrgent],
      [lastUrgent, END],
    ].flatMap((dates) =>
      [true, false].map((ultra) => dates.map((date) => `${queueGroup(waiting, ultra)}${date}`)),
    ),
  );
}

export async function listQueue(db, { after }, context) {
  const ranges = queueRanges(context.now);
  const first = after ? ranges.findIndex(([from, to]) => after > from && after < to) : 0;
  const rows = [];
  for (const [index, [from, to]] of ranges.entries()) {
    if (index < first || rows.length > PAGE_SIZE) continue;
    const found = await allApplications(db)
      .where('queueKey', '>', (index === first && after) || from)
      .where('queueKey', '<', to)
      .orderBy('queueKey')
      .limit(PAGE_SIZE + 1 - rows.length)
      .execute();
    rows.push(...found);
  }
  return toPage(
    rows,
    (row) => row.queueKey,
    (row) => summaryOf(toRecord(row), context),
  );
}

async function search(db, { view, q, after }, context) {
  const term = toTerm(q);
  if (!term) return { items: [] };
  const scheduled = view === 'scheduled';
  const matches = db
    .selectFrom('search_terms')
    .innerJoin('applications', 'serial', 'application')
    .selectAll('applications')
    .select('key')
    .where('key', '<', `${term}${END}`)
    .$if(scheduled, (query) => query.where('scheduleKey', 'is not', null));
  const page = await pageByKey(matches, 'key', after > term ? after : term, toRecord);
  // An application that matches in several ways is listed at its first match only.
  const items = page.items
    .filter((record) => searchKeys(record).find((key) => key.startsWith(term)) === record.key)
    .sort((a, b) => (scheduled ? a.scheduleKey.localeCompare(b.scheduleKey) : b.serial - a.serial))
    .map((record) => summaryOf(record, context));
  return { ...page, items };
}

export function listApplications(db, query, context) {
  if (query.q) return search(db, query, context);
  const toItem = (row) => summaryOf(toRecord(row), context);
  return query.view === 'scheduled'
    ? pageByKey(allApplications(db), 'scheduleKey', query.after, toItem)
    : pageNewestFirst(allApplications(db).where('paid', '=', 1), 'serial', query.after, toItem);
}
