import type { PushMessage } from '@tradesman/contract/api/notifications';

export type AlertPermission = 'granted' | 'askable' | 'refused';

/** The system's own notifications. */
export interface Alerts {
  permission: () => Promise<AlertPermission>;
  askPermission: () => Promise<unknown>;
  show: (key: string, message: PushMessage) => Promise<void>;
  /** Null where nothing can alert once the app is closed. */
  whileClosed: {
    /** Null where Expo push cannot reach this device. */
    pushToken: () => Promise<string | null>;
    alarms: Alarms;
  } | null;
  /** Reports each tap on an alert, the one that started the app included, until the returned function is called. */
  onTap: (listener: (data: PushMessage['data']) => void) => () => void;
  /** Removes every shown and scheduled alert, and stops pushes to this device, with or without a connection. */
  forget: () => Promise<void>;
}

/** Alerts that the system raises at a set time, whether or not the app runs. */
export interface Alarms {
  /** The keys of those that have yet to go off. */
  pending: () => Promise<string[]>;
  /** Replaces any with the same key. `at` is on the device's clock. */
  set: (key: string, message: PushMessage, at: Date) => Promise<void>;
  cancel: (key: string) => Promise<void>;
}
