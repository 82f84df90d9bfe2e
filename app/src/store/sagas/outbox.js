import { SCOPES } from '@arrival-card/core';
import { randomUUID } from 'expo-crypto';
import { call, delay, put, race, select, take } from 'redux-saga/effects';
import * as api from '../../services/api';
import { now } from '../../services/clock';
import { selectOutbox } from '../selectors';
import { outbox, session, syncRequested } from '../slices';
import { accept } from './applications';
import { untilSaved } from './persistence';
import { acceptMessages } from './threads';

/** How long a form waits for the server's answer before it leaves the request in the outbox. */
const ANSWER_WAIT = 2500;

const PATHS = { change: 'changes', message: 'messages' };

function* enqueue({ body, ...item }) {
  const id = randomUUID();
  const last = (yield select(selectOutbox)).slice(-1)[0];
  const order = (last?.order ?? 0) + 1;
  yield put(outbox.put({ [id]: { ...item, id, order, createdAt: now(), body: { ...body, id } } }));
  yield* untilSaved((state) => id in state.outbox);
  yield put(syncRequested());
  return id;
}

export function* sendMessage(applicationId, body) {
  yield* enqueue({ type: 'message', applicationId, body: { body } });
}

/** Throws a refusal that comes at once, so that the form can show it at its field. */
export function* submitChange(applicationId, request, summary) {
  const id = yield* enqueue({ type: 'change', applicationId, body: request, ...summary });
  if (yield select((state) => state.session.online && id in state.outbox)) {
    const isOutcome = ({ type, payload }) =>
      (type === outbox.remove.type && payload === id) ||
      (type === outbox.patch.type && payload.id === id);
    yield race([take(isOutcome), delay(ANSWER_WAIT)]);
  }
  const failure = yield select((state) => state.outbox[id]?.failure);
  if (!failure?.refused) return;
  yield put(outbox.remove(id));
  throw failure;
}

export function* retry(id) {
  yield put(outbox.patch({ id, failure: null }));
  yield put(syncRequested());
}

/**
 * Later requests about the same thing were made on top of this one. Sent without it, they would mix
 * old and new details, so they wait for the traveller to look at them again.
 */
function* holdFollowers(item) {
  const follows = (other) =>
    other.order > item.order &&
    other.applicationId === item.applicationId &&
    other.travellerId === item.travellerId &&
    SCOPES[other.body.kind] === SCOPES[item.body.kind];
  for (const { id } of (yield select(selectOutbox)).filter(follows)) {
    yield put(outbox.patch({ id, failure: { code: 'invalid', refused: true } }));
  }
}

export function* deleteRequest(item) {
  if (!item.failure?.refused) yield* holdFollowers(item);
  yield put(outbox.remove(item.id));
}

function* deliver(item) {
  const { id, type, applicationId, body } = item;
  yield put(session.set({ sending: id }));
  try {
    const answer = yield call(api.post, `/applications/${applicationId}/${PATHS[type]}`, body);
    yield* type === 'change' ? accept(answer) : acceptMessages(applicationId, [answer]);
    yield put(outbox.remove(id));
  } catch (error) {
    const failure = api.toFailure(error);
    yield put(outbox.patch({ id, failure: failure.code === 'offline' ? null : failure }));
    // Nothing may overtake an item that can still go through.
    if (!failure.refused) throw failure;
    if (type === 'change' && failure.code !== 'no_change') yield* holdFollowers(item);
  } finally {
    yield put(session.set({ sending: null }));
  }
}

export const selectNextToSend = (state) =>
  selectOutbox(state).find(({ failure }) => !failure?.refused);

/** Sends in order. Each item carries its id, so one that is sent twice counts once. */
export function* flushOutbox() {
  for (let item = yield select(selectNextToSend); item; item = yield select(selectNextToSend)) {
    yield* deliver(item);
  }
}
