import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../src/index.js';
import { sampleTraveller } from './samples.js';
import { at, change, day, issued, lastChange, paid, SEEDED, upload } from './support.js';

const undo = (application, request = lastChange(application), context = at()) =>
  core.withdrawChange(application, { changeId: request.id }, context);
const outdatedNames = (application) =>
  core.outdatedCards(application).map((card) => card.filed.givenNames);
const scheduled = (overrides) => paid({ arrivalDate: day(10), ...overrides });
const failsAt = (path, code) => (error) => error.fields[path].code === code;

test('a request keeps only what differs, and case and spaces are no difference', () => {
  const next = change(scheduled(), 'accommodation', {
    name: ' SIAM  hotel',
    address: '2 Rama 1 Rd',
  });
  const { before, after } = lastChange(next);
  assert.deepEqual(
    [before, after, next.revision],
    [{ address: '1 Rama 1 Rd' }, { address: '2 Rama 1 Rd' }, 2],
  );
  assert.throws(() => change(next, 'passport', { passportNo: 'qz 4815002', source: 'scan' }), {
    code: 'no_change',
  });
  assert.throws(
    () => change(next, 'contact', { arrivalDate: day(3) }),
    failsAt('arrivalDate', 'not_allowed'),
  );
});

test('a repeated request does nothing more, and another body under its id is refused', () => {
  const request = {
    id: randomUUID(),
    kind: 'contact',
    payload: { email: 'b@example.com', phone: null },
  };
  const once = core.requestChange(scheduled(), request, at());
  assert.equal(
    core.requestChange(
      once,
      { ...request, payload: { phone: null, email: 'b@example.com' } },
      at(30),
    ),
    once,
  );
  assert.throws(
    () => core.requestChange(once, { ...request, payload: { email: 'c@example.com' } }, at()),
    { code: 'id_conflict' },
  );
});

test('a new date reschedules in every status', () => {
  const move = (application, offset) => change(application, 'dates', { arrivalDate: day(offset) });
  const summary = ({ status, scheduledFilingAt }) => [status, scheduledFilingAt?.slice(0, 10)];
  const filing = paid({ arrivalDate: day(1) });
  const held = move(core.claim(filing, {}, at()), 20);
  assert.deepEqual(summary(move(scheduled(), 1)), ['filing', undefined]);
  assert.deepEqual(summary(move(scheduled(), 20)), ['scheduled', day(17)]);
  assert.deepEqual(summary(move(filing, 20)), ['scheduled', day(17)]);
  assert.deepEqual(summary(held), ['filing', undefined]);
  assert.throws(() => core.complete(held, { revision: 2 }, at()), { code: 'window_not_open' });
  assert.deepEqual(summary(core.advance(held, at(0, '10:30'))), ['scheduled', day(17)]);
  const postponed = move(issued(), 20);
  assert.deepEqual(summary(postponed), ['completed', day(17)]);
  assert.deepEqual(
    [core.isWorkDue(postponed, at(16)), core.isWorkDue(postponed, at(17))],
    [false, true],
  );
});

test('a new date clears old flight times, and is refused past a passport’s expiry', () => {
  const flightLegs = [
    { flightNumber: 'TG911', scheduledArrival: `${day(10)}T06:00:00+07:00`, verified: 'verified' },
  ];
  const application = scheduled({
    flightLegs,
    travellers: [sampleTraveller(0, { passportExpiry: day(30) })],
  });
  const [leg] = change(application, 'dates', { arrivalDate: day(11) }).flightLegs;
  assert.deepEqual([leg.scheduledArrival, leg.verified], [null, 'unverified']);
  assert.throws(
    () => change(application, 'dates', { arrivalDate: day(30) }),
    (error) => error.fields.arrivalDate.params.name === 'MIRA QUILLFORD',
  );
});

test('a typo can be fixed after arrival, until the grace days end', () => {
  const fix = (context) => change(issued(), 'passport', { passportNo: 'QZ1' }, { context });
  assert.deepEqual(outdatedNames(fix(at(5, '23:59'))), ['MIRA']);
  assert.throws(() => fix(at(6, '00:00')), { code: 'changes_closed' });
});

test('only what is on a card outdates it, and only such a request waits', () => {
  const family = issued({ travellerCount: 3 });
  const harmless = change(change(family, 'contact', { email: 'b@example.com' }), 'passport', {
    passportExpiry: '2040-01-01',
  });
  const renamed = change(harmless, 'traveller', { givenNames: 'Toby' }, { traveller: 1 });
  assert.deepEqual([outdatedNames(harmless), outdatedNames(renamed)], [[], ['TOBIN']]);
  assert.deepEqual(
    core.advance(renamed, at(0, '10:15')).changes.map(({ status }) => status),
    ['done', 'done', 'open'],
  );
  assert.deepEqual(outdatedNames(undo(renamed)), []);
});

test('undo and rejection are refused where they would do harm', () => {
  const first = change(scheduled({ departureDate: day(12) }), 'dates', { departureDate: day(30) });
  assert.throws(() => undo(change(first, 'dates', { departureDate: day(31) }), lastChange(first)), {
    code: 'changed_again',
  });
  assert.throws(() => undo(change(first, 'dates', { arrivalDate: day(20) }), lastChange(first)), {
    code: 'restore_invalid',
  });
  assert.throws(() => undo(first, lastChange(first), at(0, '10:15')), { code: 'change_closed' });
  const renamed = change(issued(), 'traveller', { surname: 'Quilford' });
  assert.throws(() => undo(core.release(core.claim(renamed, {}, at()), at())), {
    code: 'change_in_work',
  });
  assert.throws(
    () => core.rejectChange(renamed, { changeId: lastChange(renamed).id, reason: 'No' }, at()),
    { code: 'identity_correction' },
  );
});

test('an undo may restore a past date, but not one whose time for changes is over', () => {
  const postponed = change(issued(), 'dates', { arrivalDate: day(23) });
  assert.equal(undo(postponed, lastChange(postponed), at(5)).arrivalDate, day(2));
  assert.throws(() => undo(postponed, lastChange(postponed), at(6)), { code: 'restore_invalid' });
});

test('the group changes within 1 to 6, until cards are issued', () => {
  const add = { add: sampleTraveller(1) };
  assert.equal(change(scheduled(), 'traveller', add).travellers[1].order, 2);
  assert.throws(
    () => change(scheduled({ travellerCount: 6 }), 'traveller', add),
    failsAt('travellers', 'traveller_count'),
  );
  assert.throws(
    () => change(scheduled(), 'traveller', { remove: true }),
    failsAt('travellers', 'traveller_count'),
  );
  assert.throws(() => change(issued(), 'traveller', add), failsAt('travellers', 'group_fixed'));
});

test('a card for stale details or another traveller cannot be published', () => {
  const uploaded = upload(
    core.claim(paid({ arrivalDate: day(1), travellerCount: 2 }), {}, at()),
    0,
    'FIRST01',
  );
  assert.throws(() => upload(uploaded, 1, 'FIRST01'), { code: 'duplicate_card' });
  const corrected = change(upload(uploaded, 1, 'SECOND1'), 'passport', { passportNo: 'QZ0' });
  assert.throws(() => core.complete(corrected, { revision: 1 }, at()), { code: 'stale_revision' });
  assert.throws(() => core.complete(corrected, { revision: 2 }, at()), { code: 'cards_missing' });
  assert.throws(() => upload(corrected, 0, 'FIRST01'), { code: 'duplicate_card' });
  const done = core.complete(upload(corrected, 0, 'THIRD01'), { revision: 2 }, at());
  assert.deepEqual(
    core.issuedCards(done).map((card) => card.cardNumber),
    ['THIRD01', 'SECOND1'],
  );
});

test('once a newer card is filed, changing back does not revive the old one', () => {
  const refiled = upload(
    core.claim(change(issued(), 'traveller', { surname: 'OTHER' }), {}, at()),
    0,
    'NEWER01',
  );
  const back = change(refiled, 'traveller', { surname: 'QUILLFORD' });
  assert.deepEqual(outdatedNames(back), ['MIRA']);
  assert.deepEqual(outdatedNames(core.travellerView(back, at())), ['MIRA']);
  assert.throws(() => upload(back, 0, 'CARD000'), { code: 'duplicate_card' });
});

test('a card that staff got wrong can be recalled and replaced', () => {
  const application = issued();
  const recalled = core.recallCard(application, { cardId: application.cards[0].id }, at());
  assert.deepEqual(
    [outdatedNames(recalled), recalled.timeline.at(-1).kind],
    [['MIRA'], 'card_recalled'],
  );
  assert.deepEqual(
    outdatedNames(
      core.complete(upload(core.claim(recalled, {}, at()), 0, 'RIGHT01'), { revision: 1 }, at()),
    ),
    [],
  );
});

test('cancelling loses to the window, even before the scheduler has run', () => {
  const application = change(scheduled(), 'contact', { email: 'b@example.com' });
  assert.throws(() => core.cancel(application, at(7, '00:00')), { code: 'filing_started' });
  const cancelled = core.cancel(application, at());
  assert.deepEqual(
    [cancelled.status, lastChange(cancelled).status, cancelled.email],
    ['cancelled', 'withdrawn', 'b@example.com'],
  );
  const refunded = core.markRefunded(cancelled, at());
  assert.equal(core.cancel(refunded, at()), refunded);
});

const anyRequest = fc.oneof(
  fc.nat(25).map((offset) => ['dates', { arrivalDate: day(offset) }]),
  fc
    .nat(9)
    .map((number) => ['flight', { flightLegs: number ? [{ flightNumber: `TG${number}` }] : [] }]),
  fc.nat(9).map((number) => ['passport', { passportNo: `QZ${number}` }]),
  fc.nat(9).map((number) => ['contact', { email: `${number}@example.com` }]),
  fc.nat(9).map((number) => ['accommodation', { address: `${number} Silom Rd` }]),
  fc.constant(['traveller', { remove: true }]),
  fc.uuid().map((id) => ['traveller', { add: sampleTraveller(4, { id }) }]),
);
const anyStart = fc.constantFrom(
  scheduled({ travellerCount: 3 }),
  paid({ arrivalDate: day(1) }),
  issued({ travellerCount: 2 }),
);

function attempt(application, [kind, payload]) {
  try {
    return change(application, kind, payload);
  } catch (error) {
    assert.ok(error instanceof core.RuleError, error);
    return application;
  }
}

const outcome = ({
  revision,
  timeline,
  changes,
  cards,
  rules,
  correctionPending,
  missing,
  ...rest
}) => rest;

test('undoing requests newest first restores the details and the schedule', () => {
  fc.assert(
    fc.property(anyStart, fc.array(anyRequest, { maxLength: 8 }), (start, requests) => {
      const changed = requests.reduce(attempt, start);
      const restored = changed.changes.reduceRight((next, request) => undo(next, request), changed);
      assert.deepEqual([outcome(restored), outdatedNames(restored)], [outcome(start), []]);
    }),
    SEEDED,
  );
});

test('the phone’s preview agrees with the server’s decision', () => {
  fc.assert(
    fc.property(anyStart, fc.array(anyRequest, { maxLength: 8 }), (start, requests) => {
      const server = requests.reduce(attempt, start);
      const phone = requests.reduce(attempt, core.travellerView(start, at()));
      assert.deepEqual(
        [outcome(phone), outdatedNames(phone)],
        [outcome(server), outdatedNames(server)],
      );
    }),
    SEEDED,
  );
});
