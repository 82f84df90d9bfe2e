import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '@arrival-card/core';
import { sampleDetails } from '../../core/test/samples.js';
import { flightDoubts } from '../src/filing/flightDoubts.js';
import { formatMoney } from '../src/text/format.js';
import { countryName, formParts, formSections } from '../src/text/formSpelling.js';
import { FIELD_LABELS } from '../src/text/labels.js';

const details = sampleDetails({ arrivalDate: '2027-03-10' });
const filed = core.filedDetails(details, details.travellers[0]);

test('the sections hold core’s fields in core’s order', () => {
  assert.deepEqual(
    formSections(filed).flatMap(({ fields }) => fields),
    Object.keys(filed).filter((field) => field !== 'accommodationName'),
  );
});

test('whatever can be filed or changed has a label, and every country a name', () => {
  const changeable = Object.values(core.SCOPES).flatMap(({ fields }) => fields);
  const unlabelled = [...Object.keys(filed), ...changeable].filter(
    (field) => !FIELD_LABELS[field] && !core.INCIDENTAL_FIELDS.includes(field),
  );
  assert.deepEqual(unlabelled, []);
  assert.deepEqual(
    core.NATIONALITIES.filter((code) => countryName(code).length < 4),
    [],
  );
});

test('a phone number splits at its country code, and an unknown code is left whole', () => {
  const split = (phone) => formParts('phone', { phone }).map(({ text }) => text);
  assert.deepEqual(split('+12025550123'), ['1', '2025550123']);
  assert.deepEqual(split('+971501234567'), ['971', '501234567']);
  assert.deepEqual(split('+390669812345'), ['39', '0669812345']);
  assert.deepEqual(split('+9991234567'), ['+9991234567']);
});

test('money follows the exponent that the server gives', () => {
  assert.match(formatMoney(2900, { currency: 'JPY', exponent: 0 }), /^JPY\s2,900$/);
  assert.match(formatMoney(5900, { currency: 'KWD', exponent: 3 }), /^KWD\s5\.900$/);
});

test('a doubtful entering flight says why', () => {
  const doubts = (...flightLegs) => flightDoubts({ flightLegs, arrivalDate: '2027-03-10' }).join();
  const leg = { flightNumber: 'TG911', origin: 'LHR', destination: 'BKK' };
  const domestic = { flightNumber: 'TG201', origin: 'BKK', destination: 'HKT' };
  assert.equal(doubts(leg, domestic), '');
  assert.equal(doubts({ flightNumber: 'TG911' }), '');
  assert.match(doubts(domestic), /starts in Thailand/);
  assert.match(doubts({ flightNumber: 'TG911' }, { flightNumber: 'TG201' }), /a guess/);
  assert.match(doubts({ ...leg, destination: 'SIN' }), /No leg lands/);
  assert.match(doubts({ ...leg, flightNumber: 'QX7PLM' }), /booking reference/);
  assert.match(doubts({ ...leg, scheduledArrival: '2027-03-11T00:20:00+07:00' }), /11 Mar/);
});
