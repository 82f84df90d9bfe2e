import { call, put, select } from 'redux-saga/effects';
import { getBytes } from '../../services/api';
import { removeCardFiles, saveCardFiles, storedCardIds } from '../../services/cardFiles';
import { session } from '../slices';

export function* listStoredCards() {
  yield put(session.set({ storedCards: yield call(storedCardIds) }));
}

/** Downloads each new card, then drops the files of those that were replaced. */
export function* storeCards() {
  const { applications, session: current } = yield select();
  const cards = Object.values(applications).flatMap((application) => application.cards);
  const replaced = current.storedCards.filter((id) => !cards.some((card) => card.id === id));
  const missing = cards.filter(({ id }) => !current.storedCards.includes(id));
  let failed = false;
  for (const card of missing) {
    try {
      yield call(saveCardFiles, card, getBytes);
      yield* listStoredCards();
    } catch {
      failed = true;
    }
  }
  // An application that could not be read may own those files.
  if (failed || current.unreadable > 0 || replaced.length === 0) return;
  for (const id of replaced) yield call(removeCardFiles, id);
  yield* listStoredCards();
}
