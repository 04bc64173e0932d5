import type { Service } from '../api/tradespeople';

export const FREE_TIMES_SHOWN = 3;

/** A longer name is set in smaller type. */
export const LONGEST_TITLE = 28;

/** Failing the one wished for, the shortest, as in search: it has a slot whenever any has. */
export function serviceToBook(services: Service[], id?: string): Service | undefined {
  return (
    services.find((service) => service.id === id) ??
    [...services].sort((a, b) => a.durationMinutes - b.durationMinutes)[0]
  );
}

/** A time to answer, as it is worth saying. */
export function roughly(minutes: number): number {
  return minutes > 120 ? Math.round(minutes / 60) * 60 : Math.max(minutes, 1);
}
