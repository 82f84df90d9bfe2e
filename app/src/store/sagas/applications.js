import { call, put, select } from 'redux-saga/effects';
import * as api from '../../services/api';
import { selectApplication } from '../selectors';
import { applications, drafts, syncRequested } from '../slices';

/** Stores what the server says of an application, unless a later answer has overtaken it. */
export function* accept(application) {
  if (application.status === 'draft') return;
  const known = yield select(selectApplication, application.id);
  if (known && known.timeline.length > application.timeline.length) return;
  if (JSON.stringify(known) !== JSON.stringify(application)) {
    yield put(applications.put({ [application.id]: application }));
  }
  if (yield select((state) => state.drafts[application.id]))
    yield put(drafts.remove(application.id));
}

export function* refresh(id) {
  yield* accept(yield call(api.get, `/applications/${id}`));
}

// These have deadlines, so they are never queued: the traveller learns the outcome now.
function* act(id, action) {
  try {
    yield* accept(yield call(api.post, `/applications/${id}/${action}`));
  } finally {
    yield put(syncRequested());
  }
}

export const cancelApplication = (id) => act(id, 'cancel');

export const undoChange = (id, changeId) => act(id, `changes/${changeId}/withdraw`);
