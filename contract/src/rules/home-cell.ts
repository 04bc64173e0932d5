import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from './distance';

const CELL_DEGREES = 0.5 / (EARTH_RADIUS_KM * RADIANS_PER_DEGREE);

/** The centre of the 500 m cell around a home. A fixed grid, unlike a random shift, cannot be averaged away. */
export function homeCell(home: Position): Position {
  const lat = centreOfBand(home.lat, 180, CELL_DEGREES);
  return { lat, lon: centreOfBand(home.lon, 360, CELL_DEGREES / Math.cos(lat * RADIANS_PER_DEGREE)) };
}

/** Cuts a range that is centred on zero into equal bands, as near to `width` as divides it. */
function centreOfBand(value: number, range: number, width: number): number {
  const bands = Math.round(range / width);
  const band = Math.min(Math.floor((value / range + 0.5) * bands), bands - 1);
  return ((band + 0.5) / bands - 0.5) * range;
}
