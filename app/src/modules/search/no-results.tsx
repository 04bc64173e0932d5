import { TRADES } from '@tradesman/contract/rules/trades';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { countFilters, NO_FILTERS, RADII_KM } from './criteria';
import { TRADE_ICONS } from './trade-chips';
import type { HomeSearch } from './use-home-search';

/** Offers a wider radius, then to drop whatever narrows the search, and last another place. */
export function NoResults({ search, onMove }: { search: HomeSearch; onMove: () => void }): ReactNode {
  const { criteria, onChange, typed } = search;
  const { t } = useTranslation(['search', 'common']);

  function clear(): void {
    onChange({ ...NO_FILTERS, trade: undefined });
    search.setText('');
  }

  function nextStep(): { label: string; onPress: () => void } {
    const radiusKm = RADII_KM.find((km) => km > criteria.radiusKm);
    if (radiusKm) return { label: t('widen', { km: radiusKm }), onPress: () => onChange({ radiusKm }) };
    if (typed || criteria.trade || countFilters(criteria) > 0)
      return { label: t('filters.clear'), onPress: clear };
    return { label: t('location.change'), onPress: onMove };
  }

  if (!search.notUnderstood) return <EmptyState icon={SearchX} title={t('empty')} action={nextStep()} />;
  return (
    <Card>
      <Text variant="heading" level="none">
        {t('understood.nothing')}
      </Text>
      <Row gap={2} wrap>
        {TRADES.map((trade) => (
          <Chip
            key={trade}
            label={t(`common:trades.${trade}`)}
            icon={TRADE_ICONS[trade]}
            onPress={() => search.chooseTrade(trade)}
          />
        ))}
      </Row>
      <Text color="muted">{t('empty')}</Text>
      <Button variant="secondary" {...nextStep()} />
    </Card>
  );
}
