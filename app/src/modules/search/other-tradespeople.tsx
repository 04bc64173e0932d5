import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import type { Position } from '@tradesman/contract/rules/distance';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../data/search';
import { useFormats } from '../../text/formats';
import { ChoiceChips } from '../../ui/choice-chips';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { ResultCard } from './result-card';

const RADIUS_KM = 50;

interface OtherTradespeopleProps {
  insteadOf: Pick<Tradesperson, 'id' | 'trades'>;
  near: Position;
  onChoose: (tradespersonId: string) => void;
  onOpenSearch?: () => void;
}

/** Who else of the same trade could take a job, soonest first. */
export function OtherTradespeople({
  insteadOf,
  near,
  onChoose,
  onOpenSearch,
}: OtherTradespeopleProps): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const [trade, setTrade] = useState(insteadOf.trades[0]);
  const search = useSearch({ lat: near.lat, lon: near.lon, radiusKm: RADIUS_KM, trade, sort: 'earliest' });
  const pages = search.data?.pages.map(({ items }) => ({
    items: items.filter(({ id }) => id !== insteadOf.id),
  }));
  const trades = insteadOf.trades.map((value) => ({ value, label: formats.trades([value]) }));

  function openSearch(): void {
    onOpenSearch?.();
    router.dismissTo('/');
  }

  return (
    <PagedList
      query={{ ...search, data: pages && { pages } }}
      header={
        <>
          <Text color="muted">{t('others.hint')}</Text>
          {trades.length > 1 && (
            <ChoiceChips
              label={t('list.trade')}
              hideLabel
              options={trades}
              value={trade}
              onChange={setTrade}
            />
          )}
        </>
      }
      renderItem={(result) => <ResultCard result={result} onPress={() => onChoose(result.id)} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('others.empty')}
          action={{ label: t('others.search'), onPress: openSearch }}
        />
      }
    />
  );
}
