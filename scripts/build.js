// Builds whatever is missing or older than its sources.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { whenStale } from './freshness.js';
import { ROOT, run } from './shell.js';

const SHARED = ['core/src', 'package-lock.json'];

function precompress(folder) {
  for (const name of readdirSync(path.join(ROOT, folder), { recursive: true })) {
    const file = path.join(ROOT, folder, name);
    if (/\.(js|css|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

await whenStale(
  {
    output: 'app/src/generated',
    sources: [
      ...SHARED,
      'app/scanner-page',
      'scripts/build-languages.js',
      'scripts/build-scanner.js',
      'app/src/locales',
    ],
    saying: 'Generating the language modules and the scanner page…',
  },
  async () => {
    (await import('./build-languages.js')).buildLanguages();
    await (await import('./build-scanner.js')).buildScanner();
  },
);

await whenStale(
  {
    output: 'console/dist',
    sources: [...SHARED, 'console/src', 'console/index.html', 'console/vite.config.js'],
    saying: 'Building the console…',
  },
  async () => {
    await run('npx vite build --logLevel warn', { folder: 'console' });
    precompress('console/dist');
  },
);

await whenStale(
  {
    output: 'app/dist/web',
    sources: [
      ...SHARED,
      'app/src',
      'app/scanner-page',
      'app/assets',
      'app/App.js',
      'app/index.js',
      'app/app.config.js',
      'app/metro.config.js',
    ],
    saying: 'Building the app for the web. The first time takes about a minute…',
  },
  async () => {
    await run('npx expo export --platform web --output-dir dist/web', { folder: 'app' });
    precompress('app/dist/web');
  },
);
