import { call, put, select, take } from 'redux-saga/effects';
import i18n from '../../i18n';
import { formatDate, friendlyName } from '../../i18n/format';
import NotificationService from '../../services/notifications';
import { selectExpiryAlerts } from '../selectors';
import { device, syncRequested } from '../slices';

const ALERT_HOUR = 'T10:00:00';

/** Asks for permission when there is first something to tell. Gives whether we have it. */
export function* register() {
  if (yield select((state) => state.device.pushToken)) return true;
  const channelName = i18n.t('settings.notifications');
  const pushToken = yield call(NotificationService.register, { channelName });
  if (!pushToken) return false;
  yield put(device.put({ pushToken }));
  yield put(syncRequested());
  return true;
}

export function* announce(events) {
  try {
    if (events.length === 0 || !(yield select((state) => state.settings.notifications))) return;
    if (!(yield* register())) return;
    for (const { id, kind, applicationId, reference } of events) {
      yield call(NotificationService.notify, {
        id,
        title: i18n.t(`events.${kind}`),
        body: i18n.t('tracker.title', { reference }),
        data: { applicationId, kind },
      });
    }
  } catch {
    // The Tracker shows the same news.
  }
}

function wantedAlerts(state) {
  if (!state.settings.expiryAlerts) return [];
  return selectExpiryAlerts(state).map(({ traveller, date }) => ({
    id: `expiry-${traveller.id}`,
    at: new Date(date + ALERT_HOUR).getTime(),
    title: i18n.t('settings.expiryAlertTitle'),
    body: i18n.t('settings.expiryAlertBody', {
      name: friendlyName(traveller),
      date: formatDate(traveller.passportExpiry, 'longDate'),
    }),
  }));
}

/** Moves the scheduled alerts whenever a passport, a setting or the permission changes. */
export function* keepExpiryAlerts() {
  for (let seen = []; ;) {
    const state = yield select();
    const inputs = [state.applications, state.settings, state.device.pushToken];
    if (inputs.every((input, index) => input === seen[index])) {
      yield take('*');
      continue;
    }
    seen = inputs;
    // A failure is mended by the next change, or the next start.
    yield NotificationService.setAlerts(wantedAlerts(state)).catch(() => {});
  }
}
