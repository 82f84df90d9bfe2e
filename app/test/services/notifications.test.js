import { Platform } from 'react-native';
import NotificationService from '../../src/services/notifications';
import { phone, requestPermissionsAsync } from '../mocks/notifications';

const DAY = 86_400_000;
const ready = { id: 'event-1', title: 'Ready', body: 'Open it', data: { applicationId: 'a1' } };
const alertIn = (id, ms) => ({ id, at: Date.now() + ms, title: 'Passport', body: 'Renew it' });
const register = () => NotificationService.register({ channelName: 'Updates' });

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
});
afterEach(() => jest.restoreAllMocks());

test('once allowed, there is a token, and notifications show in the foreground', async () => {
  expect(await register()).toMatch(/^local-[\da-f-]{36}$/);
  await NotificationService.notify(ready);
  const { id, ...content } = ready;
  expect(phone.shown).toEqual([{ identifier: id, content, trigger: null }]);
});

test('once refused, there is no token, and nothing is raised', async () => {
  phone.allows = false;
  expect(await register()).toBeNull();
  await NotificationService.notify(ready);
  await NotificationService.setAlerts([alertIn('passport', DAY)]);
  expect(phone.shown).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
});

test('a failing permission request gives no token', async () => {
  requestPermissionsAsync.mockRejectedValueOnce(new Error('No activity'));
  expect(await register()).toBeNull();
});

test('Android has its channel before it is asked, and alerts use it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestPermissionsAsync.mockImplementationOnce(async () => {
    phone.granted = phone.channels.size > 0;
    return { granted: phone.granted };
  });
  expect(await register()).not.toBeNull();
  await NotificationService.setAlerts([alertIn('passport', DAY)]);
  const { channelId } = phone.scheduled.get('passport').trigger;
  expect(phone.channels.get(channelId).name).toBe('Updates');
});

test('alerts replace earlier ones, and those already due are left out', async () => {
  await register();
  await NotificationService.setAlerts([alertIn('old', DAY)]);
  const next = alertIn('new', 200 * DAY);
  await NotificationService.setAlerts([alertIn('past', -DAY), alertIn('now', 1), next]);
  expect([...phone.scheduled.keys()]).toEqual(['new']);
  expect(phone.scheduled.get('new').trigger.timestamp).toBe(next.at);
});

test('taps reach the handler until it unsubscribes', () => {
  const handler = jest.fn();
  const unsubscribe = NotificationService.onEvent(handler);
  phone.tap({ content: ready });
  jest.runOnlyPendingTimers();
  unsubscribe();
  phone.tap({ content: ready });
  expect(handler.mock.calls).toEqual([[ready.data]]);
});

test('the tap that launched the app is delivered once, after subscribing has returned', () => {
  phone.tap({ content: ready });
  const handler = jest.fn();
  const subscriptions = [1, 2].map(() => NotificationService.onEvent(handler));
  expect(handler).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();
  expect(handler.mock.calls).toEqual([[ready.data]]);
  subscriptions.forEach((unsubscribe) => unsubscribe());
});

test('clear removes what is shown and what is scheduled', async () => {
  await register();
  await NotificationService.notify(ready);
  await NotificationService.setAlerts([alertIn('passport', DAY)]);
  await NotificationService.clear();
  expect(phone.shown).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
});
