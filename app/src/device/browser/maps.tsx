import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { Maps, MapViewProps } from '../maps';

export const browserMaps: Maps = { MapView };

/** maplibre-gl is half the size of the rest of the app, so it is fetched when a map first shows. */
function MapView(props: MapViewProps): ReactNode {
  // Not React's `lazy`, which would remember a failed download for good.
  const [loaded, setLoaded] = useState<typeof import('./gl-map')>();
  const fail = useEffectEvent(props.onFail);
  useEffect(() => {
    import('./gl-map').then(setLoaded, () => fail());
  }, []);
  return loaded && <loaded.GlMap {...props} />;
}
