// One application of two travellers, driven through the API and the oracle side by side.
import assert from 'node:assert/strict';
import { addDays, DAY } from '#core';
import { newCardNumber, ok } from './client.js';
import { Oracle } from './oracle.js';

const REQUEST_KINDS = {
  arrivalDate: 'dates',
  email: 'contact',
  address: 'accommodation',
  givenNames: 'traveller',
  occupation: 'traveller',
  passportNo: 'passport',
};

function flatDetails({ arrivalDate, email, accommodation, travellers }) {
  const own = travellers.flatMap((traveller, who) =>
    ['givenNames', 'passportNo', 'occupation'].map((name) => [`${name}.${who}`, traveller[name]]),
  );
  return { arrivalDate, email, address: accommodation.address, ...Object.fromEntries(own) };
}

export async function startScenario(server, operators, daysAhead) {
  const traveller = await server.traveller();
  let application = await traveller.apply({
    arrivalDate: server.day(daysAhead),
    travellerCount: 2,
  });
  const original = flatDetails(application);
  const oracle = new Oracle({ ...original }, server.time.now);
  const feed = { ids: [], cursor: '0' };

  // Few values, so that details often return to what an older card says.
  function valueOf(name, choice) {
    if (choice === 0) return original[name];
    if (name === 'arrivalDate') return addDays(server.day(0), [-1, 0, 1, 3, 4, 9][choice - 1]);
    return name === 'email' ? `new${choice % 2}@example.com` : `NEW${'AB'[choice % 2]}`;
  }

  async function checkInvariants() {
    const { id } = application;
    const [current, queue, payments, news] = await Promise.all([
      traveller.read(application),
      operators[0].items('/queue'),
      operators[0].items(`/payments?applicationId=${id}`),
      ok(traveller.get(`/events?after=${feed.cursor}`)),
    ]);
    application = current;
    feed.ids.push(...news.items.map((event) => event.id));
    feed.cursor = news.cursor;
    const published = [0, 1].filter(oracle.published);
    assert.deepEqual(
      {
        status: current.status,
        details: flatDetails(current),
        opensAt: Date.parse(current.filingOpensAt),
        scheduledAt: current.scheduledFilingAt && Date.parse(current.scheduledFilingAt),
        requests: current.changes.map(({ status }) => status),
        pending: current.correctionPending,
        cards: current.cards.map(({ cardNumber, outdated }) => [cardNumber, outdated]),
        queued: queue.some((row) => row.id === id),
        money: payments.map((row) => [row.capturedMinor, row.refundedMinor]),
        events: feed.ids,
      },
      {
        status: oracle.status,
        details: oracle.details,
        opensAt: oracle.opensAt,
        scheduledAt: oracle.scheduledFilingAt,
        requests: oracle.requests.map(({ status }) => status),
        pending: oracle.requests.some(({ status }) => status === 'open'),
        cards: published.map((who) => [oracle.published(who).cardNumber, oracle.isOutdated(who)]),
        queued: oracle.workDue,
        money: [[1500, oracle.ending ? 1500 : 0]],
        events: current.timeline.map((event) => event.id),
      },
    );
  }

  async function expectOutcome(allowed, call) {
    const { status, body } = await call;
    assert.ok(
      (allowed ? [200] : [409, 422]).includes(status),
      `${status} ${JSON.stringify(body.error)}`,
    );
    oracle.catchUp();
    await server.pass();
    await checkInvariants();
    return allowed;
  }

  const act = (by, action, body) => operators[by].act(application, action, body);
  const revisionOf = (stale) => application.revision - Number(Boolean(stale));

  function restore(back, status, call) {
    const index = oracle.requests.length - 1 - back;
    return (
      index >= 0 && expectOutcome(oracle.restore(index, status), call(application.changes[index]))
    );
  }

  const steps = {
    change({ name, choice }) {
      const [field, who] = name.split('.');
      const value = valueOf(name, choice);
      const target = { travellerId: application.travellers[who]?.id };
      const call = traveller.change(application, REQUEST_KINDS[field], { [field]: value }, target);
      return expectOutcome(oracle.change(name, value), call);
    },
    undo: ({ back }) => restore(back, 'withdrawn', (change) => traveller.undo(application, change)),
    reject: ({ back, by }) =>
      restore(back, 'rejected', ({ id }) => act(by, `changes/${id}/reject`, { reason: 'No.' })),
    cancel: () => expectOutcome(oracle.cancel(), traveller.cancel(application)),
    fail: ({ by }) => expectOutcome(oracle.fail(), act(by, 'fail', { reason: 'No.' })),
    claim: ({ by, takeOver }) =>
      expectOutcome(oracle.claim(operators[by], takeOver), act(by, 'claim', { takeOver })),
    release: ({ by }) => expectOutcome(oracle.release(operators[by]), act(by, 'release')),
    upload({ by, who, stale }) {
      const cardNumber = newCardNumber();
      const card = {
        cardNumber,
        travellerId: application.travellers[who].id,
        revision: revisionOf(stale),
      };
      const allowed = !stale && oracle.upload(operators[by], who, cardNumber);
      return expectOutcome(allowed, operators[by].upload(application, card));
    },
    complete: ({ by, stale }) =>
      expectOutcome(
        !stale && oracle.complete(operators[by]),
        act(by, 'complete', { revision: revisionOf(stale) }),
      ),
    async file({ by }) {
      if (!(await steps.claim({ by, takeOver: true }))) return false;
      for (const who of [0, 1]) if (!oracle.hasMatchingCard(who)) await steps.upload({ by, who });
      return steps.complete({ by });
    },
    async wait({ time }) {
      const milliseconds = time ?? Math.max(0, oracle.opensAt - oracle.now);
      // Sign-ins would lapse over days, and each new one is slow by design.
      await server
        .services()
        .db.updateTable('sessions')
        .set({ expiresAt: 2 ** 50 })
        .execute();
      await server.pass(milliseconds);
      oracle.now = server.time.now;
      return expectOutcome(true, { status: 200, body: {} });
    },
  };

  /** Whatever came before, staff and time can bring every request and the filing to an end. */
  async function finish() {
    await steps.wait({});
    if (oracle.workDue) assert.ok(await steps.file({ by: 0 }));
    await steps.wait({ time: DAY });
    assert.ok(['completed', 'refunded'].includes(application.status));
    assert.equal(application.correctionPending, false);
    if (!oracle.ending)
      assert.deepEqual(
        application.cards.map(({ outdated }) => outdated),
        [false, false],
      );
  }

  return { steps, finish, oracle };
}
