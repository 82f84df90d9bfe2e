import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mrzCheckDigit, parseTd3 } from '../src/mrz.js';

const SEEDED = { seed: 9303, numRuns: 500 };
const parse = (lines) => parseTd3(lines, { today: '2027-06-15' });

function zone({
  start = 'P<SWE',
  name = 'HALVORN<<TOVE<LINNEA',
  number = 'RK5072914',
  nationality = 'SWE',
  birth = '910407',
  sex = 'F',
  expiry = '320819',
  optional = '',
  optionalDigit = mrzCheckDigit(optional),
} = {}) {
  const [a, b, c] = [number.padEnd(9, '<'), birth, expiry].map((v) => v + mrzCheckDigit(v));
  const d = optional.padEnd(14, '<') + optionalDigit;
  return [
    (start + name).padEnd(44, '<'),
    a + nationality + b + sex + c + d + mrzCheckDigit(a + b + c + d),
  ];
}

const overwrite = ([first, second], place, char) => [
  first,
  second.slice(0, place) + char + second.slice(place + 1),
];
const mrzText = (length) =>
  fc.string({
    unit: fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<'),
    minLength: length,
    maxLength: length,
  });

test('check digits weigh characters 7, 3, 1, with A as 10 and the filler as 0', () => {
  assert.equal(mrzCheckDigit('123'), '6'); // 7 + 6 + 3
  assert.equal(mrzCheckDigit('B<Z4'), '0'); // 77 + 0 + 35 + 28
});

test('reads every field of a passport', () => {
  assert.deepEqual(parse(zone()), {
    fields: {
      surname: 'HALVORN',
      givenNames: 'TOVE LINNEA',
      sex: 'F',
      birthDate: '1991-04-07',
      nationality: 'SWE',
      passportNo: 'RK5072914',
      passportExpiry: '2032-08-19',
    },
    badFields: [],
    nameMayBeCut: false,
  });
});

for (const [what, printed, expected] of [
  ['a surname of several words', { name: 'DE<LA<ORVA<<INES' }, { surname: 'DE LA ORVA' }],
  ['no given name', { name: 'WIRANTO<ADI' }, { surname: 'WIRANTO ADI', givenNames: '' }],
  ['no surname', { name: '<<DEVIKA' }, { surname: '', givenNames: 'DEVIKA' }],
  ['a service passport', { start: 'POSWE' }, { surname: 'HALVORN' }],
  ['Germany', { start: 'P<D<<', nationality: 'D<<' }, { nationality: 'DEU' }],
  ['a code outside ISO 3166', { nationality: 'GBN' }, { nationality: 'GBN' }],
  ['an unstated sex', { sex: '<' }, { sex: 'X' }],
  ['a short number with leading zeros', { number: '007315' }, { passportNo: '007315' }],
  ['a birth today', { birth: '270615' }, { birthDate: '2027-06-15' }],
  ['a birth that would be tomorrow', { birth: '270616' }, { birthDate: '1927-06-16' }],
  ['a leap day', { birth: '000229' }, { birthDate: '2000-02-29' }],
  ['a day that never was', { birth: '010229' }, { birthDate: null }],
  ['an unknown birthday', { birth: '62<<<<' }, { birthDate: null }],
  ['an expiry 50 years ahead', { expiry: '770615' }, { passportExpiry: '2077-06-15' }],
  ['an expiry further ahead', { expiry: '770616' }, { passportExpiry: '1977-06-16' }],
  ['blank optional data and digit', { optionalDigit: '<' }, {}],
  ['a personal number', { optional: 'AB12<7734' }, {}],
]) {
  test(`reads ${what}`, () => {
    const { fields, badFields } = parse(zone(printed));
    assert.deepEqual(fields, { ...fields, ...expected });
    assert.deepEqual(badFields, []);
  });
}

test('says that a name which fills the line may be cut', () => {
  assert.equal(parse(zone({ name: 'HALVORN<<'.padEnd(39, 'A') })).nameMayBeCut, true);
  assert.equal(parse(zone({ name: 'HALVORN<<'.padEnd(38, 'A') })).nameMayBeCut, false);
});

test('names each wrong check digit and keeps the values', () => {
  const good = zone();
  const places = {
    passportNo: 9,
    birthDate: 19,
    passportExpiry: 27,
    optionalData: 42,
    composite: 43,
  };
  for (const [field, place] of Object.entries(places)) {
    for (const digit of '0123456789'.replace(good[1][place], '')) {
      const { fields, badFields } = parse(overwrite(good, place, digit));
      assert.deepEqual(badFields, [...new Set([field, 'composite'])]);
      assert.deepEqual(fields, parse(good).fields);
    }
  }
});

test('gives null for what is not a passport', () => {
  const [first, second] = zone();
  const visa = zone({ start: 'V<SWE' });
  for (const lines of [visa, [first], [first, second, second], [first, second.slice(1)]]) {
    assert.equal(parse(lines), null);
  }
  assert.equal(parse(overwrite(zone(), 3, '?')), null);
});

test('gives null for arbitrary values, without throwing', () => {
  const junk = fc.oneof(fc.anything(), fc.tuple(fc.anything(), fc.string({ unit: 'binary' })));
  fc.assert(
    fc.property(junk, (lines) => parse(lines) === null),
    SEEDED,
  );
});

test('reads any well-formed zone into values without fillers', () => {
  fc.assert(
    fc.property(mrzText(43), mrzText(44), (first, second) => {
      assert.doesNotMatch(JSON.stringify(parse([`P${first}`, second]).fields), /<|NaN/);
    }),
    SEEDED,
  );
});

test('any birth date of the last hundred years reads back as itself', () => {
  const range = { min: new Date('1927-06-16'), max: new Date('2027-06-15'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), (moment) => {
      const date = moment.toISOString().slice(0, 10);
      const birth = date.slice(2).replaceAll('-', '');
      assert.equal(parse(zone({ birth })).fields.birthDate, date);
    }),
    SEEDED,
  );
});
