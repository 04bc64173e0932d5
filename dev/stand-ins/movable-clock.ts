import type { Clock } from '@tradesman/server/adapters/clock';

export class MovableClock implements Clock {
  #stoppedAt: Date | null = null;

  now(): Date {
    return this.#stoppedAt ?? new Date();
  }

  /** `null` restores real time. */
  stopAt(instant: Date | null): void {
    this.#stoppedAt = instant;
  }
}
