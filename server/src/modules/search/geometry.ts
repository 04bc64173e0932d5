import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from '@tradesman/contract/rules/distance';

// Search measures straight lines through the Earth. They sort exactly as haversine distances do, cost no
// trigonometry per row, and know nothing of the poles or the 180th meridian.

// A millimetre, so that rounding never drops someone who is exactly on a radius.
export const ROUNDING_KM = 1e-6;

/** A position as the text of a PostgreSQL `cube` point. */
export function pointInSpace({ lat, lon }: Position): string {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS_PER_DEGREE),
  ].join();
}

export function chordOfRadius(radiusKm: number): number {
  return 2 * EARTH_RADIUS_KM * Math.sin(radiusKm / (2 * EARTH_RADIUS_KM)) + ROUNDING_KM;
}

/** Belts of latitude 1.7 km high. In each, an area is one range of longitudes, and so one range of an index. */
export function bandOf(lat: number): number {
  return Math.floor(lat * 64);
}
