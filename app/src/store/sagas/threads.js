import { call, put, select } from 'redux-saga/effects';
import * as api from '../../services/api';
import { threads } from '../slices';

export function* acceptMessages(applicationId, messages) {
  const known = yield select((state) => state.threads[applicationId]);
  const ids = new Set(known?.map(({ id }) => id));
  const fresh = messages.filter(({ id }) => !ids.has(id));
  if (known && fresh.length === 0) return;
  yield put(threads.put({ [applicationId]: [...(known ?? []), ...fresh] }));
}

export function* refreshThread(applicationId) {
  yield* acceptMessages(
    applicationId,
    yield call(api.getAll, `/applications/${applicationId}/messages`),
  );
}
