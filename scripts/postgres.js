// A throwaway PostgreSQL cluster for tests and benchmarks, from the system's own binaries.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds initdb and pg_ctl, or undefined where PostgreSQL is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...versions.sort((a, b) => b - a).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

export async function sparePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
async function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** Gives `{ url, stop() }`, and `crash()` and `restart()` for tests of an outage. */
export async function startPostgres() {
  const binaries = findPostgres();
  if (!binaries)
    throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const folder = mkdtempSync(join(tmpdir(), 'arrival-card-postgres-'));
  const owner = await clusterOwner();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const tool = (name, ...args) =>
    run(join(binaries, name), ['-D', join(folder, 'data'), ...args], { ...owner, cwd: folder });

  const port = await sparePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const restart = () => tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => tool('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await restart();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    restart,
    async stop() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
