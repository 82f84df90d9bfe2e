// What an operator has been shown of an application, and which changes they have yet to tick off.
// It is `{ revision, travellers: { [id]: { name, values, since } }, unchecked: [item] }`, where
// `since` is the revision that last changed that traveller's values.
import {
  differingFields,
  fullName,
  needsFiling,
  sameValue,
  TRAVELLER_FIELDS,
} from '@arrival-card/core';

function travellersOf({ travellers, filings, revision }, earlier = {}) {
  return Object.fromEntries(
    filings.map(({ travellerId, values }) => {
      const was = earlier[travellerId];
      const since = was && differingFields(was.values, values).length === 0 ? was.since : revision;
      const name = fullName(travellers.find(({ id }) => id === travellerId));
      return [travellerId, { name, values, since }];
    }),
  );
}

/** A value that the whole group shares gives one item, not one for each traveller. */
function differences(before, after) {
  const items = Object.keys({ ...before, ...after }).flatMap((id) => {
    const [was, now] = [before[id], after[id]];
    if (!was || !now) return { key: id, kind: now ? 'added' : 'removed', name: (now ?? was).name };
    return differingFields(was.values, now.values).map((field) => ({
      ...(TRAVELLER_FIELDS.includes(field)
        ? { key: `${id}.${field}`, travellerId: id, name: now.name }
        : { key: field }),
      kind: 'value',
      field,
      before: was.values[field],
      after: now.values[field],
    }));
  });
  return [...new Map(items.map((item) => [item.key, item])).values()];
}

/** An unticked value may still stand in the government form as it first was, so that is kept. */
function merge(earlier, news) {
  const items = new Map(earlier.map((item) => [item.key, item]));
  for (const item of news) {
    const was = items.get(item.key);
    const keepsFirst = was && !was.ticked && !sameValue(was.before, item.after);
    items.set(item.key, keepsFirst ? { ...item, before: was.before } : item);
  }
  return [...items.values()];
}

/** `seen` once `application` is on screen: undefined while there is nothing to file. */
export function observe(seen, application) {
  const { revision } = application;
  if (!needsFiling(application)) return undefined;
  if (!seen) {
    const isFileable = application.workDue || application.hold;
    return isFileable
      ? { revision, travellers: travellersOf(application), unchecked: [] }
      : undefined;
  }
  if (revision <= seen.revision) return seen;
  const travellers = travellersOf(application, seen.travellers);
  const news = differences(seen.travellers, travellers);
  const items = news.length > 0 ? news : [{ key: 'other', kind: 'other' }];
  return { revision, travellers, unchecked: merge(seen.unchecked, items) };
}

export const tick = (seen, key, ticked) => ({
  ...seen,
  unchecked: seen.unchecked.map((item) => (item.key === key ? { ...item, ticked } : item)),
});

/** Only what is ticked can be put behind one. */
export const acceptTicked = (seen) => ({
  ...seen,
  unchecked: seen.unchecked.filter(({ ticked }) => !ticked),
});
