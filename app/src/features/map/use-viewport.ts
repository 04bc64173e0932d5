import type { Position } from '@tradesman/contract/rules/distance';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Camera } from '../../device/maps';
import { cameraOver, withinZoomLimits, type Circle, type MapSize } from './map-geometry';

/** Where a map looks. The first three are undefined until it has been laid out. */
export interface Viewport {
  size: MapSize | undefined;
  /** Where the map was last sent. */
  target: Camera | undefined;
  /** Where it last came to rest. */
  seen: Camera | undefined;
  goTo: (position: Position, zoomLevelsIn?: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onMove: (camera: Camera) => void;
}

/** Starts over the whole circle, and returns there whenever the circle changes. */
export function useViewport({ lat, lon, radiusKm }: Circle): Viewport {
  const [sizes, setSizes] = useState<{ first: MapSize; latest: MapSize }>();
  const firstSize = sizes?.first;
  const home = useMemo(
    () => firstSize && cameraOver({ lat, lon, radiusKm }, firstSize),
    [lat, lon, radiusKm, firstSize],
  );
  const [moves, setMoves] = useState({ home, target: home, seen: home });
  if (moves.home !== home) setMoves({ home, target: home, seen: home });

  return {
    size: sizes?.latest,
    target: moves.target,
    seen: moves.seen,
    goTo(position, zoomLevelsIn = 0) {
      const zoom = withinZoomLimits((moves.seen?.zoom ?? 0) + zoomLevelsIn);
      setMoves({ ...moves, target: { lat: position.lat, lon: position.lon, zoom } });
    },
    onLayout({ nativeEvent: { layout } }) {
      // A screen behind the one in front has no size in a browser.
      if (layout.width > 0 && layout.height > 0) setSizes({ first: firstSize ?? layout, latest: layout });
    },
    onMove: (seen) => setMoves((before) => ({ ...before, seen })),
  };
}
