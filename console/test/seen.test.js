import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as core from '@arrival-card/core';
import fc from 'fast-check';
import { sampleDetails, sampleTraveller } from '../../core/test/samples.js';
import { acceptTicked, observe, tick } from '../src/filing/seen.js';

const today = '2027-03-09';
const context = { now: core.thaiMidnight(today), rules: core.DEFAULT_RULES, newId: randomUUID };
const view = (application) => core.operatorView(application, context);

function paid(arrivalDate = '2027-03-10') {
  const input = sampleDetails({ arrivalDate, travellerCount: 2 });
  const draft = core.createDraft(core.valid(core.readDetails(input, { today })), {}, context);
  return core.markPaid(draft, {}, context);
}

const change = (application, kind, payload, at = 0) =>
  core.requestChange(
    application,
    { id: randomUUID(), kind, payload, travellerId: application.travellers[at].id },
    context,
  );

const seenThrough = (...applications) => applications.map(view).reduce(observe, undefined);
const summary = ({ unchecked }) =>
  unchecked.map(({ field, before, after }) => [field, before, after]);

test('nothing is remembered before the window opens', () => {
  assert.equal(seenThrough(paid('2027-04-10')), undefined);
});

test('a value that the group shares is ticked off once, and affects everyone', () => {
  const first = paid();
  const seen = seenThrough(first, change(first, 'accommodation', { province: 'Phuket' }));
  assert.deepEqual(summary(seen), [['province', 'Bangkok', 'Phuket']]);
  assert.deepEqual(
    Object.values(seen.travellers).map(({ since }) => since),
    [2, 2],
  );
});

test('one traveller’s change leaves the other alone', () => {
  const first = paid();
  const seen = seenThrough(first, change(first, 'passport', { passportNo: 'A1' }, 1));
  assert.deepEqual(
    Object.values(seen.travellers).map(({ since }) => since),
    [1, 2],
  );
});

test('a second change is measured from the last value that was ticked off', () => {
  const first = paid();
  const second = change(first, 'passport', { passportNo: 'A1' });
  const third = change(second, 'passport', { passportNo: 'B2' });
  assert.deepEqual(summary(seenThrough(first, second, third)), [['passportNo', 'QZ4815002', 'B2']]);

  const seen = seenThrough(first, second);
  const again = observe(tick(seen, seen.unchecked[0].key, true), view(third));
  assert.deepEqual(summary(acceptTicked(again)), [['passportNo', 'A1', 'B2']]);
});

test('a value that was shown and then undone is still ticked off', () => {
  const first = paid();
  const second = change(first, 'passport', { passportNo: 'A1' });
  const undone = core.withdrawChange(second, { changeId: second.changes[0].id }, context);
  assert.deepEqual(summary(seenThrough(first, second, undone)), [
    ['passportNo', 'A1', 'QZ4815002'],
  ]);
});

test('joining, leaving and changes that are not on the card are announced', () => {
  const first = paid();
  const kinds = (next) => seenThrough(first, next).unchecked.map(({ kind }) => kind);
  assert.deepEqual(kinds(change(first, 'traveller', { add: sampleTraveller(2) })), ['added']);
  assert.deepEqual(kinds(change(first, 'traveller', { remove: true })), ['removed']);
  assert.deepEqual(kinds(change(first, 'contact', { email: 'new@example.com' })), ['other']);
});

test('once nothing is left to tick off, the operator knows every value as it now is', () => {
  const step = fc.record({
    field: fc.constantFrom('surname', 'occupation', 'passportNo'),
    value: fc.constantFrom('AA', 'BB', 'CC'),
    at: fc.nat(1),
    isRefreshed: fc.boolean(),
    ticks: fc.nat(3),
  });
  const valuesOf = (application) =>
    Object.fromEntries(view(application).filings.map((one) => [one.travellerId, one.values]));

  const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
    let application = paid();
    let seen = seenThrough(application);
    const known = valuesOf(application);
    for (const { field, value, at, isRefreshed, ticks } of steps) {
      if (application.travellers[at][field] !== value) {
        application = change(application, 'traveller', { [field]: value }, at);
      }
      if (!isRefreshed) continue;
      seen = JSON.parse(JSON.stringify(observe(seen, view(application))));
      for (const item of seen.unchecked.slice(0, ticks)) {
        if (item.field) known[item.travellerId][item.field] = item.after;
        seen = tick(seen, item.key, true);
      }
      if (seen.unchecked.every(({ ticked }) => ticked)) {
        seen = acceptTicked(seen);
        assert.deepEqual(known, valuesOf(application));
      }
    }
  });
  fc.assert(property, { seed: 7, numRuns: 150 });
});
