import { all, call, put, race, select, take } from 'redux-saga/effects';
import { phoneLanguage, switchLanguage } from '../../i18n';
import { forgetDevice } from '../../services/api';
import { clearCardFiles } from '../../services/cardFiles';
import NotificationService from '../../services/notifications';
import { removeAll } from '../../services/storage';
import { lookups } from '../lookups';
import { session } from '../slices';
import { listStoredCards } from './cards';
import { keepExpiryAlerts } from './notifications';
import { keepSaved, restore } from './persistence';
import { wiped, wipeRequested } from './settings';
import { keepInSync } from './sync';

function* start() {
  const stored = yield* restore();
  const language = (yield select((state) => state.settings.language)) ?? phoneLanguage();
  yield switchLanguage(language).catch(() => switchLanguage('en'));
  try {
    yield* listStoredCards();
  } catch {
    // The QR codes are in the applications, and the documents will be downloaded again.
  }
  yield put(session.set({ ready: true, startFailed: false, syncError: null }));
  return stored;
}

function* wipe() {
  try {
    // The token first: while it remains, the next sync would bring everything back.
    for (const remove of [forgetDevice, removeAll, clearCardFiles, NotificationService.clear])
      yield call(remove);
    yield put(lookups.util.resetApiState());
    return null;
  } catch {
    return { code: 'delete_failed' };
  }
}

export default function* rootSaga() {
  for (let wipeResult; ;) {
    let stored;
    try {
      stored = yield* start();
    } catch {
      // Starting empty would let new records overwrite ones that may be readable next time.
      yield put(session.set({ startFailed: true }));
      yield take(({ type, payload }) => type === session.set.type && payload.startFailed === false);
      continue;
    }
    if (wipeResult !== undefined) yield put(wiped(wipeResult));
    // Everything stops before a wipe, so that nothing under way writes its data back.
    yield race([
      take(wipeRequested),
      all([call(keepSaved, stored), call(keepInSync), call(keepExpiryAlerts)]),
    ]);
    wipeResult = yield* wipe();
  }
}
