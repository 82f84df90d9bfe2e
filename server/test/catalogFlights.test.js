import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFlightNumber, isThaiAirport } from '#core';
import { bundledAirlines, bundledServices } from '../src/catalog/bundled.js';
import { openCatalog } from './catalogSetup.js';

const TIMETABLE = 'flight,origin,destination,time,days,valid from,valid to\n';
const [WEDNESDAY, THURSDAY] = ['2027-03-10', '2027-03-11'];

const arrivalsOf = async ({ list }, number, date) =>
  (await list('/flights', { date, airline: number.slice(0, 2) }))
    .filter(({ flightNumber }) => flightNumber === number)
    .map(({ scheduledArrival, verified }) => `${scheduledArrival} ${verified}`);

test('at least 114 airlines are bundled, with services from known airports', async (t) => {
  const { list } = await openCatalog(t);
  const codes = (await list('/airlines')).map(({ code }) => code);
  assert.ok(codes.length >= 114);
  assert.equal(codes.length, bundledAirlines().length);
  for (const { number, destination } of bundledServices()) {
    assert.ok(isFlightNumber(number) && isThaiAirport(destination), number);
  }
  for (const origin of new Set(bundledServices().map((service) => service.origin))) {
    assert.equal((await list('/airports', { q: origin }))[0].code, origin);
  }
});

test('bundled flights are unverified and have no time', async (t) => {
  const { list } = await openCatalog(t);
  const items = await list('/flights', { date: WEDNESDAY, airline: 'tg', origin: ' lhr' });
  const route = { carrierCode: 'TG', origin: 'LHR', destination: 'BKK' };
  const untimed = { ...route, scheduledArrival: null, verified: 'unverified' };
  assert.deepEqual(
    items,
    ['TG911', 'TG917'].map((flightNumber) => ({ ...untimed, flightNumber })),
  );
});

test('a timetable gives times on its days, and none outside its dates', async (t) => {
  const catalog = await openCatalog(t);
  await catalog.importFlights(`${TIMETABLE}TG 0917,LHR,BKK,3:00 PM,Mon Wed,2027-03-01,${THURSDAY}`);
  assert.deepEqual(await arrivalsOf(catalog, 'TG917', WEDNESDAY), [
    '2027-03-10T15:00:00+07:00 verified',
  ]);
  assert.deepEqual(await arrivalsOf(catalog, 'TG917', THURSDAY), []);
  assert.deepEqual(await arrivalsOf(catalog, 'TG917', '2027-03-17'), ['null unverified']);
  const [first] = await catalog.list('/flights', { date: WEDNESDAY, origin: 'LHR' });
  assert.equal(first.flightNumber, 'TG917');
});

test('a later timetable wins only for its own dates, and a route removes no time', async (t) => {
  const catalog = await openCatalog(t);
  await catalog.importFlights(`${TIMETABLE}TG911,LHR,BKK,06:05,Daily,2027-03-01,2027-03-31`);
  await catalog.importFlights(`${TIMETABLE}TG911,LHR,BKK,07:10,Daily,${THURSDAY},2027-04-30`);
  await catalog.importFlights('flight,origin,destination\nTG911,LHR,BKK');
  assert.deepEqual(await arrivalsOf(catalog, 'TG911', WEDNESDAY), [
    '2027-03-10T06:05:00+07:00 verified',
  ]);
  assert.deepEqual(await arrivalsOf(catalog, 'TG911', THURSDAY), [
    '2027-03-11T07:10:00+07:00 verified',
  ]);
});

test('a moment in another zone counts for its date in Thailand', async (t) => {
  const catalog = await openCatalog(t);
  await catalog.importFlights(
    'flightNumber,origin,destination,scheduledArrival\nXY1,RUH,BKK,2027-03-10T23:05:00Z',
  );
  assert.deepEqual(await arrivalsOf(catalog, 'XY1', WEDNESDAY), []);
  assert.deepEqual(await arrivalsOf(catalog, 'XY1', THURSDAY), [
    '2027-03-11T06:05:00+07:00 verified',
  ]);
});

test('imported airlines and origins reach a running server', async (t) => {
  const { list, importFlights } = await openCatalog(t);
  const firstAirport = async () => (await list('/airports', { q: 'san' }))[1].code;
  assert.deepEqual(await list('/airlines', { q: 'quill' }), []);
  assert.notEqual(await firstAirport(), 'SCL');
  const result = await importFlights(
    `carrier,number,airline name,from,to
    Q9,12,Quill Air,SCL,BKK
    Q9,12,Quill Air,SCL,BKK
    Q9,13,Quill Air,BKK,SCL
    Q9,,Quill Air,SCL,HKT`,
  );
  assert.deepEqual(result, { rows: 1, skipped: 3 });
  assert.deepEqual(await list('/airlines', { q: 'quill' }), [{ code: 'Q9', name: 'Quill Air' }]);
  assert.equal(await firstAirport(), 'SCL');
});

test('airlines and airports are found by the names that travellers use', async (t) => {
  const { list } = await openCatalog(t);
  const codes = async (url, q) => (await list(url, { q })).map(({ code }) => code);
  assert.equal((await codes('/airlines', 'air asia'))[0], 'AK');
  assert.equal((await codes('/airlines', 'tg'))[0], 'TG');
  assert.deepEqual((await codes('/airports', 'london')).slice(0, 2).sort(), ['LGW', 'LHR']);
  assert.deepEqual(await codes('/airports', 'bangkok'), ['BKK', 'DMK']);
  assert.equal((await codes('/airports', 'bali'))[0], 'DPS');
  assert.equal((await codes('/airports', 'Zürich'))[0], 'ZRH');
  const main = await list('/airports');
  assert.equal(main.length, 30);
  assert.deepEqual([main[0].city, main[0].country], ['Singapore', 'SGP']);
});
