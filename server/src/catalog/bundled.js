import { readFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';

const ITEMS_PER_TURN = 200;

/** Runs `load` at first use only, so that nothing slows the server's start. */
export function lazy(load) {
  let loaded;
  return () => (loaded ??= load());
}

/** Maps a long list a little at a time, so that other requests are answered meanwhile. */
export async function mapInTurns(items, transform) {
  const results = [];
  for (const item of items) {
    if (results.push(transform(item)) % ITEMS_PER_TURN === 0) await nextTurn();
  }
  return results;
}

export function readBundledTable(name) {
  const text = readFileSync(new URL(`./tables/${name}.csv`, import.meta.url), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const uniqueBy = (items, keyOf) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

/** Each airline with its main services. A service is "number origin [destination]". */
export const bundledAirlines = lazy(() =>
  readBundledTable('airlines').map(({ code, name, services }) => ({
    code,
    name,
    services: services.split(';').map((service) => {
      const [digits, origin, destination = 'BKK'] = service.split(' ');
      return { carrier: code, number: code + digits, origin, destination };
    }),
  })),
);

export const bundledServices = lazy(() => bundledAirlines().flatMap(({ services }) => services));
