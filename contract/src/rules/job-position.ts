import type { Position } from './distance';

export interface JobPlace {
  lat: number | null;
  lon: number | null;
}

/** A job has none once its customer's data has been purged. */
export function positionOf({ lat, lon }: JobPlace): Position | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}
