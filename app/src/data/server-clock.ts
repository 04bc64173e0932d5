import { SECOND } from '@tradesman/contract/rules/durations';

const TICK = 15 * SECOND;

/** The server's time, carried forward from its last reply, so that a wrong clock on the device changes nothing. */
export class ServerClock {
  #aheadOfDevice = 0;
  #shown = new Date();
  readonly #listeners = new Set<() => void>();

  readonly now = (): Date => new Date(Date.now() + this.#aheadOfDevice);

  readonly set = (instant: string): void => {
    this.#aheadOfDevice = Date.parse(instant) - Date.now();
    for (const listener of this.#listeners) listener();
  };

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
