import Constants from 'expo-constants';

const SERVER_PORT = 8080;

function findServer() {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (configured) return configured.replace(/\/+$/, '');

  // Only `expo start` sets hostUri: the address at which the phone reaches Metro.
  const metroHost = Constants.expoConfig?.hostUri;
  if (metroHost) return `http://${metroHost.replace(/:\d+$/, '')}:${SERVER_PORT}`;

  throw new Error('This build has no server. Set EXPO_PUBLIC_SERVER_URL and build it again.');
}

export const SERVER_URL = findServer();
