import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from '@tradesman/contract/rules/distance';
import { boxAround, type Box } from '@tradesman/contract/rules/map-grid';
import type { Polygon } from 'geojson';
import { ZOOM, type Camera } from '../device/maps';

export interface MapSize {
  width: number;
  height: number;
}

export interface Circle extends Position {
  radiusKm: number;
}

const WORLD_POINTS = 512;
const SHARE_FILLED = 0.9;
const CIRCLE_SIDES = 96;

export function withinZoomLimits(zoom: number): number {
  return Math.min(ZOOM.max, Math.max(ZOOM.min, zoom));
}

export function cameraOver({ lat, lon, radiusKm }: Circle, { width, height }: MapSize): Camera {
  const parallelKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  const pointsPerKm = (Math.min(width, height) * SHARE_FILLED) / (2 * radiusKm);
  return { lat, lon, zoom: withinZoomLimits(Math.log2((pointsPerKm * parallelKm) / WORLD_POINTS)) };
}

/** What a Mercator map of this size shows. */
export function boxSeenBy({ lat, lon, zoom }: Camera, { width, height }: MapSize): Box {
  const degreesPerPoint = 360 / (WORLD_POINTS * 2 ** zoom);
  const latAbove = (points: number): number => {
    const y = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) + points * degreesPerPoint * RADIANS_PER_DEGREE;
    return Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE;
  };
  const halfWidth = (width / 2) * degreesPerPoint;
  return {
    west: lon - halfWidth,
    south: latAbove(-height / 2),
    east: lon + halfWidth,
    north: latAbove(height / 2),
  };
}

/** An ellipse in degrees, which at 100 km or less cannot be told from the true circle. */
export function outlineOf(circle: Circle): Polygon {
  const { lat, lon } = circle;
  const { east, north } = boxAround(circle, circle.radiusKm);
  const corners = Array.from({ length: CIRCLE_SIDES + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return [lon + (east - lon) * Math.cos(angle), lat + (north - lat) * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [corners] };
}
