import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'updates';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function register({ channelName }) {
  try {
    // Android 13 asks for permission only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? `local-${randomUUID()}` : null;
  } catch {
    return null;
  }
}

async function schedule({ id, title, body, data = {} }, trigger) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { channelId, ...trigger },
  });
}

const notify = (notification) => schedule(notification);

function onEvent(handler) {
  const deliver = (response) => {
    // Or the next listener would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  // A saga's event channel drops what is emitted while it is still subscribing.
  const launchCheck = setTimeout(() => {
    const launch = Notifications.getLastNotificationResponse();
    if (launch) deliver(launch);
  });
  return () => {
    clearTimeout(launchCheck);
    subscription.remove();
  };
}

async function setAlerts(alerts) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const alert of alerts) {
    // iOS rounds the time down to a second, and throws unless that is still ahead.
    if (alert.at < Date.now() + 2000) continue;
    await schedule(alert, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alert.at,
    });
  }
}

async function clear() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

const NotificationService = { register, notify, onEvent, setAlerts, clear };

export default NotificationService;
