import { SECOND } from '@tradesman/contract/rules/durations';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Monitoring } from '../monitoring';

interface RejectionTracker {
  allRejections: boolean;
  onUnhandled: (id: number, reason: unknown) => void;
  onHandled: () => void;
}

declare const HermesInternal: { enablePromiseRejectionTracker: (tracker: RejectionTracker) => void };

/** Hermes has room for one tracker of rejected promises, and in development React Native's own shows them. */
export function createPhoneMonitoring({ trackRejections }: { trackRejections: boolean }): Monitoring {
  let report: ((error: unknown) => Promise<void>) | undefined;

  const endApp = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const patience = new Promise((resolve) => setTimeout(resolve, SECOND));
    void Promise.race([report?.(error), patience]).finally(() => endApp(error, isFatal));
  });
  if (trackRejections) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => void report?.(reason),
      onHandled: () => {},
    });
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    watchUncaught(listener) {
      report = listener;
      return () => (report = undefined);
    },
  };
}
