import { DeviceEventEmitter, NativeModules } from 'react-native';
import { watchConnectivity } from '../../src/services/connectivity';

// The library's own JavaScript runs here, over jest-expo's stand-in for its native module.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

const setNetwork = (type) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected: type !== 'none' });

test('follows the network and our server, and asks no other host', async () => {
  jest.useFakeTimers();
  const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
  const fetch = jest.fn(async () => ({ ok: true }));
  global.fetch = fetch;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const seen = [];
  const unsubscribe = watchConnectivity((online) => seen.push(online));
  await wait(1);
  expect(seen).toEqual([true]);

  setNetwork('none');
  expect(seen).toEqual([true, false]);
  setNetwork('cellular');
  await wait(1);
  expect(seen).toEqual([true, false, true]);

  fetch.mockRejectedValue(new Error('Network request failed'));
  await wait(60);
  expect(seen).toEqual([true, false, true, false]);
  fetch.mockResolvedValue({ ok: true });
  await wait(5);
  expect(seen).toEqual([true, false, true, false, true]);

  unsubscribe();
  setNetwork('none');
  expect(seen).toHaveLength(5);
  const asked = new Set(fetch.mock.calls.map(([url]) => url));
  expect([...asked]).toEqual(['http://127.0.0.1:8080/health']);
});
