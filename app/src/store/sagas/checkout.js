// Authorise, upload, capture. The draft's id is the application's, and the server charges an id
// once, so every step here can be repeated after a timeout or a crash.
import { readDetails, thaiDate } from '@arrival-card/core';
import { call, put, select } from 'redux-saga/effects';
import * as api from '../../services/api';
import { now } from '../../services/clock';
import { pay } from '../../services/payment';
import { drafts, syncRequested } from '../slices';
import { accept } from './applications';
import { untilSaved } from './persistence';

const orNull = (status) => (failure) =>
  failure.status === status ? null : Promise.reject(failure);

async function uploadAndCapture(draft) {
  const path = `/applications/${draft.id}`;
  const known = await api.get(path).catch(orNull(404));
  if (known && known.status !== 'draft') return known;
  const details = readDetails(draft, { today: thaiDate(now()) }).value;
  // A capture that is under way locks the details, and `pay` then says how it stands.
  await (known ? api.put(path, details).catch(orNull(409)) : api.post('/applications', details));
  return api.post(`${path}/pay`, { paymentIntentId: draft.paymentIntentId });
}

/** Until the server says yes or no, the draft keeps its intent and cannot be edited. */
function* finishCheckout(draft) {
  try {
    yield* accept(yield call(uploadAndCapture, draft));
  } catch (failure) {
    if (!failure.refused) throw failure;
    yield put(drafts.patch({ id: draft.id, paymentIntentId: null, paymentFailure: failure }));
  }
}

export function* checkOut(id, quote) {
  yield put(drafts.patch({ id, paymentFailure: null, speed: quote.speed }));
  const reviewed = yield select((state) => state.drafts[id]);
  const { result, paymentIntentId } = yield call(pay, quote);
  if (result !== 'success') {
    yield put(drafts.patch({ id, paymentFailure: { code: `payment_${result}` } }));
    return;
  }
  yield put(drafts.put({ [id]: { ...reviewed, paymentIntentId } }));
  yield* untilSaved((state) => state.drafts[id]?.paymentIntentId === paymentIntentId);
  yield put(syncRequested());
}

export function* finishCheckouts() {
  for (const draft of Object.values(yield select((state) => state.drafts))) {
    if (draft.paymentIntentId) yield* finishCheckout(draft);
  }
}
