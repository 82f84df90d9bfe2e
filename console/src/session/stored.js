// What outlives a reload, kept apart for each operator. It can hold passport details, so it expires.
import { DAY } from '@arrival-card/core';
import { useCallback } from 'react';
import useLocalStorageState from 'use-local-storage-state';
import { useOperator } from './operator.js';

const PREFIX = 'console.v1.';
const KEPT_FOR = 3 * DAY;

/** Like useState. Storing undefined removes the entry. */
export function useStored(name) {
  const key = `${PREFIX}${useOperator().id}.${name}`;
  const [entry, setEntry, { removeItem }] = useLocalStorageState(key, { storageSync: false });
  const store = useCallback(
    (value) => (value === undefined ? removeItem() : setEntry({ value, savedAt: Date.now() })),
    [removeItem, setEntry],
  );
  return [entry?.value, store];
}

function isFresh(key) {
  try {
    return Date.now() - JSON.parse(localStorage.getItem(key)).savedAt < KEPT_FOR;
  } catch {
    return false;
  }
}

function forget(isUnwanted) {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(PREFIX) && isUnwanted(key))
    .forEach((key) => localStorage.removeItem(key));
}

export const forgetExpired = () => forget((key) => !isFresh(key));

export const forgetEverything = () => forget(() => true);
