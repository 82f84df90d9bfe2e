import { DAY } from '@arrival-card/core';
import { AppState } from 'react-native';
import { buffers, channel, eventChannel } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import * as api from '../../services/api';
import { now } from '../../services/clock';
import { watchConnectivity } from '../../services/connectivity';
import { deviceProfile } from '../../services/device';
import { device, session, syncRequested, unread } from '../slices';
import { accept, refresh } from './applications';
import { storeCards } from './cards';
import { finishCheckouts } from './checkout';
import { announce } from './notifications';
import { flushOutbox } from './outbox';
import { refreshThread } from './threads';

const POLL = { watching: 2000, retrying: 5000, idle: 60_000 };

function* updateProfile() {
  const { pushToken = null, profile: sent } = yield select((state) => state.device);
  const profile = { ...deviceProfile(), pushToken };
  if (JSON.stringify(profile) === JSON.stringify(sent)) return;
  yield call(api.put, '/devices/me', profile);
  yield put(device.put({ profile }));
}

function* markUnread({ id, applicationId }) {
  const ids = yield select((state) => state.unread[applicationId] ?? []);
  yield put(unread.put({ [applicationId]: [...new Set([...ids, id])] }));
}

const idsOf = (events) => new Set(events.map(({ applicationId }) => applicationId));

/** The cursor moves only after what the events changed is stored, so a failure skips nothing. */
function* readEvents() {
  const after = yield select((state) => state.device.cursor);
  const { items, cursor, more } = yield call(api.get, '/events', { after });
  const replies = items.filter(({ kind }) => kind === 'message');
  for (const id of idsOf(items.filter(({ kind }) => kind !== 'message'))) yield* refresh(id);
  for (const id of idsOf(replies)) yield* refreshThread(id);
  const watching = yield select((state) => state.session.watching);
  const isOnScreen = (event) =>
    replies.includes(event) && watching?.thread && watching.id === event.applicationId;
  // With no cursor, as after a reinstall, the feed starts with history that is no longer news.
  const isHistory = ({ at }) => after === undefined && now() - Date.parse(at) > DAY;
  const news = items.filter((event) => !isOnScreen(event) && !isHistory(event));
  for (const reply of replies.filter((event) => !isOnScreen(event))) yield* markUnread(reply);
  if (cursor !== after) yield put(device.put({ cursor }));
  return more ? [...news, ...(yield* readEvents())] : news;
}

function* syncOnce(everything) {
  if (!(yield call(api.isRegistered))) return [];
  const errors = [];
  // A payment or a request that is stuck must not keep a finished card from arriving.
  for (const send of [finishCheckouts, flushOutbox, updateProfile]) {
    try {
      yield* send();
    } catch (error) {
      if (error.code === 'offline') throw error;
      errors.push(error);
    }
  }
  yield put(session.set({ stuck: errors.length > 0 }));
  if (everything) {
    for (const application of yield call(api.getAll, '/applications')) yield* accept(application);
  }
  const watching = yield select((state) => state.session.watching);
  if (watching && !everything) yield* refresh(watching.id);
  return yield* readEvents();
}

/** A server that has lost this device can take it again, if the phone has nothing to lose. */
function* recover(error) {
  const { applications, drafts } = yield select();
  const hasStake =
    Object.keys(applications).length > 0 ||
    Object.values(drafts).some((one) => one.paymentIntentId);
  if (error.status !== 401 || hasStake) return;
  yield call(api.forgetDevice);
  yield put(device.put({ cursor: undefined, profile: undefined }));
}

function* watchSurroundings() {
  const changes = eventChannel((emit) => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') emit(syncRequested({ everything: true }));
    });
    const stopReach = api.onReach((online) => emit(session.set({ online })));
    const stopNetwork = watchConnectivity((online) => {
      emit(session.set({ online }));
      if (online) emit(syncRequested());
    });
    return () => [() => foreground.remove(), stopReach, stopNetwork].forEach((stop) => stop());
  }, buffers.expanding());
  try {
    for (;;) yield put(yield take(changes));
  } finally {
    changes.close();
  }
}

// Apart from the sync itself, so that a slow download never holds up a correction.
function* downloadCards(triggers) {
  for (;;) {
    yield take(triggers);
    yield* storeCards();
  }
}

/** Keeps the phone in step with the server, one exchange at a time. */
export function* keepInSync() {
  const requests = yield actionChannel(syncRequested, buffers.sliding(1));
  const downloads = channel(buffers.sliding(1));
  let everything = true;
  yield takeEvery(syncRequested, ({ payload }) => (everything ||= Boolean(payload?.everything)));
  yield fork(watchSurroundings);
  yield fork(downloadCards, downloads);
  for (;;) {
    try {
      const wanted = everything;
      yield fork(announce, yield* syncOnce(wanted));
      if (wanted) everything = false;
      yield put(session.set({ syncError: null }));
      yield put(downloads, true);
    } catch (error) {
      yield put(session.set({ syncError: error.code ?? 'unknown' }));
      yield* recover(error);
    }
    const { watching, syncError, stuck, online } = yield select((state) => state.session);
    const troubled = syncError || stuck || !online;
    const pause = troubled ? POLL.retrying : watching ? POLL.watching : POLL.idle;
    do {
      const { request } = yield race({ request: take(requests), timeout: delay(pause) });
      if (request) break;
    } while (AppState.currentState === 'background');
  }
}
