// Files are read in a process of their own. It needs more memory than the rest of the server,
// which a thread would never fully give back, and a file that crashes it harms nothing else.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { RuleError } from '#core';

const READ_TIMEOUT = 30_000;
const IDLE_TIMEOUT = 30_000;
const SCRIPT = new URL('./readerProcess.js', import.meta.url);
const OPTIONS = {
  execArgv: [],
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
};

/** `read(bytes, { preview })` gives `{ type, codes, pages }`. Files are read one at a time. */
export function createDocumentReader() {
  let reader;
  let idleTimer;
  let lastRead = Promise.resolve();

  function stop() {
    clearTimeout(idleTimer);
    reader?.child.kill('SIGKILL');
    reader = undefined;
  }

  function start() {
    const child = fork(SCRIPT, OPTIONS);
    const ended = new AbortController();
    const onEnd = () => ended.abort();
    child.on('error', onEnd).on('exit', onEnd);
    return { child, ended: ended.signal };
  }

  async function ask(task) {
    clearTimeout(idleTimer);
    if (!reader || reader.ended.aborted) reader = start();
    const { child, ended } = reader;
    const readTimer = setTimeout(stop, READ_TIMEOUT);
    try {
      child.send(task);
      return (await once(child, 'message', { signal: ended }))[0];
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
      const message = `Reading the file failed, or took over ${READ_TIMEOUT / 1000} seconds.`;
      return { refusal: { code: 'unreadable_file', message, status: 422 } };
    } finally {
      clearTimeout(readTimer);
      idleTimer = setTimeout(stop, IDLE_TIMEOUT).unref();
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
