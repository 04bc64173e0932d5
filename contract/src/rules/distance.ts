export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function haversineKm(from: Position, to: Position): number {
  const northSouth = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const eastWest = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(northSouth + narrowing * eastWest)));
}

/** A distance as the API gives it, with one decimal. */
export function roundKm(km: number): number {
  return Math.round(km * 10) / 10;
}

/** Two decimals, about a kilometre: enough to plan a journey, too little to find a door. */
export function blur({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

/** Measured between blurred positions, so that probing slots cannot locate another customer. 0 if either is unknown. */
export function travelMinutes(
  from: Position | undefined,
  to: Position | undefined,
  travelKmh: number | null,
): number {
  if (!from || !to || !travelKmh) return 0;
  return Math.ceil((haversineKm(blur(from), blur(to)) / travelKmh) * 60);
}
