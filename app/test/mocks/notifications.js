const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

const listeners = new Set();
let foregroundHandler;
let lastResponse;

/** What the phone holds, and what its user does. The app is always in the foreground. */
export const phone = {
  reset() {
    Object.assign(phone, { allows: true, granted: false, shown: [] });
    Object.assign(phone, { scheduled: new Map(), channels: new Map() });
    lastResponse = null;
  },
  tap(request) {
    lastResponse = { notification: { request } };
    listeners.forEach((listener) => listener({ notification: { request } }));
  },
};
phone.reset();

export function setNotificationHandler(handler) {
  foregroundHandler = handler;
}

export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  phone.channels.set(id, channel);
});

export const getPermissionsAsync = async () => ({ granted: phone.granted });

export const requestPermissionsAsync = jest.fn(async () => {
  phone.granted = phone.allows;
  return getPermissionsAsync();
});

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const request = { identifier, content, trigger: parseTrigger(trigger) };
  if (request.trigger?.type === 'date') {
    // As DateTriggerRecord does on iOS.
    if (Math.floor(request.trigger.timestamp / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    phone.scheduled.set(identifier, request);
  } else {
    const behaviour = await foregroundHandler?.handleNotification({ request });
    if (phone.granted && behaviour?.shouldShowBanner) phone.shown.push(request);
  }
  return identifier;
}

export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();

export async function dismissAllNotificationsAsync() {
  phone.shown = [];
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}
