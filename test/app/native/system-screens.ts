import { Linking } from 'react-native';
import { expoModule, isIos, nativeError, permission, renewed, turboModule } from './stand-in';

// Unless a test says otherwise, the user backs out of each picker, and goes through with everything else.

export const photoPicker = turboModule('RNCImageCropPicker', () => ({
  openCamera: jest.fn().mockRejectedValue(nativeError('E_PICKER_CANCELLED')),
  openPicker: jest.fn().mockRejectedValue(nativeError('E_PICKER_CANCELLED')),
}));

export const documentPicker = expoModule('ExpoDocumentPicker', () => ({
  getDocumentAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
}));

export const contacts = expoModule('ExpoContacts', () => ({
  requestPermissionsAsync: jest.fn().mockResolvedValue(permission('granted')),
  presentContactPickerAsync: jest.fn().mockResolvedValue(null),
}));

export const calendar = expoModule('ExpoCalendar', () => ({
  requestCalendarPermissionsAsync: jest.fn().mockResolvedValue(permission('granted')),
  createEventInCalendarAsync: jest.fn().mockResolvedValue({ action: isIos ? 'saved' : 'done', id: null }),
}));

export const texts = expoModule('ExpoSMS', () => ({
  sendSMSAsync: jest.fn().mockResolvedValue({ result: isIos ? 'sent' : 'unknown' }),
}));

export const fileSharing = expoModule('ExpoSharing', () => ({
  shareAsync: jest.fn().mockResolvedValue(null),
}));

/** `show` takes the message, and answers whether it was sent. Only iOS passes that on. */
export const shareSheet = renewed(() => ({ show: jest.fn().mockResolvedValue(true) }));

turboModule('ActionSheetManager', () => ({
  showShareActionSheetWithOptions: ({ message }, fail, done) => shareSheet.show(message).then(done, fail),
}));

turboModule('ShareModule', () => ({
  async share({ message }) {
    shareSheet.show(message);
    return { action: 'sharedAction' };
  },
}));

export const clipboard = expoModule('ExpoClipboard', () => ({
  setStringAsync: jest.fn().mockResolvedValue(true),
}));

/** The link that starts the app. */
export const launch = renewed(() => ({ url: null as string | null }));

expoModule('ExpoLinking', () => ({ getLinkingURL: () => launch.url }));

/** React Native's preset replaces the whole of `Linking`, which is a thin layer. */
export const linking = renewed(
  () => ({
    getInitialURL: async () => launch.url,
    openURL: jest.fn().mockResolvedValue(true),
    openSettings: jest.fn().mockResolvedValue(null),
  }),
  Linking,
);
