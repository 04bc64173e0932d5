import type { SearchFilters } from '@tradesman/contract/api/search';
import { cellDegreesFor, wholeCells } from '@tradesman/contract/rules/map-grid';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMapCells } from '../../data/search';
import { ZOOM, type MapMarker } from '../../device/maps';
import { MapFrame } from '../../map/map-frame';
import { Pin } from '../../map/pin';
import { useViewport } from '../../map/use-viewport';
import { Banner } from '../../ui/banner';
import { ErrorState } from '../../ui/error-state';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SIZE, space } from '../../ui/tokens';
import { clusterCells, type Cluster } from './cluster-cells';
import { PinCards } from './pin-cards';
import { TRADE_ICONS } from './trade-chips';

// The box asked for moves in steps of this many cells, so that a small pan needs no request.
const CELLS_A_STEP = 4;

interface ResultsMapProps {
  filters: SearchFilters;
  /** The one trade on show, if there is only one. */
  trade: Trade | undefined;
  description: string | undefined;
  /** Whether to say that the search found nobody. */
  saysEmpty: boolean;
  onFail: () => void;
}

/** Every match of a search. The server counts them in cells that shrink as the map zooms in. */
export function ResultsMap({ filters, trade, description, saysEmpty, onFail }: ResultsMapProps): ReactNode {
  const { t } = useTranslation('search');
  const viewport = useViewport(filters);
  const { seen, inView } = viewport;
  const cells = useMapCells(filters, inView && wholeCells(inView, cellDegreesFor(inView) * CELLS_A_STEP));
  const zoom = seen?.zoom ?? 0;
  const clusters = useMemo(
    () => (cells.data && inView ? clusterCells(cells.data, zoom, inView) : []),
    [cells.data, zoom, inView],
  );

  const search = JSON.stringify(filters);
  const [tapped, setTapped] = useState<{ cluster: Cluster; search: string }>();
  const opened = tapped?.search === search ? tapped.cluster : undefined;

  function open(cluster: Cluster): void {
    setTapped({ cluster, search });
    // Otherwise its card could cover it.
    viewport.goTo(cluster);
  }

  function toMarker(cluster: Cluster): MapMarker {
    const { key, lat, lon, count } = cluster;
    const opens = cluster.samePlace || zoom > ZOOM.max - 1;
    return {
      key,
      lat,
      lon,
      view: (
        <Pin size={7 + String(count).length} color={key === opened?.key ? 'waiting' : 'primary'}>
          {count === 1 ? (
            <Icon icon={TRADE_ICONS[trade ?? 'other']} size="small" color="onPrimary" />
          ) : (
            <Text variant="smallStrong" color="onPrimary">
              {count}
            </Text>
          )}
        </Pin>
      ),
      button: {
        label: t(opens ? 'map.open' : 'map.cluster', { count }),
        onPress: () => (opens ? open(cluster) : viewport.closeInOn(cluster.box)),
      },
    };
  }

  const here = { key: 'here', lat: filters.lat, lon: filters.lon, view: <Pin size={4} color="indigo" /> };
  return (
    <MapFrame
      label={t('map.results')}
      viewport={viewport}
      area={filters}
      markers={[here, ...clusters.map(toMarker)]}
      onPress={() => setTapped(undefined)}
      onFail={onFail}
    >
      <Stack style={styles.besideZoomButtons}>
        {(cells.error || cells.isPaused) && (
          <ErrorState compact error={cells.error} onRetry={cells.refetch} />
        )}
        <Banner announce message={saysEmpty && t('empty')} />
      </Stack>
      {opened && (
        <PinCards
          box={opened.box}
          filters={filters}
          description={description}
          onClose={() => setTapped(undefined)}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  besideZoomButtons: { position: 'absolute', top: space(2), start: space(2), end: SIZE.touch + space(5) },
});
