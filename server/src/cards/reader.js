import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { RuleError } from '#core';

const READ_TIMEOUT = 30_000;
// The thread holds a lot of memory, so it ends when no more files come.
const IDLE_TIMEOUT = 30_000;

/** `read(bytes, { preview })` gives `{ type, codes, pages }`. Files are read one at a time. */
export function createDocumentReader() {
  let thread;
  let idleTimer;
  let lastRead = Promise.resolve();

  async function stop() {
    clearTimeout(idleTimer);
    const stopping = thread;
    thread = undefined;
    await stopping?.terminate();
  }

  async function ask(task) {
    clearTimeout(idleTimer);
    // sharp has to be loaded by the main thread too, or it is unloaded with the worker's.
    await import('sharp');
    thread ??= new Worker(new URL('./readerThread.js', import.meta.url), { execArgv: [] });
    thread.postMessage(task);
    try {
      const [answer] = await once(thread, 'message', { signal: AbortSignal.timeout(READ_TIMEOUT) });
      idleTimer = setTimeout(stop, IDLE_TIMEOUT).unref();
      return answer;
    } catch (error) {
      await stop();
      if (error.name !== 'AbortError') throw error;
      const message = `The file could not be read in ${READ_TIMEOUT / 1000} seconds.`;
      return { refusal: { code: 'unreadable_file', message, status: 422 } };
    }
  }

  return {
    stop,
    async read(bytes, { preview = false } = {}) {
      const answer = lastRead.then(() => ask({ bytes, preview }));
      lastRead = answer.catch(() => {});
      const { result, refusal } = await answer;
      if (refusal) throw new RuleError(refusal.code, refusal.message, refusal);
      return result;
    },
  };
}
