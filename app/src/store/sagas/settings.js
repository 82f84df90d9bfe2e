import { createAction } from '@reduxjs/toolkit';
import { call, put, take } from 'redux-saga/effects';
import { switchLanguage } from '../../i18n';
import { settings, syncRequested } from '../slices';
import { register } from './notifications';

export const wipeRequested = createAction('wipeRequested');
export const wiped = createAction('wiped');

export function* chooseLanguage(language) {
  yield call(switchLanguage, language);
  yield put(settings.put({ language }));
  yield put(syncRequested());
}

/** Gives false where the phone's own settings block notifications. */
export function* switchAlerts(name, enabled) {
  yield put(settings.put({ [name]: enabled }));
  return !enabled || (yield* register());
}

export function* deleteLocalData() {
  yield put(wipeRequested());
  const { payload: error } = yield take(wiped);
  if (error) throw error;
}
