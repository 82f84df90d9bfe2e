// What the latest answers say about the server: whether it is there, knows us, and what time it has.
import { MINUTE } from '@arrival-card/core';
import { useSyncExternalStore } from 'react';

let state = { offline: false, signedOut: false, minute: 0 };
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
  setConnection({ minute: Math.floor(time / MINUTE) });
}

export const serverNow = () => Date.now() + clockOffset;

/** The server's time, for a component that must be drawn again as it passes. */
export function useServerNow() {
  useConnection();
  return serverNow();
}
