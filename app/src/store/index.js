import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { lookups } from './lookups';
import rootSaga from './sagas';
import { sessionSlice, STORED } from './slices';

export function createStore() {
  const sagas = createSagaMiddleware();
  const slices = [...Object.values(STORED), sessionSlice, lookups];
  const store = configureStore({
    reducer: Object.fromEntries(slices.map(({ reducerPath, reducer }) => [reducerPath, reducer])),
    middleware: (defaults) => defaults().concat(lookups.middleware, sagas),
  });
  const root = sagas.run(rootSaga);

  // A saga that throws is logged with its error, so failures are handed back as values.
  function* attempt(saga, args) {
    try {
      return { value: yield* saga(...args) };
    } catch (error) {
      return { error };
    }
  }

  return {
    ...store,
    /** Runs a saga for a screen that waits for its `{ value }` or `{ error }`. */
    attempt: (saga, ...args) => sagas.run(attempt, saga, args).toPromise(),
    stop: () => root.cancel(),
  };
}
