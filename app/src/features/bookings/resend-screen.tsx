import type { Booking } from '@tradesman/contract/api/bookings';
import type { Position } from '@tradesman/contract/rules/distance';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useSearch } from '../../data/search';
import { useFormats } from '../../text/formats';
import { ChoiceChips } from '../../ui/choice-chips';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ResultCard } from '../search/result-card';

const RADIUS_KM = 50;

/** Who else could take a job that fell through. Choosing one opens their calendar with the job filled in. */
export function ResendScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen back title={t('sendElsewhere')} scroll={!query.data}>
      <Loaded query={query}>
        {(job) => job.lat !== null && job.lon !== null && <Others job={job} lat={job.lat} lon={job.lon} />}
      </Loaded>
    </Screen>
  );
}

function Others({ job, lat, lon }: { job: Booking } & Position): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const [trade, setTrade] = useState(job.trades[0]);
  const search = useSearch({ lat, lon, radiusKm: RADIUS_KM, trade, sort: 'earliest' });
  const pages = search.data?.pages.map(({ items }) => ({
    items: items.filter(({ id }) => id !== job.tradespersonId),
  }));
  const trades = job.trades.map((value) => ({ value, label: formats.trades([value]) }));
  return (
    <PagedList
      query={{ ...search, data: pages && { pages } }}
      header={
        <>
          <Text color="muted">{t('resend.hint')}</Text>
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
      renderItem={(result) => (
        <ResultCard result={result} onPress={() => router.push(`/book/${result.id}?from=${job.id}`)} />
      )}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('resend.empty')}
          action={{ label: t('resend.search'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
