import type { Position } from '@tradesman/contract/rules/distance';
import { SECOND } from '@tradesman/contract/rules/durations';
import type { Polygon } from 'geojson';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';

/** At zoom 0 the world is 512 points wide, and each level doubles that. North is always up. */
export interface Camera extends Position {
  zoom: number;
}

export const ZOOM = { min: 3, max: 19 } as const;

export interface MapMarker extends Position {
  key: string;
  view: ReactElement;
  /** Without it, the marker is only a picture. */
  button?: { label: string; onPress: () => void };
}

export interface MapViewProps {
  styleUrl: string;
  label: string;
  /** Where the map starts. It moves there again whenever this is another object. */
  camera: Camera;
  interactive: boolean;
  markers: MapMarker[];
  area?: Polygon;
  areaColor: string;
  /** When the map comes to rest, whatever moved it. */
  onMove: (camera: Camera) => void;
  /** Beside the markers. */
  onPress: (position: Position) => void;
  onFail: () => void;
}

/** The area's layers, in the style language that both MapLibre libraries read. */
export function areaLayers(
  color: string,
): [
  { id: string; type: 'fill'; paint: { 'fill-color': string; 'fill-opacity': number } },
  { id: string; type: 'line'; paint: { 'line-color': string; 'line-width': number } },
] {
  return [
    { id: 'area-inside', type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.08 } },
    { id: 'area-edge', type: 'line', paint: { 'line-color': color, 'line-width': 1.5 } },
  ];
}

const PATIENCE = 15 * SECOND;

/** Fails a map that has waited too long. A server that hangs gives no error. */
export function useMapDeadline(waiting: boolean, onFail: () => void): void {
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => fail(), PATIENCE);
    return () => clearTimeout(timer);
  }, [waiting]);
}

export interface Maps {
  /** Fills its parent, and shows the style's credit. */
  MapView: ComponentType<MapViewProps>;
}
