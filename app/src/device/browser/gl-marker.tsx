import { Marker, type Map } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Touchable } from '../../ui/touchable';
import type { MapMarker } from '../maps';

export function GlMarker({ map, marker }: { map: Map; marker: MapMarker }): ReactNode {
  const { lat, lon, view, button } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const placed = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    return () => void placed.remove();
  }, [map, element, lat, lon]);

  return createPortal(
    button ? (
      <Touchable aria-label={button.label} onPress={button.onPress}>
        {view}
      </Touchable>
    ) : (
      view
    ),
    element,
  );
}
