// The whole app on React Native's own components, offline, opened on records that format 1 wrote.
import { DAY } from '@arrival-card/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import Root from '../src/Root';
import { createStore } from '../src/store';
import { applications, settings } from '../src/store/slices';
import { phone } from './mocks/notifications';
import sample from './storage-format-1.json';

jest.mock('axios', () => ({
  create: () => ({ request: () => Promise.reject(new Error('No network')) }),
}));
jest.mock('expo-linking', () => ({ createURL: () => 'arrivalcard://', openURL: jest.fn() }));
jest.mock('../src/services/scanner/MrzCamera', () => () => null);

const keyIn = (collection) => Object.keys(sample).find((key) => key.includes(`/${collection}/`));
const application = sample[keyIn('applications')].value;
const savedAt = sample[keyIn('drafts')].value.updatedAt;
let store;

async function openApp({ daysLater = 0, overwritten = {} } = {}) {
  jest.useFakeTimers({ now: savedAt + daysLater * DAY, advanceTimers: true });
  phone.reset();
  phone.granted = true;
  await AsyncStorage.clear();
  const records = Object.entries(sample).map(([key, record]) => [
    key,
    overwritten[key] ?? JSON.stringify(record),
  ]);
  await AsyncStorage.multiSet(records);
  store = createStore();
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <Root />
      </Provider>
    </GestureHandlerRootView>,
  );
  await screen.findByText('My cards', {}, { timeout: 20_000 });
}

async function press(text) {
  const target = (await screen.findAllByText(text)).pop();
  await act(async () => fireEvent.press(target));
}

afterEach(() => {
  store.stop();
  jest.useRealTimers();
});

test('every record of format 1 opens whole', async () => {
  await openApp();
  for (const [key, { value }] of Object.entries(sample)) {
    const [collection, id] = key.split('/').slice(2);
    expect(store.getState()[collection][id]).toEqual(value);
  }
  await press('Odile Quillford');
  expect(await screen.findByDisplayValue('River Lodge')).toBeOnTheScreen();
});

test('the Tracker, the thread, a half-made edit and the cards all open from storage', async () => {
  await openApp();
  await press('Mira Quillford and 1 other');
  expect(await screen.findByText('Correction pending')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  await press('Changes');
  await press('You have an unfinished edit');
  expect(await screen.findByDisplayValue('99 Sil')).toBeOnTheScreen();
  await press('Submit request');
  await waitFor(() => expect(screen.getAllByText('Waiting to send')).toHaveLength(2), {
    timeout: 20_000,
  });
  await press('Support (1 new)');
  expect(await screen.findByText('Yes, this morning.')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Leave this screen'));
  await press('View cards');
  expect(await screen.findByText('Change not sent yet')).toBeOnTheScreen();
});

test.each(['{"format":1,"val', '{"format":2,"value":{}}', '{"format":1,"value":null}'])(
  'the unreadable record %s costs only itself, and is left alone',
  async (text) => {
    await openApp({ overwritten: { [keyIn('drafts')]: text } });
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('Mira Quillford and 1 other')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem(keyIn('drafts'))).toBe(text);
  },
);

test.each([
  [89, true],
  [91, false],
])('after %i days, a draft is kept: %s', async (daysLater, kept) => {
  await openApp({ daysLater });
  await waitFor(async () =>
    expect(Boolean(await AsyncStorage.getItem(keyIn('drafts')))).toBe(kept),
  );
  expect(Boolean(screen.queryByText('Odile Quillford'))).toBe(kept);
});

test('expiry alerts stand six months ahead, move with the passport, and go when switched off', async () => {
  const alertDays = () =>
    [...phone.scheduled.values()].map(({ trigger }) =>
      new Date(trigger.timestamp).toLocaleDateString('sv'),
    );
  await openApp();
  await waitFor(() => expect(alertDays()).toEqual(['2053-03-22', '2053-03-22']));
  const [first, second] = application.travellers;
  act(
    () =>
      void store.dispatch(
        applications.patch({
          id: application.id,
          travellers: [{ ...first, passportExpiry: '2040-08-31' }, second],
        }),
      ),
  );
  await waitFor(() => expect(alertDays()).toEqual(['2040-02-29', '2053-03-22']));
  act(() => void store.dispatch(settings.put({ expiryAlerts: false })));
  await waitFor(() => expect(alertDays()).toEqual([]));
});

test('tapping a reply’s notification opens its thread', async () => {
  await openApp();
  act(() => phone.tap({ content: { data: { applicationId: application.id, kind: 'message' } } }));
  expect(await screen.findByText('Yes, this morning.')).toBeOnTheScreen();
});
