import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@tradesman/contract/rules/durations';
import { AppState } from 'react-native';
import type { Network } from '../network';

export function createPhoneNetwork(serverUrl: string): Network {
  const reachabilityUrl = `${serverUrl}/health`;
  // By default it probes Google and expects a 204. Any answer from our own server shows that we are online.
  NetInfo.configure({ reachabilityUrl, reachabilityTest: async () => true, useNativeReachability: false });

  const serverAnswers = (): Promise<boolean> =>
    fetch(reachabilityUrl, { method: 'HEAD', signal: AbortSignal.timeout(3 * SECOND) }).then(
      () => true,
      () => false,
    );

  return {
    // Expo replaces the global with a fetch that streams.
    fetch: (url, init) => fetch(url, init),

    watchOnline(onChange) {
      let changes = 0;
      const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const change = ++changes;
        if (isConnected === false) return onChange(false);
        // Null means not yet known.
        if (isInternetReachable !== false) return onChange(true);
        // Whatever is configured, this can be Android's own verdict, which is "no" wherever Google is out of reach.
        void serverAnswers().then((online) => change === changes && onChange(online));
      });
      // iOS reports no change that happened while the app was in the background.
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        changes++;
        stop();
        returns.remove();
      };
    },
  };
}
