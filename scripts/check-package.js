// Installs the packed tarball outside the checkout, and checks that it serves all three parts.
// With an argument, such as a git URL, installs that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { sparePort } from './postgres.js';
import { ROOT } from './shell.js';

const folder = mkdtempSync(path.join(tmpdir(), 'arrival-card-package-'));
// Under `npm test`, npm's own variables would point the inner npm back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });

function pack() {
  npm(ROOT, 'pack', '--loglevel', 'warn', '--pack-destination', folder);
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

async function checkServes(command) {
  const port = await sparePort();
  const server = spawn(command, ['serve'], { cwd: folder, env: { ...env, PORT: port } });
  const errors = text(server.stderr);
  const get = (route) => fetch(`http://127.0.0.1:${port}${route}`);
  try {
    await new Promise((resolve, reject) => {
      server.stdout.on('data', (chunk) => `${chunk}`.includes('/console/') && resolve());
      server.on('exit', async () => reject(new Error(await errors)));
    });
    assert.equal((await get('/health')).status, 200);
    for (const site of ['/app/', '/console/']) {
      const [, script] = (await (await get(site)).text()).match(/<script[^>]* src="([^"]+)"/);
      assert.match((await get(script)).headers.get('content-type'), /javascript/);
    }
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"locale":"de","currency":"EUR"}',
    };
    const { installToken } = await (await fetch(`http://127.0.0.1:${port}/devices`, post)).json();
    const places = await fetch(`http://127.0.0.1:${port}/places?q=patong`, {
      headers: { authorization: `Bearer ${installToken}` },
    });
    assert.equal((await places.json()).items[0].province, 'Phuket');
  } finally {
    server.kill();
  }
}

try {
  const source = process.argv[2] ?? pack();
  writeFileSync(path.join(folder, 'package.json'), '{ "private": true }');
  npm(folder, 'install', '--loglevel', 'error', source);
  assert.ok(!existsSync(path.join(folder, 'node_modules/expo')), 'Expo was installed');
  const command = path.join(folder, 'node_modules/.bin/arrival-card');
  assert.match(`${execFileSync(command, ['--help'])}`, /serve[^]*import[^]*backup/);
  await checkServes(command);
  console.log('The package installs, and serves the API, the app and the console.');
} finally {
  rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
}
