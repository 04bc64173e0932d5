import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pickLanguage } from '@tradesman/contract/text/language';
import { Linking } from 'react-native';
import { createEventStreamChannel } from './src/device/event-stream-channel';
import { phoneAlerts } from './src/device/phone/alerts';
import { phoneCalendar } from './src/device/phone/calendar';
import { pickPhoneContact } from './src/device/phone/contacts';
import { phoneFiles } from './src/device/phone/files';
import { phoneKeyboard } from './src/device/phone/keyboard';
import { phoneLocation } from './src/device/phone/location';
import { phoneMaps } from './src/device/phone/maps';
import { createPhoneMonitoring } from './src/device/phone/monitoring';
import { createPhoneNetwork } from './src/device/phone/network';
import { phonePhotos } from './src/device/phone/photos';
import { phoneSecrets } from './src/device/phone/secrets';
import { checkServerUrl } from './src/device/phone/server-url';
import { phoneComposeText } from './src/device/phone/compose-text';
import { phoneShare } from './src/device/phone/share';
import { readLocale } from './src/device/read-locale';
import { fetchLaterScreens } from './src/shell/later';
import { start } from './src/start';

const serverUrl = checkServerUrl(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ });
const locale = readLocale();
// They are in the bundle, so they are there before the splash screen goes.
void fetchLaterScreens(pickLanguage(locale.languageTags));

start({
  serverUrl,
  locale,
  network: createPhoneNetwork(serverUrl),
  storage: AsyncStorage,
  secrets: phoneSecrets,
  keyboard: phoneKeyboard,
  location: phoneLocation,
  files: phoneFiles,
  share: phoneShare,
  composeText: phoneComposeText,
  calendar: phoneCalendar,
  pickContact: pickPhoneContact,
  photos: phonePhotos,
  maps: phoneMaps,
  alerts: phoneAlerts,
  openSettings: () => Linking.openSettings(),
  createPushChannel: createEventStreamChannel,
  monitoring: createPhoneMonitoring({ trackRejections: !__DEV__ }),
});
