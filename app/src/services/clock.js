// Deadlines are the server's, so the app follows its clock and not a phone's that may be wrong.
const TOLERANCE = 5000;
const listeners = new Set();
let offset = 0;

export const now = () => Date.now() + offset;

export function setServerTime(serverTime) {
  if (!serverTime || Math.abs(serverTime - now()) < TOLERANCE) return;
  offset = serverTime - Date.now();
  listeners.forEach((listener) => listener());
}

export function onClockCorrected(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
