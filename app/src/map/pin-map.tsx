import { haversineKm, type Position } from '@tradesman/contract/rules/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoundPosition } from '../device/location';
import type { Camera } from '../device/maps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { space } from '../ui/tokens';
import { MapFrame } from './map-frame';
import { useViewport } from './use-viewport';

const FIRST_RADIUS_KM = 1;
const SMALLEST_MOVE_KM = 0.001;
const STREETS_SHOW_FROM_ZOOM = 12;

interface PinMapProps {
  start: Position;
  onChange: (position: FoundPosition) => void;
  /** Shows a button, since a finger that meant to scroll the page moves the pin too. */
  onUndo?: () => void;
}

/** The pin stays in the middle, and the map moves under it: by a drag, a tap or the arrow keys. */
export function PinMap({ start, onChange, onUndo }: PinMapProps): ReactNode {
  const { t } = useTranslation(['search', 'places']);
  const viewport = useViewport({ ...start, radiusKm: FIRST_RADIUS_KM });
  const [failed, setFailed] = useState(false);

  function onMove(camera: Camera): void {
    viewport.onMove(camera);
    if (haversineKm(camera, viewport.seen ?? start) < SMALLEST_MOVE_KM) return;
    onChange({ lat: camera.lat, lon: camera.lon, exactPosition: camera.zoom >= STREETS_SHOW_FROM_ZOOM });
  }

  if (failed) return <Banner tone="waiting" announce message={t('map.pinFailed')} />;
  return (
    <MapFrame
      label={t('map.pin')}
      viewport={{ ...viewport, onMove }}
      height={space(72)}
      onPress={viewport.goTo}
      onFail={() => setFailed(true)}
    >
      <View style={[StyleSheet.absoluteFill, styles.tipInTheMiddle]}>
        <Icon icon={MapPin} size="huge" color="onPrimary" fill="primary" />
      </View>
      {onUndo && (
        <View style={styles.corner}>
          <Button small variant="secondary" label={t('places:confirm.undo')} onPress={onUndo} />
        </View>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space(2), start: space(2) },
  tipInTheMiddle: { bottom: '50%', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
});
