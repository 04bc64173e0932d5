import type { Position } from './distance';

export interface JobPlace {
  lat: number | null;
  lon: number | null;
}

/** A job's position may be unknown. Always read it through here, since arithmetic would take null for 0. */
export function positionOf({ lat, lon }: JobPlace): Position | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}
