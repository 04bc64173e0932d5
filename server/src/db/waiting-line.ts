import { DatabaseUnavailable } from './unavailable';

interface Waiter {
  since: number;
  settle: (failure?: DatabaseUnavailable) => void;
}

// Those who joined just now were not held up by the failure, and may well be served.
const SPARED_FOR_MS = 100;

/**
 * Gives out a few places, first come first served. While those ahead succeed the wait is only a busy spell, and may
 * be long. Once the database fails one of them, the rest are refused at once instead of timing out one by one.
 */
export class WaitingLine {
  readonly #waiters = new Set<Waiter>();
  #taken = 0;

  constructor(
    private readonly places: number,
    private readonly maxWaitMs: number,
  ) {}

  get isIdle(): boolean {
    return this.#taken === 0;
  }

  async enter(): Promise<void> {
    if (this.#taken < this.places) this.#taken++;
    else await this.#wait();
  }

  leave(failure?: unknown): void {
    if (failure instanceof DatabaseUnavailable) {
      const joinedBy = performance.now() - SPARED_FOR_MS;
      for (const waiter of this.#waiters) if (waiter.since <= joinedBy) waiter.settle(failure);
    }
    const [next] = this.#waiters;
    if (next) next.settle();
    else this.#taken--;
  }

  #wait(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => waiter.settle(new DatabaseUnavailable()), this.maxWaitMs);
      const waiter: Waiter = {
        since: performance.now(),
        settle: (failure) => {
          clearTimeout(timer);
          this.#waiters.delete(waiter);
          if (failure) reject(failure);
          else resolve();
        },
      };
      this.#waiters.add(waiter);
    });
  }
}
