import { useQueryClient } from '@tanstack/react-query';
import { latitude, longitude, queryNumber } from '@tradesman/contract/api/fields';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useUserIfAny } from '../../../data/session';
import { useTradesperson } from '../../../data/tradespeople';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ButtonPair } from '../../../ui/button-pair';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import type { BookingWishes } from './booking-wishes';
import { GoneScreen } from './gone-screen';
import { ProfileActions } from './profile-actions';
import { ProfileDetails } from './profile-details';

const searchPoint = z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) });

export function TradespersonScreen(): ReactNode {
  const { t } = useTranslation(['tradespeople', 'enquiries']);
  const params = useLocalSearchParams<BookingWishes & { id: string }>();
  const { id, serviceId, description } = params;
  const queries = useQueryClient();
  const query = useTradesperson(id);
  const online = useOnline();
  const canBook = useUserIfAny()?.role !== 'tradesperson' && query.data?.bookable;

  function book(wishes?: BookingWishes): void {
    router.push({ pathname: '/book/[id]', params: { id, serviceId, description, ...wishes } });
  }

  if (failedWith(query.error, 'not_found')) return <GoneScreen />;

  const ask = (): void => router.push({ pathname: '/ask', params: { to: id, description } });
  const footer = canBook ? (
    <ButtonPair lesser={{ label: t('enquiries:ask.title'), disabled: !online, onPress: ask }}>
      <Button grow label={t('book')} disabled={!online} onPress={() => book()} />
    </ButtonPair>
  ) : (
    query.data?.bookable === false && <Banner tone="muted" message={t('notBookable')} />
  );
  return (
    <Screen
      back
      footer={footer}
      action={query.data && <ProfileActions tradesperson={query.data} />}
      onRefresh={() => queries.invalidateQueries()}
    >
      <Loaded query={query} skeleton={<Skeleton avatar />}>
        {(tradesperson) => (
          <ProfileDetails
            tradesperson={tradesperson}
            from={searchPoint.safeParse(params).data}
            serviceId={serviceId}
            onBook={canBook && online ? book : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}
