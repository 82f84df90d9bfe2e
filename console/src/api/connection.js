// What the latest answers say about the server: whether it is there, knows us, and what time it has.
import { useSyncExternalStore } from 'react';

let state = { offline: false, signedOut: false };
let clockOffset = 0;
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setConnection(news) {
  if (Object.entries(news).every(([name, value]) => state[name] === value)) return;
  state = { ...state, ...news };
  listeners.forEach((listener) => listener());
}

export const useConnection = () => useSyncExternalStore(subscribe, () => state);

export function setServerTime(time) {
  clockOffset = time - Date.now();
}

export const serverNow = () => Date.now() + clockOffset;
