import type { SearchResult } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarliestNear } from '../../../data/on-call';
import { Loaded } from '../../../ui/loaded';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import type { Address } from '../../places/address';
import { useSearchPoint } from '../../places/use-search-point';
import { ResultCard } from '../../search/result-card';

interface EarliestSlotsProps {
  near: Position;
  address: Address | undefined;
  trade: Trade | undefined;
  description: string;
}

export function EarliestSlots({ near, address, trade, description }: EarliestSlotsProps): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'ask' });
  const { choose } = useSearchPoint();

  function book({ id, service, nextFreeSlot: start }: SearchResult): void {
    // The booking form starts from the place that was searched.
    if (address) choose(address);
    router.push({ pathname: '/book/[id]', params: { id, serviceId: service.id, start, description } });
  }

  return (
    <Section title={t('earliest')} hint={t('nobodyHint')}>
      <Loaded query={useEarliestNear(near, trade)}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('noSlots')}</Text>
          ) : (
            items.map((result) => <ResultCard key={result.id} result={result} onPress={() => book(result)} />)
          )
        }
      </Loaded>
    </Section>
  );
}
