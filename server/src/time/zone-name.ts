import { Temporal } from 'temporal-polyfill';

/** One name for each zone. Some have others, which are just as valid. */
export const ZONE_NAMES = Intl.supportedValuesOf('timeZone');

/** The IANA zone that `typed` names, in its proper letter case. */
export function knownZoneName(typed: string): string | undefined {
  // Temporal would also take a fixed offset, which follows no clock change, or a whole timestamp.
  if (!/^[a-z][\w+\-/]*$/i.test(typed)) return undefined;
  try {
    return new Temporal.ZonedDateTime(0n, typed).timeZoneId;
  } catch {
    return undefined;
  }
}
