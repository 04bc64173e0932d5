import { Map, setWorkerUrl, type GeoJSONSource, type LngLat } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { areaLayers, useMapDeadline, ZOOM, type MapViewProps } from '../maps';
import { GlMarker } from './gl-marker';

// Metro cannot bundle the worker, and would put the stylesheet on every page. See copy-map-files.mts.
setWorkerUrl('/app/map/maplibre-gl-worker.mjs');
const STYLESHEET = '/app/map/maplibre-gl.css';

const LEGIBLE_CREDIT = `
  .maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib { background: white; color: black; font-size: 11px }
  .maplibregl-map .maplibregl-ctrl-attrib a { text-decoration: underline }`;

export function GlMap(props: MapViewProps): ReactNode {
  const { styleUrl, label, camera, interactive, markers, area, areaColor } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [answered, setAnswered] = useState(false);
  useMapDeadline(!answered, props.onFail);

  const fail = useEffectEvent(props.onFail);
  const moved = useEffectEvent(({ lat, lng }: LngLat, zoom: number) => props.onMove({ lat, lon: lng, zoom }));
  const pressed = useEffectEvent(({ lat, lng }: LngLat) => props.onPress({ lat, lon: lng }));

  const create = useEffectEvent((element: HTMLElement) => {
    const created = new Map({
      container: element,
      style: styleUrl,
      center: [camera.lon, camera.lat],
      zoom: camera.zoom,
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      maxPitch: 0,
      dragRotate: false,
      interactive,
      attributionControl: { compact: false },
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('style.load', () => setMap(created));
    // On a slow connection, the first tile comes long before the last.
    created.on('sourcedata', ({ tile, sourceId }) => tile && sourceId !== 'area' && setAnswered(true));
    created.on('load', () => setAnswered(true));
    created.on('moveend', () => moved(created.getCenter().wrap(), created.getZoom()));
    created.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === created.getCanvas()) pressed(lngLat.wrap());
    });
    // One missing tile leaves a map that is still of use.
    created.on('error', (event) => 'tile' in event || fail());
    return created;
  });

  useEffect(() => {
    let created: Map | null = null;
    try {
      created = container.current && create(container.current);
    } catch {
      // The browser has no WebGL.
      fail();
    }
    return () => created?.remove();
  }, []);

  useEffect(() => {
    map?.easeTo({ center: [camera.lon, camera.lat], zoom: camera.zoom });
  }, [map, camera]);

  useEffect(() => {
    if (!map || !area) return;
    const source = map.getSource<GeoJSONSource>('area');
    if (source) void source.setData(area);
    else map.addSource('area', { type: 'geojson', data: area, tolerance: 0 });
    for (const layer of areaLayers(areaColor)) {
      if (map.getLayer(layer.id)) map.removeLayer(layer.id);
      map.addLayer({ ...layer, source: 'area' });
    }
  }, [map, area, areaColor]);

  return (
    <>
      <link rel="stylesheet" href={STYLESHEET} precedence="map" />
      <style href="map-credit" precedence="map">
        {LEGIBLE_CREDIT}
      </style>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker) => <GlMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
