import { latitude, longitude, queryNumber } from '@tradesman/contract/api/fields';
import type { Service } from '@tradesman/contract/api/tradespeople';
import UserX from 'lucide-react-native/icons/user-x';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { failedWith } from '../../data/client';
import { useOnline } from '../../data/connection';
import { useUser } from '../../data/session';
import { useTradesperson } from '../../data/tradespeople';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { PersonMenu } from '../moderation/person-menu';
import { ReviewList } from '../reviews/review-list';
import { ProfileDetails } from './profile-details';

const searchPoint = z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) });

export function TradespersonScreen(): ReactNode {
  const { t } = useTranslation(['tradespeople', 'common']);
  const params = useLocalSearchParams<{ id: string }>();
  const query = useTradesperson(params.id);
  const online = useOnline();
  const canBook = useUser().role === 'customer' && query.data?.bookable;

  function book(service?: Service): void {
    router.push(`/book/${params.id}${service ? `?serviceId=${service.id}` : ''}`);
  }

  if (failedWith(query.error, 'not_found')) {
    return (
      <Screen back>
        <EmptyState
          icon={UserX}
          title={t('gone')}
          action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }

  const footer = canBook ? (
    <Button label={t('book')} disabled={!online} onPress={() => book()} />
  ) : (
    query.data?.bookable === false && <Notice tone="muted" message={t('notBookable')} />
  );
  const details = (
    <Loaded query={query} skeleton={<Skeleton avatar />}>
      {(tradesperson) => (
        <ProfileDetails
          tradesperson={tradesperson}
          from={searchPoint.safeParse(params).data}
          onBook={canBook && online ? book : undefined}
        />
      )}
    </Loaded>
  );
  // The reviews would fail in the same way, and say so a second time.
  if (!query.data && (query.isError || query.isPaused)) return <Screen back>{details}</Screen>;
  return (
    <Screen back scroll={false} footer={footer} action={query.data && <PersonMenu person={query.data} />}>
      <ReviewList tradespersonId={params.id} header={details} />
    </Screen>
  );
}
