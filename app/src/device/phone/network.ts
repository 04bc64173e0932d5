import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createPhoneNetwork(serverUrl: string): Network {
  // By default it probes Google and expects a 204. Any answer from our own server shows that we are online.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    // Expo replaces the global with a fetch that streams.
    fetch: (url, init) => fetch(url, init),
    // Null means not yet known.
    watchOnline: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isInternetReachable !== false)),
  };
}
