// Bundles the passport reader into one HTML string for the phone's WebView. Hermes cannot turn a
// function back into its source, so the page has to be made ahead of time.
import { mkdir, writeFile } from 'node:fs/promises';
import { realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const SOURCES = new URL('../app/scanner-page/', import.meta.url);
const GENERATED = new URL('../app/src/generated/', import.meta.url);
const NO_NETWORK =
  "default-src 'none'; script-src 'unsafe-inline'; img-src data:; media-src mediastream:";

/** One of the reader's modules as a plain script, with its exports on the global `scanner`. */
export async function bundleScanner(module) {
  const entry = fileURLToPath(new URL(module, SOURCES));
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'warn',
    build: { write: false, lib: { entry, name: 'scanner', formats: ['iife'] } },
  });
  return output[0].code;
}

export async function scannerHtml() {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<link rel="icon" href="data:,">
<body bgcolor="black"><script>${await bundleScanner('webview.js')}</script></body>`;
}

export async function buildScanner() {
  const source = `export default ${JSON.stringify(await scannerHtml())};\n`;
  await mkdir(GENERATED, { recursive: true });
  await writeFile(new URL('scannerPage.js', GENERATED), source);
}

if (process.argv[1] && realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  await buildScanner();
}
