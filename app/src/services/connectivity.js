import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../config/server';

// Before any listener exists, or NetInfo's first check goes to Google.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

/** Tells onChange whether our server can be reached: once that is known, then on each change. */
export function watchConnectivity(onChange) {
  let reported;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected === false ? false : isInternetReachable;
    if (typeof online !== 'boolean' || online === reported) return;
    reported = online;
    onChange(online);
  });
}
