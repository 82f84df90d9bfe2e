import { advanceDue } from '../applications/scheduler.js';
import { sendEmail } from '../mail/send.js';
import { finishCapture } from '../payments/capture.js';
import { voidUnused } from '../payments/intents.js';
import { sendRefund } from '../payments/refunds.js';
import { createLane } from './lane.js';

const POLL_INTERVAL = 250;

const HANDLERS = { email: sendEmail, refund: sendRefund, capture: finishCapture, void: voidUnused };

/** Does due work in the background. Any number of servers may do so at once. */
export function startWorker(services) {
  let stopped = false;
  let lastFailure;
  const lanes = ['money', 'mail'].map((name) => createLane(services, name, HANDLERS, poll));
  const steps = [() => advanceDue(services), ...lanes.map((lane) => lane.startDue)];
  const rounds = new Map();
  const running = () => lanes.flatMap((lane) => lane.running());

  /** Repeats a step until it finds nothing, and says whether it found anything. */
  async function repeat(step) {
    let found = false;
    while (!stopped && (await step())) found = true;
    return found;
  }

  function round(step) {
    if (!rounds.has(step))
      rounds.set(
        step,
        repeat(step).finally(() => rounds.delete(step)),
      );
    return rounds.get(step);
  }

  function poll() {
    Promise.all(steps.map(round)).then(
      () => (lastFailure = undefined),
      (error) => {
        if (error.message !== lastFailure)
          services.log(`Due work is waiting: ${error.message || error.code}`);
        lastFailure = error.message;
      },
    );
  }

  const timer = setInterval(poll, POLL_INTERVAL);
  poll();

  return {
    async runDueWork() {
      for (let busy = true; busy;) {
        // A round that is under way may have read the clock before the caller moved it.
        await Promise.allSettled(rounds.values());
        const unfinished = running();
        await Promise.all(unfinished);
        const found = await Promise.all(steps.map(round));
        busy = unfinished.length > 0 || found.includes(true) || running().length > 0;
      }
    },

    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.allSettled(rounds.values());
      await Promise.all(running());
    },
  };
}
