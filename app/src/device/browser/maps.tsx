import { Suspense, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useMapDeadline, type Maps, type MapViewProps } from '../maps';

export const browserMaps: Maps = { MapView };

/** maplibre-gl is half the size of the rest of the app and slow to start, so a map waits until its place is in view. */
function MapView(props: MapViewProps): ReactNode {
  // Not React's `lazy`, which would remember a failed download for good.
  const [loaded, setLoaded] = useState<typeof import('./gl-map')>();
  const [place, setPlace] = useState<Element | null>(null);
  const [sighted, setSighted] = useState(false);
  useMapDeadline(sighted && !loaded, props.onFail);
  const fail = useEffectEvent(props.onFail);
  useEffect(() => {
    if (!place) return;
    const watcher = new IntersectionObserver((sightings) => {
      if (!sightings.some((sighting) => sighting.isIntersecting)) return;
      setSighted(true);
      import('./gl-map').then(setLoaded, () => fail());
    });
    watcher.observe(place);
    return () => watcher.disconnect();
  }, [place]);
  return loaded ? (
    // The map suspends for its stylesheet, which would otherwise hide the whole screen meanwhile.
    <Suspense>
      <loaded.GlMap {...props} />
    </Suspense>
  ) : (
    <div ref={setPlace} style={{ position: 'absolute', inset: 0 }} />
  );
}
