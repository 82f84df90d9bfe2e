import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { importPlaces as importPlacesFile } from '../src/catalog/index.js';
import { readDate, readDays, readTime } from '../src/catalog/timetableCells.js';
import { openCatalog } from './catalogSetup.js';

const stored = (db, table) => db.selectFrom(table).selectAll().orderBy('name').execute();

test('a file gives the same places however a spreadsheet saves it', async (t) => {
  const { db, importPlaces } = await openCatalog(t);
  const header = ['name', 'address', 'province', 'postal code', 'lat', 'lng'];
  const rows = (point) => [
    [
      'Quillford Lodge',
      '12/3 Moo 4, Beach Road; Gate "B"',
      'Phuket',
      '83150',
      `7${point}89`,
      `98${point}3`,
    ],
    ['Teak Rest', '', 'Chonburi', '', '', ''],
  ];
  await importPlaces(Papa.unparse([header, ...rows('.')]));
  const expected = await stored(db, 'catalog_places');
  assert.deepEqual(
    expected.map(({ province, lat }) => [province, lat]),
    [
      ['Phuket', 7.89],
      ['Chon Buri', null],
    ],
  );

  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    mark: fc.constantFrom('', '\ufeff'),
    above: fc.subarray([['Hotels, by name'], ['']]),
    blanks: fc.subarray([[''], ['', '', '', '', '', '']]),
    shout: fc.boolean(),
    point: fc.constantFrom('.', ','),
  });
  await fc.assert(
    fc.asyncProperty(style, async ({ mark, above, blanks, shout, point, ...format }) => {
      const titles = header.map((title) => (shout ? title.toUpperCase().replace(' ', '_') : title));
      const text =
        mark + Papa.unparse([...above, titles, ...blanks, ...rows(point), ...blanks], format);
      assert.deepEqual(await importPlaces(text), { rows: 2, skipped: 0 });
      assert.deepEqual(await stored(db, 'catalog_places'), expected);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a bad file names its row, value and fix, and imports nothing', async (t) => {
  const { db, importFlights, importPlaces } = await openCatalog(t);
  const places = (row) => importPlaces(`Hotels\nname,province,lat,lng\nGood,Krabi\n\n${row}`);
  const flights = (row) =>
    importFlights(`flight,from,to,time,days,valid from\nTG1,LHR,BKK\n${row}`);
  const cases = [
    [() => places('Inn,Atlantis'), /Row 5: province is "Atlantis"\. Use one of/],
    [() => places('บ้านสวน,Krabi'), /Row 5: name is "บ้านสวน".*English/],
    [() => places('Inn,Krabi,98.8,8.0'), /Row 5: lat is "98.8".*5 to 21/],
    [() => places('Inn,Krabi,8,98,8'), /Row 5: "8" is past the last column/],
    [() => places('"Inn,Krabi\nNext,Krabi'), /Row 5: a quotation mark/],
    [() => flights('TG2,London,BKK'), /Row 3: origin is "London".*IATA/],
    [() => flights('911,LHR,BKK'), /Row 3: flightNumber is "911".*TG911/],
    [
      () => flights('TG2,LHR,BKK,06:05,Daily,03/04/2027'),
      /Row 3: validFrom is "03\/04\/2027".*YYYY-MM-DD/,
    ],
    [() => flights('TG2,LHR,BKK,06:05'), /Row 3: days is empty/],
    [() => flights('TG2,LHR,BKK,,Daily'), /Row 3: arrivalTime is empty/],
    [() => importPlaces('name,city\nInn,Krabi'), /no column named province/],
    [() => importPlaces('name,province'), /no rows/],
    [() => importPlaces(Buffer.from('name,province\nCafé,Krabi', 'latin1')), /CSV UTF-8/],
    [() => importPlacesFile(db, 'no-such-file.csv'), /no file at no-such-file/],
  ];
  for (const [run, message] of cases) await assert.rejects(run, message);
  for (const table of ['catalog_places', 'catalog_flights']) {
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
  }
});

test('a long import reports progress, can be run twice, and is undone if it stops', async (t) => {
  const { db, importPlaces, importFlights, list } = await openCatalog(t);
  const numbers = Array.from({ length: 1200 }, (_, at) => at + 1);
  const file = ['name,province,address', ...numbers.map((n) => `Lodge ${n},Nan,${n} Hill`)].join(
    '\n',
  );
  const stop = ({ done }) => assert.ok(done < 1000, 'stopped');
  await assert.rejects(importPlaces(file, { onProgress: stop }), /stopped/);
  assert.deepEqual(await stored(db, 'catalog_places'), []);

  const reports = [];
  await importPlaces(file, { onProgress: (report) => reports.push(report) });
  await importPlaces(file);
  assert.ok(reports.length > 2);
  assert.deepEqual(reports.at(-1), { done: 1200, total: 1200 });
  const places = await stored(db, 'catalog_places');
  assert.equal(
    places.filter(({ name, address }) => address === `${name.slice(6)} Hill`).length,
    1200,
  );
  assert.equal((await list('/places', { q: 'lodge 777' }))[0].address, '777 Hill');

  const routes = ['flight,from,to', ...numbers.map((n) => `Q9${n},SCL,BKK`)].join('\n');
  await importFlights(routes);
  assert.deepEqual(await importFlights(routes), { rows: 1200, skipped: 0 });
  assert.equal((await db.selectFrom('catalog_flights').select('number').execute()).length, 1200);
});

test('dates, times and weekdays are read where they are clear, and never guessed', () => {
  const check = (read, expected, texts) =>
    texts.forEach((text) => assert.equal(read(text), expected, text));
  check(readDate, '2027-03-25', [
    '2027-03-25',
    '2027/3/25',
    '20270325',
    '25.03.2027',
    '3/25/2027',
    '25 Mar 2027',
    'March 25, 2027',
    '2027-03-25 00:00:00',
  ]);
  check(readDate, undefined, ['03/04/2027', '25/03/27', '2570-03-25', '46447', '2027-02-30']);
  check(readTime, '06:05', ['06:05', '6:05', '0605', '605', '06.05', '6:05:00 AM']);
  check(readTime, '00:30', ['12:30 am', '00:30']);
  check(readTime, undefined, ['24:00', '6.5', '06:05+1', '13:00 PM']);
  check(readDays, '135', [
    '135',
    '1.3.5..',
    '1-3-5--',
    '1, 3, 5',
    'Mon/Wed/Fri',
    'monday, wednesday, friday',
  ]);
  check(readDays, '1567', ['Fri-Mon', 'Fri to Mon', '1,5-7']);
  check(readDays, undefined, ['1111100', '0', '8', 'S', 'weekly']);
});
