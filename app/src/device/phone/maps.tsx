import { Camera, GeoJSONSource, Layer, Map, Marker, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { areaLayers, useMapDeadline, ZOOM, type MapMarker, type Maps, type MapViewProps } from '../maps';
import { MapCredit } from './map-credit';
import { askMapServer, type CreditPart } from './map-server';

export const phoneMaps: Maps = { MapView };

function MapView(props: MapViewProps): ReactNode {
  const [credit, setCredit] = useState<CreditPart[]>();
  useMapDeadline(!credit, props.onFail);

  const fail = useEffectEvent(props.onFail);
  useEffect(() => {
    const asking = new AbortController();
    askMapServer(props.styleUrl, asking.signal).then(setCredit, () => asking.signal.aborted || fail());
    return () => asking.abort();
  }, [props.styleUrl]);

  return (
    <>
      <NativeMap {...props} />
      {!!credit?.length && <MapCredit parts={credit} />}
    </>
  );
}

function NativeMap(props: MapViewProps): ReactNode {
  const { styleUrl, label, camera, interactive, markers, area, areaColor, onMove, onPress, onFail } = props;
  const nativeCamera = useRef<CameraRef>(null);
  const [start] = useState(camera);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    // The native camera throws when it is moved before the map has loaded.
    if (loaded && camera !== start)
      nativeCamera.current?.easeTo({ center: [camera.lon, camera.lat], zoom: camera.zoom });
  }, [loaded, camera, start]);

  return (
    <Map
      accessibilityLabel={label}
      mapStyle={styleUrl}
      // Android cannot clip its default surface to rounded corners, or move it with a sheet.
      androidView="texture"
      attribution={false}
      logo={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        // Until then, the events are about the default camera.
        if (loaded) onMove({ lon: center[0], lat: center[1], zoom });
      }}
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lon: lngLat[0], lat: lngLat[1] })}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFailLoadingMap={onFail}
    >
      <Camera
        ref={nativeCamera}
        initialViewState={{ center: [start.lon, start.lat], zoom: start.zoom }}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
      />
      {area && (
        <GeoJSONSource id="area" data={area} tolerance={0}>
          {areaLayers(areaColor).map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </Map>
  );
}

function NativeMarker({ marker: { lat, lon, view, button } }: { marker: MapMarker }): ReactNode {
  return (
    <Marker
      lngLat={[lon, lat]}
      onPress={(event) => {
        // It would bubble up to the map's own handler.
        event.stopPropagation();
        button?.onPress();
      }}
    >
      <View
        collapsable={false}
        {...(button && {
          accessible: true,
          role: 'button',
          'aria-label': button.label,
          accessibilityActions: [{ name: 'activate' }],
          onAccessibilityAction: button.onPress,
        })}
      >
        {view}
      </View>
    </Marker>
  );
}
