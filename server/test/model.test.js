import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '#core';
import { addOperator } from '../src/operators/accounts.js';
import { OPERATOR } from './support/client.js';
import { startScenario } from './support/scenario.js';
import { startTestServer } from './support/server.js';

const seed = Number(process.env.MODEL_SEED ?? 20310301);
const numRuns = Number(process.env.MODEL_RUNS ?? 30);

const by = fc.constantFrom(0, 0, 0, 1);
const back = fc.constantFrom(0, 0, 1, 2);
const stale = fc.constantFrom(false, false, false, true);
const name = fc.constantFrom(
  ...['arrivalDate', 'arrivalDate', 'arrivalDate', 'email', 'address'],
  ...['givenNames.0', 'passportNo.1', 'occupation.1'],
);
// With no time, the wait is until the window opens.
const time = fc.constantFrom(MINUTE, 14 * MINUTE, 15 * MINUTE, 30 * MINUTE, DAY, 3 * DAY, null);

const STEPS = {
  change: [24, { name, choice: fc.constantFrom(0, 1, 2, 3, 4, 5, 6) }],
  undo: [8, { back }],
  reject: [6, { back, by }],
  cancel: [1, {}],
  fail: [1, { by }],
  claim: [10, { by, takeOver: fc.boolean() }],
  release: [4, { by }],
  upload: [8, { by, who: fc.constantFrom(0, 1), stale }],
  complete: [5, { by, stale }],
  file: [5, { by }],
  wait: [10, { time }],
};

const step = fc.oneof(
  ...Object.entries(STEPS).map(([kind, [weight, values]]) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...values }),
  })),
);

test('any sequence of changes, staff work and time keeps to the rules, and can end', async (t) => {
  const server = await startTestServer(t);
  const colleague = { ...OPERATOR, email: 'colleague@example.com' };
  await addOperator(server.services(), colleague.email, colleague.password);
  const operators = [await server.operator(), await server.operator(colleague)];
  const accepted = new Set();

  const sequences = fc.array(step, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(
    fc.constantFrom(0, 1, 3, 4, 10),
    sequences,
    async (days, sequence) => {
      const { steps, finish, oracle } = await startScenario(server, operators, days);
      let stepsAfterEnd = 0;
      for (const next of sequence) {
        if (await steps[next.kind](next)) accepted.add(next.kind);
        if (oracle.ending && ++stepsAfterEnd > 4) break;
      }
      await finish();
    },
  );
  await fc.assert(property, { seed, numRuns, includeErrorInReport: true });

  assert.deepEqual(
    [...accepted].sort(),
    Object.keys(STEPS).sort(),
    'every step succeeded somewhere',
  );
  assert.deepEqual(server.logs, []);
});
