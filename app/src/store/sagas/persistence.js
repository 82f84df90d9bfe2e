import { call, delay, put, race, select, take } from 'redux-saga/effects';
import { now } from '../../services/clock';
import { readAll, removeRecord, writeRecord } from '../../services/storage';
import { isExpired } from '../draft';
import { drafts, restored, saved, session, STORED } from '../slices';

const RETRY_DELAY = 3000;
const COLLECTIONS = Object.keys(STORED);

const hasDetails = (value) =>
  Boolean(value?.travellers?.map && value.flightLegs?.map && value.accommodation);

// Valid JSON of the wrong shape would take a whole screen down with it.
const IS_WHOLE = {
  drafts: hasDetails,
  applications: (value) =>
    hasDetails(value) && Boolean(value.timeline && value.changes && value.cards && value.rules),
  outbox: (value) => Boolean(value?.body),
  threads: Array.isArray,
  unread: Array.isArray,
};

/** Loads what the phone holds, and gives the state that matches it. */
export function* restore() {
  const { records, unreadable } = yield call(
    readAll,
    (collection, value) => IS_WHOLE[collection]?.(value) ?? true,
  );
  const collections = {};
  for (const { collection, id, value } of records) (collections[collection] ??= {})[id] = value;
  yield put(restored(collections));
  yield put(session.set({ unreadable }));
  const stored = yield select();
  for (const draft of Object.values(stored.drafts)) {
    if (isExpired(draft, now())) yield put(drafts.remove(draft.id));
  }
  return stored;
}

async function writeDifference(before, after) {
  const changed = COLLECTIONS.filter((name) => before[name] !== after[name]);
  const records = changed.flatMap((name) =>
    Object.keys({ ...before[name], ...after[name] })
      .filter((id) => before[name][id] !== after[name][id])
      .map((id) => [name, id, after[name][id]]),
  );
  // Additions first: a draft goes only once the application that replaces it is safe.
  await Promise.all(
    records.filter(([, , value]) => value !== undefined).map((record) => writeRecord(...record)),
  );
  await Promise.all(
    records.filter(([, , value]) => value === undefined).map((record) => removeRecord(...record)),
  );
}

/** Writes every change to the phone as it happens. A failed write is shown, and tried again. */
export function* keepSaved(stored) {
  for (let written = stored; ;) {
    const state = yield select();
    if (COLLECTIONS.every((name) => written[name] === state[name])) {
      yield take(({ type }) => type !== saved.type);
      continue;
    }
    try {
      yield call(writeDifference, written, state);
      written = state;
      yield put(session.set({ saveFailed: false }));
      yield put(saved(state));
    } catch {
      yield put(session.set({ saveFailed: true }));
      yield delay(RETRY_DELAY);
    }
  }
}

/** Waits until the phone has stored a state that passes `test`, or has failed to. */
export function* untilSaved(test) {
  yield race([
    take((action) => saved.match(action) && test(action.payload)),
    take((action) => session.set.match(action) && action.payload.saveFailed),
  ]);
}
