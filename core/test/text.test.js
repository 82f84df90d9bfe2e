import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../src/index.js';
import { sampleDetails, sampleTraveller } from './samples.js';
import { day, SEEDED, TODAY } from './support.js';

const read = (overrides) => core.readTraveller(sampleTraveller(0, overrides), { today: TODAY });

test('names are spelt as in the machine-readable zone', () => {
  const spellings = {
    '  smith-jones ': 'SMITH JONES',
    'O’Brien': 'OBRIEN',
    'D´Arcy': 'DARCY',
    'Renée  Zoë': 'RENEE ZOE',
    'Nguyễn Đức': 'NGUYEN DUC',
    Straße: 'STRASSE',
    'Łukasz Ægir': 'LUKASZ AEGIR',
    'İpek Işık': 'IPEK ISIK',
    ＴＡＮＡＫＡ: 'TANAKA',
    'St. John,\u00a0Jr\u200f': 'ST JOHN JR',
  };
  for (const [typed, filed] of Object.entries(spellings)) {
    const { value, errors } = read({ surname: typed });
    assert.deepEqual([value.surname, errors], [filed, {}]);
  }
});

test('a letter that passports spell in two ways is asked about, however it is encoded', () => {
  for (const surname of ['Müller', 'Mu\u0308ller']) {
    assert.deepEqual(read({ surname }).errors.surname, {
      code: 'name_ambiguous',
      params: { letter: 'Ü' },
    });
  }
  assert.equal(read({ givenNames: 'Søren' }).errors.givenNames.code, 'name_ambiguous');
  assert.equal(read({ givenNames: 'Иван' }).errors.givenNames.code, 'name_letters');
});

test('a single name takes a dash as its family name, and only there', () => {
  assert.equal(core.fullName(read({ surname: '-' }).value), 'MIRA');
  assert.equal(read({ givenNames: '-' }).errors.givenNames.code, 'name_letters');
});

test('numbers take any digits, and O and 0 are never swapped', () => {
  assert.equal(read({ passportNo: ' qo ٠١๒３ 0o' }).value.passportNo, 'QO01230O');
  assert.equal(
    core.readContact({ email: ' A@Example.COM ', phone: '0044 (0)7700-900123' }).value.phone,
    '+447700900123',
  );
  assert.equal(
    core.readContact({ email: 'a@example', phone: '07700 900123' }).errors.phone.code,
    'phone_invalid',
  );
  assert.equal(core.readContact({ email: 'a@example' }).errors.email.code, 'email_invalid');
});

test('flight numbers are told from booking references', () => {
  assert.deepEqual(['tg 0911', '３Ｋ-５１１', 'ba9a'].map(core.cleanFlightNumber), [
    'TG911',
    '3K511',
    'BA9A',
  ]);
  assert.deepEqual(['QX7PLM', 'TG9111', 'tg 911'].map(core.looksLikeBookingReference), [
    true,
    false,
    false,
  ]);
  const [leg] = core.readFlightLegs([{ flightNumber: 'qx7plm', verified: 'verified' }]).value;
  assert.deepEqual([leg.flightNumber, leg.verified], ['QX7PLM', 'unverified']);
});

test('the leg that enters Thailand is filed, not a domestic one after it', () => {
  const legs = [
    { flightNumber: 'QR2', origin: 'LHR', destination: 'DOH' },
    { flightNumber: 'QR830', origin: 'DOH', destination: 'BKK' },
    { flightNumber: 'PG133', origin: 'BKK', destination: 'USM' },
  ];
  assert.equal(core.entryFlightNumber(legs), 'QR830');
  assert.equal(core.entryFlightNumber(legs.slice(2)), null);
  assert.equal(core.endsOutsideThailand(legs.slice(0, 1)), true);
});

test('dates are read as typed or pasted, and never guessed', () => {
  for (const typed of [
    '14/03/1988',
    '14.3.1988',
    '1988-03-14',
    '14031988',
    '14 mar 1988',
    'March 14, 1988',
    '١٤/٠٣/١٩٨٨',
    '1988年3月14日',
  ]) {
    assert.equal(core.readTypedDate(typed), '1988-03-14', typed);
  }
  for (const typed of ['14/03/88', '03/14/1988', '30/02/1988', ''])
    assert.equal(core.readTypedDate(typed), null, typed);
});

test('cleaning twice changes nothing more', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aZ09 -’.é\u0301ßÜø١๒Ａ\u200b\u00a0') }),
      (typed) => {
        const { value, errors } = read({ surname: typed, passportNo: typed, occupation: typed });
        const again = read(value).value;
        for (const field of ['surname', 'passportNo', 'occupation']) {
          if (!errors[field]) assert.equal(again[field], value[field]);
        }
      },
    ),
    SEEDED,
  );
});

test('any value in any field gives errors, never an exception', () => {
  const details = sampleDetails({ arrivalDate: day(5) });
  const places = [details, details.travellers[0], details.accommodation, details.flightLegs[0]];
  const fields = places.flatMap((place) => Object.keys(place).map((field) => [place, field]));
  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), ([place, field], junk) => {
      const original = place[field];
      place[field] = junk;
      const { errors } = core.readDetails(details, { today: TODAY });
      place[field] = original;
      for (const { code } of Object.values(errors)) assert.match(code, /^[a-z_]+$/);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('marked runs rebuild both spellings and isolate a single wrong character', () => {
  assert.deepEqual(
    core.markDifference('QZO481', 'QZ0481').after.filter((run) => run.changed),
    [{ text: '0', changed: true }],
  );
  const word = fc.string({ unit: fc.constantFrom('A', 'B', '0') });
  fc.assert(
    fc.property(word, word, (before, after) => {
      const runs = core.markDifference(before, after);
      assert.deepEqual(
        [runs.before, runs.after].map((side) => side.map((run) => run.text).join('')),
        [before, after],
      );
    }),
    SEEDED,
  );
});
