import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { zoneNamed } from '../../../time/zone';
import { knownZoneName, ZONE_NAMES } from '../../../time/zone-name';

/** Gives the instant at which a zone's clocks show a wall time. */
export type WallClock = (wall: number) => number;

const WINDOWS_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);
const CITY_ZONES = new Map(
  ZONE_NAMES.map((name) => [name.replace(/.*\//, '').replaceAll('_', ' ').toLowerCase(), name]),
);
const DISPLAY_NAME = /^\(?(?:utc|gmt) ?(?:([+-])(\d\d?)[:.]?(\d\d)?)?(?:\)(.*))?$/;

export function clockOfZone(name: string): WallClock {
  const zone = zoneNamed(name);
  return (wall) => Math.round(zone.instantOf(0, wall / MINUTE));
}

/** For an IANA name, a Windows name, or a name that Windows displays, as it is meant in `year`. */
export function namedClock(tzid: string, year: number): WallClock | undefined {
  // Some programs put a path of their own in front: /mozilla.org/20050126_1/Europe/Paris.
  const endings = [3, 2, 1].map((parts) => tzid.split('/').slice(-parts).join('/'));
  const name = endings.map(knownZoneName).find(Boolean) ?? WINDOWS_ZONES.get(tzid.toLowerCase());
  return name ? clockOfZone(name) : displayedClock(tzid.toLowerCase(), year);
}

/**
 * Such names as "(UTC+01:00) Brussels, Copenhagen, Madrid, Paris" vary with Windows' version and language.
 * The first place that has that offset gives the zone. With none, the offset holds all year.
 */
function displayedClock(displayed: string, year: number): WallClock | undefined {
  const [isDisplayName, sign, hours = 0, minutes = 0, places = ''] = DISPLAY_NAME.exec(displayed) ?? [];
  if (!isDisplayName) return undefined;
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  const name = (places.match(/[^\s,:;()][^,:;()]*/g) ?? [])
    .flatMap((place) => zonesOfPlace(place.trim().replace(/ time$/, '')))
    .find((candidate) => candidate && winterOffset(candidate, year) === offset);
  return name ? clockOfZone(name) : (wall): number => wall - offset;
}

function zonesOfPlace(place: string): (string | undefined)[] {
  const alike = [...WINDOWS_ZONES].filter(([name]) => name.startsWith(place)).map(([, zone]) => zone);
  return [CITY_ZONES.get(place), WINDOWS_ZONES.get(`${place} standard time`), ...alike];
}

function winterOffset(name: string, year: number): number {
  return Math.min(...[0, 6].map((month) => zoneNamed(name).offsetAt(Date.UTC(year, month))));
}
