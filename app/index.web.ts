import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@tradesman/contract/rules/durations';
import { pickLanguage } from '@tradesman/contract/text/language';
import { enableScreens } from 'react-native-screens';
import { browserAlerts } from './src/device/browser/alerts';
import { browserCalendar } from './src/device/browser/calendar';
import { pickBrowserContact } from './src/device/browser/contacts';
import { tameDoubleClicks } from './src/device/browser/double-clicks';
import { browserFiles } from './src/device/browser/files';
import { opensPastWelcome, uncoverFirstScreen } from './src/device/browser/first-paint';
import { browserKeyboard } from './src/device/browser/keyboard';
import { browserLocation } from './src/device/browser/location';
import { browserMaps } from './src/device/browser/maps';
import { browserMonitoring } from './src/device/browser/monitoring';
import { browserNetwork } from './src/device/browser/network';
import { browserPhotos } from './src/device/browser/photos';
import { browserComposeText } from './src/device/browser/compose-text';
import { browserShare } from './src/device/browser/share';
import { createEventStreamChannel } from './src/device/event-stream-channel';
import { readLocale } from './src/device/read-locale';
import { fetchLaterScreens } from './src/shell/later';
import { start } from './src/start';

const locale = readLocale();
const language = pickLanguage(locale.languageTags);
document.documentElement.lang = language;

// Without this, the tabs behind the one in front stay within the keyboard's reach.
enableScreens();
tameDoubleClicks();

start({
  // The built app talks to the server that serves it, whatever address is set for phones.
  serverUrl: (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin,
  locale,
  network: browserNetwork,
  storage: AsyncStorage,
  // A browser has no secure storage. The content security policy keeps other scripts away from the token.
  secrets: AsyncStorage,
  keyboard: browserKeyboard,
  location: browserLocation,
  files: browserFiles,
  share: browserShare,
  composeText: browserComposeText,
  calendar: browserCalendar,
  pickContact: pickBrowserContact,
  photos: browserPhotos,
  maps: browserMaps,
  alerts: browserAlerts,
  openSettings: null,
  createPushChannel: createEventStreamChannel,
  monitoring: browserMonitoring,
});
// After the start, which sets up Expo's loader. React has yet to render, so the two overlap.
void fetchInTurn();

/** On a slow network, whatever is fetched too soon holds up what the user is waiting for. */
async function fetchInTurn(): Promise<void> {
  // A screen that needs them shows the failure, and offers to try again.
  const fetchScreens = (): Promise<unknown> => fetchLaterScreens(language).catch(() => {});
  if (opensPastWelcome()) await fetchScreens();
  await uncoverFirstScreen();
  await fetchScreens();
  // The build's service worker keeps every file, the map's too, for use offline. A screen's first data goes ahead.
  if (!__DEV__)
    setTimeout(() => void navigator.serviceWorker?.register('/app/sw.js').catch(() => {}), 2 * SECOND);
}
