import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { field, PROVINCES } from '#core';
import { bundledPlaces } from '../src/catalog/areas.js';
import { openCatalog } from './catalogSetup.js';

const PLACES = 'name,address,province,district,postcode,thai name\n';

const FIRST_RESULTS = {
  'Koh Samui': 'Ko Samui, Surat Thani',
  สมุย: 'Ko Samui, Surat Thani',
  aonang: 'Ao Nang, Krabi',
  'Patong Beach': 'Patong, Phuket',
  ตำบลป่าตอง: 'Pa Tong, Phuket',
  เขตบางรัก: 'Bang Rak, Bangkok',
  kaosan: 'Khao San Road, Bangkok',
  'sukumvit soi 11': 'Sukhumvit (odd sois), Bangkok',
  'Surin Beach': 'Surin Beach, Phuket',
  'koh samed': 'Koh Samet, Rayong',
  mandarin: 'Mandarin Oriental Bangkok, Bangkok',
  Sathorn: 'Sathon, Bangkok',
  Bankok: 'Bangkok, Bangkok',
  'Chaing Mai': 'Chiang Mai, Chiang Mai',
  kanchan: 'Kanchanaburi, Kanchanaburi',
  'koh chang': 'Ko Chang, Trat',
  'hiltn pattaya': 'Hilton Pattaya, Chon Buri',
  'mandarin oriental hot': 'Mandarin Oriental Bangkok, Bangkok',
  'Sunny House, 12 Moo 3, Bophut, Koh Samui 84320': 'Bo Phut, Surat Thani',
};

test('places are found as tourists type them', async (t) => {
  const { list } = await openCatalog(t);
  for (const [q, expected] of Object.entries(FIRST_RESULTS)) {
    const [first] = await list('/places', { q });
    assert.equal(`${first?.name}, ${first?.province}`, expected, q);
  }
  for (const { name, thai } of PROVINCES) {
    for (const q of [name, thai]) assert.equal((await list('/places', { q }))[0].name, name);
  }
  assert.equal((await list('/places', { q: 'ban' })).length, 20);
  assert.deepEqual(await list('/places', { q: ' ' }), []);
});

test('a result holds what is known, and a postcode only where it is certain', async (t) => {
  const { list } = await openCatalog(t);
  const [{ id, ...area }] = await list('/places', { q: 'สีลม' });
  assert.deepEqual(area, {
    kind: 'subDistrict',
    name: 'Si Lom',
    address: null,
    province: 'Bangkok',
    district: 'Bang Rak',
    subDistrict: 'Si Lom',
    postcode: '10500',
    lat: null,
    lng: null,
  });
  const postcodeOfRawai = async (q) =>
    (await list('/places', { q })).find(({ name }) => name === 'Rawai').postcode;
  assert.equal(await postcodeOfRawai('Rawai'), null);
  assert.equal(await postcodeOfRawai('๘๓๑๓๐'), '83130');
  const [hotel] = await list('/places', { q: 'Rayavadee' });
  assert.deepEqual([hotel.kind, hotel.address, hotel.lat], ['hotel', null, 8.01]);
});

test('every bundled place is in English and lies in an official area', async () => {
  const places = await bundledPlaces();
  const pathOf = ({ province, district, subDistrict }) => [province, district, subDistrict].join();
  const official = new Set(
    places.filter(({ rank, kind }) => rank === kind && kind !== 'hotel').map(pathOf),
  );
  const english = field.english(100);
  for (const place of places) {
    assert.ok(official.has(pathOf(place)), place.name);
    assert.equal(english.parse(place.name), place.name);
    assert.doesNotMatch(place.name, /Khnong|Enue|Tnat|Satn/);
  }
  assert.equal(places.filter(({ rank }) => rank === 'district').length, 928);
  assert.ok(places.filter(({ kind, address }) => kind === 'hotel' && !address).length >= 200);
});

test('imported places are found by word, area, typo and Thai name', async (t) => {
  const { list, importPlaces } = await openCatalog(t);
  await importPlaces(`${PLACES}Café Quillford Lodge,9 Teak Lane,Samui,Ko Samui,84320,ควิลฟอร์ด`);
  for (const q of ['quillf', 'lodge quillford samui', 'cafequillford', 'Quilfort', 'ควิล']) {
    const [{ name, address, province, postcode }] = await list('/places', { q });
    assert.deepEqual(
      [name, address, province, postcode],
      ['Cafe Quillford Lodge', '9 Teak Lane', 'Surat Thani', '84320'],
      q,
    );
  }
});

test('an import corrects earlier ones and bundled hotels, and keeps branches apart', async (t) => {
  const { list, importPlaces } = await openCatalog(t);
  const addresses = async (q) =>
    (await list('/places', { q })).map(({ address }) => address).sort();
  await importPlaces(`${PLACES}Quillford,1 Wrong Road,Krabi\nRayavadee,2 Cliff Walk,Krabi`);
  await importPlaces(`${PLACES}Quillford,1 North Road,Krabi\nQuillford,2 South Road,Krabi`);
  assert.deepEqual(await addresses('quillford'), ['1 North Road', '2 South Road']);
  assert.deepEqual(await addresses('rayavadee'), ['2 Cliff Walk']);
});

test('bad queries name their cause, and random ones never fail', async (t) => {
  const { get } = await openCatalog(t);
  const causes = async (url, query) =>
    Object.entries((await get(url, query)).json().fields).map(
      ([name, { code }]) => `${name} ${code}`,
    );
  assert.deepEqual(await causes('/flights'), ['date required', 'airline required']);
  assert.deepEqual(await causes('/flights', { date: '2027-02-30', origin: 'LHR' }), [
    'date date_invalid',
  ]);
  assert.deepEqual(await causes('/places', { q: 'a'.repeat(216) }), ['q too_long']);

  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('2027-03-10', 'TG', 'LHR', '%', '\0', 'constructor', 'จ.', 'the hotel'),
  );
  const value = fc.oneof({ arbitrary: text, weight: 5 }, fc.array(text, { minLength: 2 }));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('/flights', '/airlines', '/airports', '/places'),
      fc.dictionary(fc.constantFrom('q', 'date', 'airline', 'origin'), value),
      async (url, query) => assert.match(`${(await get(url, query)).statusCode}`, /200|422/),
    ),
    { seed: 1, numRuns: 600 },
  );
});
