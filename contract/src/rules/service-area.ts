import { haversineKm, type Position } from './distance';

export interface ServiceArea {
  baseLat: number;
  baseLon: number;
  serviceRadiusKm: number;
}

export function serves({ baseLat, baseLon, serviceRadiusKm }: ServiceArea, position: Position): boolean {
  return haversineKm({ lat: baseLat, lon: baseLon }, position) <= serviceRadiusKm;
}
