// The real command, as a process that a test can kill.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { afterTest, clientsOf } from './server.js';

export const COMMAND = fileURLToPath(new URL('../../bin/arrival-card.js', import.meta.url));

export async function runCommand(args, env, input = '') {
  const child = spawn(process.execPath, [COMMAND, ...args], { env });
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, code };
}

/** Runs a Node script until it prints its address. Gives `{ url, output, pid, kill() }`. */
export async function spawnServer(args, env) {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const early = exited.then(() =>
    Promise.reject(new Error('The server ended before it was ready.')),
  );
  const output = String(await Promise.race([once(child.stdout, 'data'), early]));
  const kill = () => child.kill('SIGKILL') && exited;
  return { url: /http:\/\/[\d.:]+/.exec(output)[0], output, pid: child.pid, kill };
}

export async function startProcess(t, env) {
  let server = await spawnServer([COMMAND, 'serve'], env);
  afterTest(t, () => server.kill());
  return {
    ...clientsOf(() => server.url),
    output: () => server.output,
    kill: () => server.kill(),
    async restart() {
      await server.kill();
      server = await spawnServer([COMMAND, 'serve'], env);
    },
  };
}

/** Waits for `check` to give something true, and gives that. */
export async function eventually(check) {
  for (let tries = 0; tries < 1200; tries += 1) {
    const result = await check();
    if (result) return result;
    await sleep(50);
  }
  throw new Error(`This never came true: ${check}`);
}
