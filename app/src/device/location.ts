import type { Position } from '@tradesman/contract/rules/distance';

export interface Locator {
  /** Asks for the foreground permission if need be, so call it only when the user chooses to be located. */
  locate: () => Promise<Position | 'denied' | 'unavailable'>;
  /** The device's own geocoder. Gives nothing where there is none, or where it finds nothing. */
  geocode: (address: string) => Promise<Position | undefined>;
}
