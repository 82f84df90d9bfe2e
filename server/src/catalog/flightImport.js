import { cleanFlightNumber, field, isFlightNumber, isThaiAirport } from '#core';
import { uniqueBy } from './bundled.js';
import { isEmpty, readCell, readOptionalCell } from './cells.js';
import { CellError, readCsv } from './csv.js';
import { saveImport } from './importing.js';
import { FLIGHT_KEY } from './migration.js';
import { EVERY_DAY, readDate, readDays, readTime } from './timetableCells.js';

const COLUMNS = {
  flightNumber: ['flight', 'flight no', 'flight num', 'number'],
  carrierCode: ['carrier', 'airline code', 'airline iata', 'airline'],
  airlineName: ['carrier name', 'airline'],
  origin: ['from', 'origin airport', 'departure airport'],
  destination: ['to', 'destination airport', 'arrival airport'],
  arrivalTime: ['scheduled arrival', 'arrival', 'arrives', 'time', 'sta'],
  date: ['arrival date'],
  days: ['weekdays', 'days of week', 'days of operation', 'operating days', 'frequency'],
  validFrom: ['start date', 'from date', 'date from', 'effective from', 'first date', 'start'],
  validTo: [
    'valid until',
    'end date',
    'to date',
    'date to',
    'effective to',
    'last date',
    'end',
    'until',
  ],
};
const ALWAYS = { since: '0000-01-01', until: '9999-12-31', days: EVERY_DAY };
const DATE_FIX = 'Write it as YYYY-MM-DD, such as 2027-03-10, so that day and month are clear.';
const DAYS_FIX = 'Write the weekdays as Daily, Mon Wed Fri, or 135 (1 is Monday).';
const TIME_FIX = 'Write the arrival time in Thailand as HH:MM, such as 14:05.';
const AIRPORT_FIX = 'Use the three-letter IATA code, such as BKK.';
const airlineName = field.english(100);

function readNumber(cells) {
  const withCarrier = (text) => {
    const number = cleanFlightNumber(
      /^\d+$/.test(text) ? `${cells.carrierCode ?? ''}${text}` : text,
    );
    return isFlightNumber(number) && !/^\d\d/.test(number) ? number : undefined;
  };
  const fix = 'Write the two-character airline code and up to four digits, such as TG911.';
  return readCell(cells, 'flightNumber', withCarrier, fix);
}

/** The time, with its date where the cell holds both. A moment in another zone becomes Thai time. */
function readArrival(text) {
  const hasZone = /(Z|[+-]\d\d:\d\d)$/.test(text);
  const local = hasZone ? field.moment.safeParse(text).data?.slice(0, 16) : text;
  const [, day, clock = local] = local?.match(/^(.{8,}?)[T ](\d\d?:\d\d.*)$/) ?? [];
  const arrival = { date: day && readDate(day), time: clock && readTime(clock) };
  return arrival.time && (arrival.date || !day) ? arrival : undefined;
}

function readSchedule(cells) {
  const arrival = readOptionalCell(cells, 'arrivalTime', readArrival, TIME_FIX);
  const [date, since, until] = ['date', 'validFrom', 'validTo'].map((column) =>
    readOptionalCell(cells, column, readDate, DATE_FIX),
  );
  const days = readOptionalCell(cells, 'days', readDays, DAYS_FIX);
  const onlyDate = arrival?.date ?? date;
  if (!arrival) {
    if (date || since || until || days) throw new CellError('arrivalTime', TIME_FIX);
    return { ...ALWAYS, date: '', time: '' };
  }
  const { time } = arrival;
  if (onlyDate) return { since: onlyDate, until: onlyDate, days: EVERY_DAY, date: onlyDate, time };
  if (!days) throw new CellError('days', `A time needs a date or weekdays. ${DAYS_FIX}`);
  if (since && until && until < since) {
    throw new CellError('validTo', `Make it ${since}, the first date, or later.`);
  }
  return { since: since ?? ALWAYS.since, until: until ?? ALWAYS.until, days, date: '', time };
}

function readFlight(cells) {
  if (isEmpty(cells.flightNumber) || isEmpty(cells.origin)) return null;
  const number = readNumber(cells);
  const origin = readCell(cells, 'origin', field.airport, AIRPORT_FIX);
  const destination = readCell(cells, 'destination', field.airport, AIRPORT_FIX);
  if (!isThaiAirport(destination)) return null;
  const { since, until, days, date, time } = readSchedule(cells);
  const carrier = number.slice(0, 2);
  const name = readOptionalCell(
    cells,
    'airlineName',
    airlineName,
    'Use up to 100 English letters.',
  );
  return {
    flight: { number, carrier, origin, destination, since, until, days, date, time },
    // A column titled "airline" may hold a code rather than a name.
    airline: name?.length > 3 && { code: carrier, name },
  };
}

function saveSteps(trx, revision, records) {
  const airlines = records.map(({ airline }) => airline).filter(Boolean);
  const upsert = (table, key, column) => (batch) =>
    trx
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(key).doUpdateSet((eb) => ({ [column]: eb.ref(`excluded.${column}`) })),
      );
  return [
    {
      items: records.map(({ flight }) => Object.assign(flight, { revision })),
      toQuery: upsert('catalog_flights', FLIGHT_KEY, 'revision'),
    },
    {
      items: uniqueBy(airlines, ({ code }) => code),
      toQuery: upsert('catalog_airlines', ['code'], 'name'),
    },
  ];
}

/** Skipped are rows with no flight number or origin, flights to other countries, and repeats. */
export async function importFlights(db, file, { onProgress } = {}) {
  const { records, skipped } = await readCsv(file, {
    columns: COLUMNS,
    required: ['flightNumber', 'origin', 'destination'],
    readRow: readFlight,
  });
  const distinct = uniqueBy(records, ({ flight }) => FLIGHT_KEY.map((key) => flight[key]).join());
  const rows = distinct.length;
  await saveImport(db, { rows, onProgress }, (trx, revision) => saveSteps(trx, revision, distinct));
  return { rows, skipped: skipped + records.length - rows };
}
