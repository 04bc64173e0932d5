import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { MINUTES_IN_A_DAY, timeOfDay } from '@tradesman/contract/rules/working-hours';
import { Temporal } from 'temporal-polyfill';

// Instants are milliseconds since 1970, and calendar dates are whole days since then.

export function dayOfDate(date: string): number {
  return Date.parse(date) / DAY;
}

// A month of slots is a thousand times to write, and `toISOString` would cost more than the query that found them.
const TIMES_OF_DAY = Array.from({ length: MINUTES_IN_A_DAY }, (_, minute) => timeOfDay(minute));
const dates = new Map<number, string>();

export function dateOfDay(day: number): string {
  return dates.get(day) ?? remember(dates, day, new Date(day * DAY).toISOString().slice(0, 10));
}

/** What a clock on UTC shows, to the minute: `2030-01-31T08:00`. */
export function clockReading(instant: number): string {
  return `${dateOfDay(Math.floor(instant / DAY))}T${TIMES_OF_DAY[Math.floor((instant % DAY) / MINUTE)]}`;
}

export function weekdayOf(day: number): number {
  const THURSDAY = 4;
  return (day + THURSDAY) % 7;
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  return zones.get(name) ?? remember(zones, name, new Zone(name));
}

/** A time zone in integers. It remembers each day's offset, since asking Temporal is hundreds of times slower. */
export class Zone {
  readonly #offsetByUtcDay = new Map<number, number>();
  readonly #startByDay = new Map<number, number>();

  constructor(readonly name: string) {}

  dayOf(instant: number): number {
    return Math.floor((instant + this.offsetAt(instant)) / DAY);
  }

  dateAt(instant: Date): string {
    return dateOfDay(this.dayOf(instant.getTime()));
  }

  startOf(day: number): number {
    return this.#startByDay.get(day) ?? remember(this.#startByDay, day, this.instantOf(day, 0));
  }

  /** A time that a clock change repeats is the earlier instant; one that it skips moves forward by the gap. */
  instantOf(day: number, minuteOfDay: number): number {
    const wallClock = day * DAY + minuteOfDay * MINUTE;
    const before = this.offsetAt(wallClock - DAY);
    if (this.offsetAt(wallClock - before) === before) return wallClock - before;
    const after = this.offsetAt(wallClock + DAY);
    return wallClock - (this.offsetAt(wallClock - after) === after ? after : before);
  }

  /** As the API sends it: `2030-01-31T09:00+01:00`. */
  localTime(instant: number): string {
    const offset = this.offsetAt(instant);
    return `${clockReading(instant + offset)}${offset < 0 ? '-' : '+'}${TIMES_OF_DAY[Math.abs(offset) / MINUTE]}`;
  }

  offsetAt(instant: number): number {
    const utcDay = Math.floor(instant / DAY);
    const offset = this.#offsetAtStartOf(utcDay);
    return offset === this.#offsetAtStartOf(utcDay + 1) ? offset : this.#askTemporal(instant);
  }

  #offsetAtStartOf(utcDay: number): number {
    return (
      this.#offsetByUtcDay.get(utcDay) ??
      remember(this.#offsetByUtcDay, utcDay, this.#askTemporal(utcDay * DAY))
    );
  }

  #askTemporal(instant: number): number {
    return (
      Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(this.name).offsetNanoseconds / 1e6
    );
  }
}

function remember<Key, Value>(known: Map<Key, Value>, key: Key, value: Value): Value {
  known.set(key, value);
  return value;
}
