import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell.js';

function filesIn(source) {
  const full = path.join(ROOT, source);
  return statSync(full).isDirectory()
    ? readdirSync(full)
        .sort()
        .flatMap((name) => filesIn(`${source}/${name}`))
    : [source];
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn).filter((name) => !name.includes('/generated/'))) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Says what it is doing and does `work`, unless `output` was made from these same sources. */
export async function whenStale({ output, sources, saying }, work) {
  const stamp = path.join(ROOT, output, '.sources');
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.log(saying);
  await work();
  writeFileSync(stamp, current);
}
