import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient, ok } from './support/client.js';
import { startGateway } from './support/gateway.js';
import { POSTGRES_URL, startTestServer } from './support/server.js';

const times = (length, make) => Promise.all(Array.from({ length }, make));

test(
  'two servers promote and refund once each, and skip no event',
  { skip: !POSTGRES_URL },
  async (t) => {
    const gateway = await startGateway(t);
    const first = await startTestServer(t, gateway.env);
    const second = await startTestServer(t, first.env, { time: first.time });
    const traveller = await first.traveller();
    const both = [traveller, createClient(second.url, traveller.headers)];
    const onBoth = (path, body) => Promise.all(both.map((client) => client.post(path, body)));

    const seen = [];
    let racing = true;
    async function follow() {
      for (let cursor = '0', last = false, turn = 0; !last; turn += 1) {
        const wasOver = !racing;
        const page = await ok(both[turn % 2].get(`/events?after=${cursor}`));
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.cursor;
        last = wasOver && !page.more;
      }
    }
    const following = follow();
    let orders;
    let cancels;
    try {
      orders = await times(60, () => traveller.prepare({ arrivalDate: first.day(4) }));
      const paid = await Promise.all(
        orders.map(({ id, paymentIntentId }) =>
          onBoth(`/applications/${id}/pay`, { paymentIntentId }),
        ),
      );
      assert.ok(paid.flat().every(({ status }) => status === 200));
      // Midnight comes while the cancellations are under way.
      cancels = orders.slice(0, 40).map(({ id }) => onBoth(`/applications/${id}/cancel`));
      await cancels[5];
      await Promise.all([first.pass(), second.pass()]);
      first.time.now = Date.parse(paid[0][0].body.scheduledFilingAt);
      cancels.push(...orders.slice(40, 50).map(({ id }) => onBoth(`/applications/${id}/cancel`)));
      cancels = await Promise.all(cancels);
      await Promise.all([first.pass(), second.pass()]);
    } finally {
      racing = false;
      await following;
    }

    const applications = await Promise.all(orders.map(traveller.read));
    applications.forEach(({ timeline, paymentIntentId }, index) => {
      const cancelled = cancels[index]?.some(({ status }) => status === 200);
      const ending = cancelled ? ['cancelled', 'refunded'] : ['filing'];
      assert.deepEqual(
        timeline.map(({ kind }) => kind),
        ['received', 'scheduled', ...ending],
      );
      assert.deepEqual(gateway.movesOf(paymentIntentId), [
        'authorise',
        'capture',
        ...(cancelled ? ['refund'] : []),
      ]);
    });
    const eventIds = applications.flatMap(({ timeline }) => timeline.map(({ id }) => id));
    assert.deepEqual(seen.sort(), eventIds.sort());
    assert.deepEqual([...first.logs, ...second.logs], []);
  },
);
