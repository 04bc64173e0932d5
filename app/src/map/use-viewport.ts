import { haversineKm, type Position } from '@tradesman/contract/rules/distance';
import type { Box } from '@tradesman/contract/rules/map-grid';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Camera } from '../device/maps';
import { boxSeenBy, cameraOver, withinZoomLimits, type Circle, type MapSize } from './map-geometry';

/** Where a map looks. The first three are undefined until it has been laid out. */
export interface Viewport {
  /** Where the map was last sent. */
  target: Camera | undefined;
  /** Where it last came to rest. */
  seen: Camera | undefined;
  inView: Box | undefined;
  goTo: (position: Position, zoomLevelsIn?: number) => void;
  /** Shows all of the box, from at least a level closer. */
  closeInOn: (box: Box) => void;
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

  const { target, seen } = moves;
  const inView = useMemo(() => seen && sizes && boxSeenBy(seen, sizes.latest), [seen, sizes]);

  function goTo({ lat, lon }: Position, zoomLevelsIn = 0): void {
    if (seen) setMoves({ ...moves, target: { lat, lon, zoom: withinZoomLimits(seen.zoom + zoomLevelsIn) } });
  }

  return {
    target,
    seen,
    inView,
    goTo,
    closeInOn({ west, south, east, north }) {
      if (!seen || !sizes) return;
      const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
      const radiusKm = haversineKm(middle, { lat: north, lon: east });
      goTo(middle, Math.max(1, cameraOver({ ...middle, radiusKm }, sizes.latest).zoom - seen.zoom));
    },
    onLayout({ nativeEvent: { layout } }) {
      // A screen behind the one in front has no size in a browser.
      if (layout.width > 0 && layout.height > 0) setSizes({ first: firstSize ?? layout, latest: layout });
    },
    onMove: (seen) => setMoves((before) => ({ ...before, seen })),
  };
}
