export interface Alerts {
  /** Removes every shown and scheduled alert, and stops pushes to this device, with or without a connection. */
  forget: () => Promise<void>;
}
