import { createContext, use } from 'react';
import type { Alerts } from './alerts';
import type { Calendar } from './calendar';
import type { PickContact } from './contacts';
import type { Files } from './files';
import type { Keyboard } from './keyboard';
import type { DeviceLocale } from './locale';
import type { Locator } from './location';
import type { Maps } from './maps';
import type { Monitoring } from './monitoring';
import type { Network } from './network';
import type { Photos } from './photos';
import type { CreatePushChannel } from './push-channel';
import type { ComposeText, Share } from './share';
import type { KeyValueStore, Storage } from './storage';

/** All that the app needs of what it runs on. An entry point chooses the adapters and hands them to the root. */
export interface Device {
  /** Without a closing slash. */
  serverUrl: string;
  locale: DeviceLocale;
  network: Network;
  storage: Storage;
  /** For the token. */
  secrets: KeyValueStore;
  keyboard: Keyboard;
  location: Locator;
  files: Files;
  share: Share;
  composeText: ComposeText;
  calendar: Calendar;
  /** Most browsers have none. */
  pickContact?: PickContact;
  photos: Photos;
  maps: Maps;
  alerts: Alerts;
  /** Opens the app's page in the system's settings. Null where there is none. */
  openSettings: (() => Promise<void>) | null;
  createPushChannel: CreatePushChannel;
  monitoring: Monitoring;
}

export const DeviceContext = createContext<Device>(null as never);

export function useDevice(): Device {
  return use(DeviceContext);
}
