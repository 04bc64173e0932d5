import { join } from 'node:path';
import { timeoutManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import type { Device } from '../../app/src/device/device';
import { createEventStreamChannel } from '../../app/src/device/event-stream-channel';
import { phoneKeyboard } from '../../app/src/device/phone/keyboard';
import { Root } from '../../app/src/root';
import { nodeFetch } from './node-fetch';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

const routes = getMockContext(join(__dirname, '../../app/src/app'));

// Expo's own stand-in for the native module hashes everything to ''.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

// The query cache's five-minute timers would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (action: () => void, delay) => setTimeout(action, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** A phone in Paris, made of stand-ins. What it stores outlives a run of the app. */
export function newPhone(serverUrl: string) {
  const [storage, secrets] = [memoryStore(), memoryStore()];
  const shownAlerts: any[] = [];
  const alarms = new Map<string, any>();
  const watchers = new Set<(online: boolean) => void>();
  let online = true;
  let tappedAlert: any;

  const device: Device = {
    serverUrl,
    locale: {
      languageTags: ['en-GB'],
      region: 'FR',
      currency: 'EUR',
      timezone: 'Europe/Paris',
      uses24HourClock: true,
    },
    storage,
    secrets,
    network: {
      fetch: (url, init) => (online ? nodeFetch(url, init) : Promise.reject(new Error('No network.'))),
      watchOnline(onChange) {
        watchers.add(onChange);
        onChange(online);
        return () => watchers.delete(onChange);
      },
    },
    createPushChannel: createEventStreamChannel,
    keyboard: phoneKeyboard,
    openSettings: jest.fn(),
    location: { locate: async () => ({ lat: 48.86, lon: 2.35 }), geocode: async () => undefined },
    alerts: {
      permission: async () => 'granted',
      askPermission: async () => {},
      show: async (_key, message) => void shownAlerts.push(message),
      whileClosed: {
        pushToken: async () => null,
        alarms: {
          pending: async () => [...alarms.keys()],
          set: async (key, message) => void alarms.set(key, message),
          cancel: async (key) => void alarms.delete(key),
        },
      },
      onTap(listener) {
        if (tappedAlert) listener(tappedAlert.data);
        tappedAlert = undefined;
        return () => {};
      },
      forget: async () => alarms.clear(),
    },
    photos: {
      sources: ['camera', 'library'],
      pick: async () => ({ jpegs: [] }),
      send: nodeFetch,
      forget: async () => {},
    },
    files: { offer: async () => {}, forget: async () => {} },
    share: async () => 'shared',
    composeText: async () => {},
    calendar: { offer: async () => {} },
    maps: { MapView: () => null },
    monitoring: { platform: 'ios', appVersion: '1.0.0', watchUncaught: () => () => {} },
  };

  return {
    device,
    storage,
    secrets,
    shownAlerts,
    alarms,
    keepSignedIn({ token, user }) {
      secrets.items.set('token', token);
      storage.items.set('account.user', JSON.stringify(user));
    },
    /** Starts the app from cold, by its icon or by a tap on an alert. */
    startApp({ byAlert, ...adapters }: Partial<Device> & { byAlert?: object } = {}) {
      tappedAlert = byAlert;
      render(<Root device={{ ...device, ...adapters }} routes={routes} />);
    },
    setOnline(value: boolean) {
      online = value;
      act(() => watchers.forEach((onChange) => onChange(value)));
    },
  };
}
