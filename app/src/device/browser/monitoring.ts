import Constants from 'expo-constants';
import type { Monitoring } from '../monitoring';

export const browserMonitoring: Monitoring = {
  platform: 'web',
  appVersion: Constants.expoConfig?.version ?? '',
  watchUncaught(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    // An event with no error is a notice from the browser, or comes from another origin's script.
    addEventListener('error', ({ error }) => error && void listener(error), { signal });
    addEventListener('unhandledrejection', ({ reason }) => void listener(reason), { signal });
    return () => watching.abort();
  },
};
