import { haversineKm, type Position } from './distance';

export interface ServiceArea {
  baseLat: number;
  baseLon: number;
  serviceRadiusKm: number;
}

export function baseOf({ baseLat: lat, baseLon: lon }: ServiceArea): Position {
  return { lat, lon };
}

export function serves(area: ServiceArea, position: Position): boolean {
  return haversineKm(baseOf(area), position) <= area.serviceRadiusKm;
}
