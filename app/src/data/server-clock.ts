import { SECOND } from '@tradesman/contract/rules/durations';
import type { KeyValueStore } from '../device/storage';

const TICK = 15 * SECOND;
const OFFSET_KEY = 'clockOffset';

/** The server's time, carried forward from its last reply, so that a wrong clock on the device changes nothing. */
export class ServerClock {
  #aheadOfDevice = 0;
  #kept?: { storage: KeyValueStore; aheadOfDevice: number };
  #shown = new Date();
  readonly #listeners = new Set<() => void>();

  readonly now = (): Date => new Date(Date.now() + this.#aheadOfDevice);

  readonly set = (instant: string): void => {
    this.#aheadOfDevice = Date.parse(instant) - Date.now();
    this.#save();
    for (const listener of this.#listeners) listener();
  };

  /** For a start without a connection: takes up what the last run kept. */
  async resumeFrom(storage: KeyValueStore): Promise<void> {
    this.#aheadOfDevice = Number(await storage.getItem(OFFSET_KEY));
    this.#kept = { storage, aheadOfDevice: this.#aheadOfDevice };
  }

  /** For a sign-in, whose storage starts empty. */
  keepIn(storage: KeyValueStore): void {
    this.#kept = { storage, aheadOfDevice: 0 };
    this.#save();
  }

  /** Each reply's journey moves the offset a little, which is not worth a write. */
  #save(): void {
    if (!this.#kept || Math.abs(this.#aheadOfDevice - this.#kept.aheadOfDevice) < TICK) return;
    this.#kept.aheadOfDevice = this.#aheadOfDevice;
    this.#kept.storage.setItem(OFFSET_KEY, String(this.#aheadOfDevice)).catch(() => {});
  }

  /** The same object until it is a tick out, so that screens do not render on every reply. */
  readonly coarseNow = (): Date => {
    if (Math.abs(this.now().getTime() - this.#shown.getTime()) >= TICK) this.#shown = this.now();
    return this.#shown;
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    const ticks = setInterval(listener, TICK);
    this.#listeners.add(listener);
    return () => {
      clearInterval(ticks);
      this.#listeners.delete(listener);
    };
  };
}
