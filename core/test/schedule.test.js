import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../src/index.js';
import { sampleDetails } from './samples.js';
import { at, day, paid, SEEDED, TODAY } from './support.js';

const ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];
const inBangkok = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Bangkok',
  dateStyle: 'short',
  timeStyle: 'short',
});
const anyMoment = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2033, 0) });

test('in any time zone, filing opens at Thai midnight the set number of days before arrival', () => {
  const cases = [fc.constantFrom(...ZONES), anyMoment, fc.oneof(fc.nat(8), fc.nat(364)), fc.nat(7)];
  fc.assert(
    fc.property(...cases, (zone, now, daysAhead, filingWindowDays) => {
      process.env.TZ = zone;
      const today = inBangkok.format(now).slice(0, 10);
      assert.equal(core.thaiDate(now), today);
      const context = { ...at(), now, rules: { ...core.DEFAULT_RULES, filingWindowDays } };
      const application = paid({ arrivalDate: core.addDays(today, daysAhead) }, context);
      const opens = Date.parse(application.filingOpensAt);
      assert.equal(
        inBangkok.format(opens),
        `${core.addDays(today, daysAhead - filingWindowDays)} 00:00`,
      );
      assert.equal(application.status, daysAhead <= filingWindowDays ? 'filing' : 'scheduled');
      if (application.status === 'filing') return;
      assert.equal(application.scheduledFilingAt, application.filingOpensAt);
      assert.equal(core.nextDeadline(application, context), opens);
      assert.equal(core.advance(application, { ...context, now: opens - 1 }), application);
      assert.equal(core.advance(application, { ...context, now: opens }).status, 'filing');
    }),
    SEEDED,
  );
});

test('staff are next on duty at the first minute inside their hours, also overnight', () => {
  const hour = fc.nat(23).map((value) => `${value}`.padStart(2, '0') + ':00');
  fc.assert(
    fc.property(anyMoment, hour, hour, (now, start, end) => {
      const onDuty = (time) => {
        const clock = inBangkok.format(time).slice(11);
        return start < end ? clock >= start && clock < end : clock >= start || clock < end;
      };
      const next = core.nextOnDuty(now, { operatorHours: `${start}-${end}` });
      assert.equal(next === now, onDuty(now));
      assert.ok(onDuty(next) && next - now < core.DAY);
      if (next > now) assert.ok(!onDuty(next - 1));
    }),
    SEEDED,
  );
});

test('arrival runs from today to a year ahead, and passports must outlast it', () => {
  const errorsOn = (arrivalDate) =>
    core.readDetails(sampleDetails({ arrivalDate }), { today: TODAY }).errors.arrivalDate?.code;
  assert.deepEqual([day(-1), TODAY, '2028-03-01', '2028-03-02'].map(errorsOn), [
    'arrival_past',
    undefined,
    undefined,
    'arrival_too_far',
  ]);
  const soon = (passportExpiry) => core.passportExpiresSoon({ passportExpiry }, '2027-08-31');
  assert.deepEqual(['2028-02-28', '2028-02-29'].map(soon), [true, false]);
  assert.equal(core.passportOutlastsArrival({ passportExpiry: TODAY }, TODAY), false);
});

test('Ultra-Express needs an open window and staff on duty', () => {
  const offered = [
    core.isUltraAvailable(day(3), at()),
    core.isUltraAvailable(day(4), at()),
    core.isUltraAvailable(day(1), at(0, '20:00')),
  ];
  assert.deepEqual(offered, [true, false, false]);
});

test('a traveller is warned only where they may land before staff are back', () => {
  const backAt = (arrivalDate, scheduledArrival, context) =>
    core.staffBackAfterLanding({ arrivalDate, flightLegs: [{ scheduledArrival }] }, context);
  assert.equal(backAt(day(1), null, at(0, '23:40')), at(1, '08:00').now);
  assert.equal(backAt(day(1), `${day(1)}T14:00:00+07:00`, at(0, '23:40')), null);
  assert.equal(backAt(day(1), null, at()), null);
  assert.equal(backAt(day(9), null, at(0, '23:40')), null);
});

test('an application with no cards fails by itself when the time for changes ends', () => {
  const application = paid({ arrivalDate: day(1) });
  assert.equal(core.advance(application, at(4, '23:59')).status, 'filing');
  const ended = core.advance(application, at(5, '00:00'));
  assert.deepEqual(
    [ended.status, ended.refundDue, core.nextDeadline(ended, at(5))],
    ['failed', true, null],
  );
});
