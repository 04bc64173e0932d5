import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from './distance';

/** In degrees, without its east and north edges. Across the 180th meridian, its longitudes run on past ±180. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

const MOST_CELLS_ACROSS = 48;
// About a metre.
const SMALLEST_CELL = 2 ** -17;

export function boxAround({ lat, lon }: Position, radiusKm: number): Box {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const height = angle / RADIANS_PER_DEGREE;
  const holdsPole = Math.abs(lat) + height >= 90;
  const width = holdsPole
    ? 180
    : Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    west: lon - width,
    south: Math.max(-90, lat - height),
    east: lon + width,
    north: Math.min(90, lat + height),
  };
}

/** A power of two, so that cells stay where they are as the map pans, and their edges are exact. */
export function cellDegreesFor({ west, south, east, north }: Box): number {
  const across = Math.max(0, east - west, north - south);
  return Math.max(SMALLEST_CELL, 2 ** Math.ceil(Math.log2(across / MOST_CELLS_ACROSS)));
}

/** The smallest run of whole cells that holds the box, its edges included. */
export function wholeCells({ west, south, east, north }: Box, cellDegrees: number): Box {
  const edge = (degrees: number): number => Math.floor(degrees / cellDegrees) * cellDegrees;
  return {
    west: edge(west),
    south: edge(south),
    east: edge(east) + cellDegrees,
    north: edge(north) + cellDegrees,
  };
}
