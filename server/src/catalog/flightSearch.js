import { bundledServices, groupBy, uniqueBy } from './bundled.js';

const MAX_FLIGHTS = 500;

const weekdayOf = (date) => String(new Date(date).getUTCDay() || 7);
const byTimeThenNumber = (a, b) =>
  (a.time || '99').localeCompare(b.time || '99') ||
  a.carrier.localeCompare(b.carrier) ||
  parseInt(a.number.slice(2), 10) - parseInt(b.number.slice(2), 10);

function newest(rows) {
  const latest = Math.max(...rows.map(({ revision }) => revision ?? 0));
  return rows.filter(({ revision }) => (revision ?? 0) === latest);
}

/** One flight number's legs. A timetable outranks a route, and a later import an earlier one. */
function legsOn(date, rows) {
  const timed = rows.filter(({ time }) => time);
  if (timed.length === 0) return newest(rows);
  const current = newest(timed);
  const dated = current.filter((row) => row.date);
  return dated.length ? dated : current.filter(({ days }) => days.includes(weekdayOf(date)));
}

/** Flights that land in Thailand on `date`, of an airline, from an origin, or both. */
export async function searchFlights(db, { date, airline, origin }) {
  const isWanted = (row) =>
    (!airline || row.carrier === airline) && (!origin || row.origin === origin);
  const imported = await db
    .selectFrom('catalog_flights')
    .select(['carrier', 'number', 'origin', 'destination', 'days', 'time', 'date', 'revision'])
    .where(origin ? 'origin' : 'carrier', '=', origin ?? airline)
    .where('date', 'in', ['', date])
    .where('until', '>=', date)
    .where('since', '<=', date)
    .execute();
  const rows = [...imported, ...bundledServices()].filter(isWanted);
  const flights = [...groupBy(rows, (row) => `${row.number} ${row.origin}`).values()];
  const legs = flights.flatMap((ofFlight) => legsOn(date, ofFlight));
  return uniqueBy(legs, (leg) => [leg.number, leg.origin, leg.destination, leg.time].join())
    .sort(byTimeThenNumber)
    .slice(0, MAX_FLIGHTS)
    .map((leg) => ({
      carrierCode: leg.carrier,
      flightNumber: leg.number,
      origin: leg.origin,
      destination: leg.destination,
      scheduledArrival: leg.time ? `${date}T${leg.time}:00+07:00` : null,
      verified: leg.time ? 'verified' : 'unverified',
    }));
}
