function serverUrl({ setting = '', hostUri }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  return require('../../src/config/server').SERVER_URL;
}

test('the setting wins, without its trailing slash', () => {
  const url = serverUrl({ setting: ' https://cards.example/ ', hostUri: '192.168.1.5:8081' });
  expect(url).toBe('https://cards.example');
});

test('under expo start, the server is on the computer that runs Metro', () => {
  expect(serverUrl({ hostUri: '192.168.1.5:8081' })).toBe('http://192.168.1.5:8080');
});

test('a build with neither names the missing setting', () => {
  expect(() => serverUrl({})).toThrow('EXPO_PUBLIC_SERVER_URL');
});
