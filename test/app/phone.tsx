import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { Device } from '../../app/src/device/device';
import { createEventStreamChannel } from '../../app/src/device/event-stream-channel';
import { phoneAlerts } from '../../app/src/device/phone/alerts';
import { phoneCalendar } from '../../app/src/device/phone/calendar';
import { phoneComposeText } from '../../app/src/device/phone/compose-text';
import { pickPhoneContact } from '../../app/src/device/phone/contacts';
import { phoneFiles } from '../../app/src/device/phone/files';
import { phoneKeyboard } from '../../app/src/device/phone/keyboard';
import { phoneLocation } from '../../app/src/device/phone/location';
import { createPhoneNetwork } from '../../app/src/device/phone/network';
import { phonePhotos } from '../../app/src/device/phone/photos';
import { phoneSecrets } from '../../app/src/device/phone/secrets';
import { phoneShare } from '../../app/src/device/phone/share';
import { Root } from '../../app/src/root';
import { phoneFetch } from './native/network';
import { disk } from './native/storage';
import { launch, linking } from './native/system-screens';
import { server } from './server';

// As Metro's `require.context`.
const ROUTES = join(__dirname, '../../app/src/app');
const routeFiles = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' }).filter((file) =>
  /\.tsx?$/.test(file),
);
const routes = Object.assign((file: string) => require(join(ROUTES, file)), {
  keys: () => routeFiles.map((file) => `./${file}`),
});

// The query cache's five-minute timers would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (action: () => void, delay) => setTimeout(action, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

export const LOCALE = {
  languageTags: ['en-GB'],
  region: 'FR',
  currency: 'EUR',
  timezone: 'Europe/Paris',
  uses24HourClock: true,
};

/** Starts the app from cold, on a phone in Paris. */
export function startApp(changes: Partial<Device> = {}) {
  const device: Device = {
    serverUrl: server.url,
    locale: LOCALE,
    network: { ...createPhoneNetwork(server.url), fetch: phoneFetch },
    createPushChannel: createEventStreamChannel,
    alerts: phoneAlerts,
    calendar: phoneCalendar,
    composeText: phoneComposeText,
    files: phoneFiles,
    keyboard: phoneKeyboard,
    location: phoneLocation,
    openSettings: linking.openSettings,
    pickContact: pickPhoneContact,
    secrets: phoneSecrets,
    share: phoneShare,
    storage: AsyncStorage,
    // These need XMLHttpRequest, a map's server and Hermes.
    photos: { ...phonePhotos, send: phoneFetch },
    maps: { MapView: () => null },
    monitoring: { platform: 'ios', appVersion: '1.0.0', watchUncaught: () => () => {} },
    ...changes,
  };
  render(<Root device={device} routes={routes} />);
}

/** Starts the app by a link to `path`, with the person already signed in. */
export function openApp({ token, user }, path = '/', changes: Partial<Device> = {}) {
  disk.secrets.set('token', token);
  disk.storage.set('account.user', JSON.stringify(user));
  launch.url = `tradesman:/${path}`;
  startApp(changes);
}
