import type { Position } from '@tradesman/contract/rules/distance';

export interface FoundPosition extends Position {
  /** True for the door itself, and not just its street or town. */
  exactPosition: boolean;
}

export interface Locator {
  /** Asks for the foreground permission if need be, so call it only when the user chooses to be located. */
  locate: () => Promise<FoundPosition | 'denied' | 'unavailable'>;
  /** The device's own geocoder. Gives nothing where there is none, or where it finds nothing. */
  geocode: (address: string) => Promise<FoundPosition | undefined>;
}

// A computer without Wi-Fi, or a phone that shares only its approximate location, is off by a kilometre or more.
const EXACT_WITHIN_METRES = 100;

export function fromCoordinates(coords: {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}): FoundPosition {
  const { latitude: lat, longitude: lon, accuracy } = coords;
  return { lat, lon, exactPosition: accuracy !== null && accuracy <= EXACT_WITHIN_METRES };
}
