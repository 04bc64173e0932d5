import type { Position } from '@tradesman/contract/rules/distance';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../data/settings';
import { useDevice } from '../device/device';
import type { MapMarker } from '../device/maps';
import { IconButton } from '../ui/icon-button';
import { RADIUS, space, useColors } from '../ui/tokens';
import { outlineOf, type Circle } from './map-geometry';
import type { Viewport } from './use-viewport';

interface MapFrameProps {
  label: string;
  viewport: Viewport;
  /** Without one, it fills its parent. */
  height?: number;
  interactive?: boolean;
  area?: Circle;
  markers?: MapMarker[];
  onPress?: (position: Position) => void;
  onFail: () => void;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** The device's map in the operator's style, with buttons to zoom. */
export function MapFrame(props: MapFrameProps): ReactNode {
  const { label, viewport, height, interactive = true, markers = [], onPress, onFail, children } = props;
  const { target, seen, goTo } = viewport;
  const { t } = useTranslation('search');
  const colors = useColors();
  const { maps, serverUrl } = useDevice();
  const settings = useSettings();
  const style = settings.data?.mapStyleUrl;

  const hasNoStyle = !style && (settings.isError || settings.isPaused);
  useEffect(() => {
    if (hasNoStyle) onFail();
  }, [hasNoStyle, onFail]);

  const { lat = 0, lon = 0, radiusKm } = props.area ?? {};
  const area = useMemo(
    () => (radiusKm ? outlineOf({ lat, lon, radiusKm }) : undefined),
    [lat, lon, radiusKm],
  );

  return (
    <View
      onLayout={viewport.onLayout}
      style={[
        styles.frame,
        height ? { height } : styles.fill,
        { backgroundColor: colors.mutedTint, borderColor: colors.line },
      ]}
    >
      {!!style && target && (
        <maps.MapView
          key={style}
          styleUrl={style.startsWith('/') ? serverUrl + style : style}
          label={label}
          camera={target}
          interactive={interactive}
          markers={markers}
          area={area}
          areaColor={colors.onMap}
          onMove={viewport.onMove}
          onPress={(position) => onPress?.(position)}
          onFail={onFail}
        />
      )}
      {interactive && seen && (
        <View style={[styles.zoom, { backgroundColor: colors.card, borderColor: colors.outline }]}>
          <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => goTo(seen, 1)} />
          <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => goTo(seen, -1)} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
  fill: { flex: 1 },
  zoom: { position: 'absolute', top: space(2), end: space(2), borderWidth: 1, borderRadius: RADIUS.control },
});
