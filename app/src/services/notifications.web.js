import { randomUUID } from 'expo-crypto';

const ALERTS_KEY = 'arrival-card/alerts/v1';
// Alerts lie months ahead, and one long timeout would overflow after 24 days.
const CHECK_EVERY_MS = 30_000;

const handlers = new Set();
const shown = new Set();

async function register() {
  try {
    const permission = await Notification.requestPermission();
    return permission === 'granted' ? `local-${randomUUID()}` : null;
  } catch {
    return null;
  }
}

async function notify({ id, title, body, data = {} }) {
  if (window.Notification?.permission !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler(data));
    };
  } catch {
    // Chrome on Android lets only a service worker show notifications.
  }
}

function onEvent(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

function keepUpcoming(alerts, now) {
  const upcoming = alerts.filter(({ at }) => at > now);
  if (upcoming.length > 0) localStorage.setItem(ALERTS_KEY, JSON.stringify(upcoming));
  else localStorage.removeItem(ALERTS_KEY);
}

function raiseDueAlerts(now = Date.now()) {
  const alerts = JSON.parse(localStorage.getItem(ALERTS_KEY)) ?? [];
  keepUpcoming(alerts, now);
  alerts.filter(({ at }) => at <= now).forEach(notify);
}

async function setAlerts(alerts) {
  const now = Date.now();
  raiseDueAlerts(now);
  keepUpcoming(alerts, now);
}

async function clear() {
  localStorage.removeItem(ALERTS_KEY);
  shown.forEach((notification) => notification.close());
  shown.clear();
}

setTimeout(() => raiseDueAlerts());
setInterval(() => raiseDueAlerts(), CHECK_EVERY_MS);

const NotificationService = { register, notify, onEvent, setAlerts, clear };

export default NotificationService;
