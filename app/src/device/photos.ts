export interface Photos {
  /** Removes every picked or cached image from the device. */
  forget: () => Promise<void>;
}
