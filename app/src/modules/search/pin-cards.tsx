import type { SearchFilters } from '@tradesman/contract/api/search';
import type { Box } from '@tradesman/contract/rules/map-grid';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMatchesIn } from '../../data/search';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { PagedList } from '../../ui/paged-list';
import { Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/tokens';
import { ResultCard } from './result-card';

interface PinCardsProps {
  box: Box;
  filters: SearchFilters;
  description: string | undefined;
  onClose: () => void;
}

/** Who is at a tapped pin. Several can be, since homes are moved to the centre of their cell. */
export function PinCards({ box, filters, description, onClose }: PinCardsProps): ReactNode {
  const { t } = useTranslation(['search', 'ui']);
  const matches = useMatchesIn(box, filters);
  return (
    <View role="region" aria-label={t('map.atPin')} aria-live="polite" style={styles.overMap}>
      <View style={styles.close}>
        <IconButton icon={X} variant="primary" label={t('ui:close')} onPress={onClose} />
      </View>
      <PagedList
        query={matches}
        gap={1}
        skeleton={<Skeleton avatar count={1} />}
        empty={<Banner message={t('map.gone')} />}
        renderItem={(result) => (
          <ResultCard result={result} lat={filters.lat} lon={filters.lon} description={description} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: space(110),
    maxHeight: '70%',
    pointerEvents: 'box-none',
  },
  close: { alignSelf: 'flex-end', marginEnd: space(4) },
});
