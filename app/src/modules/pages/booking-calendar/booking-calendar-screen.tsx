import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSavedAddresses } from '../../../data/account';
import { useBooking } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useTradesperson } from '../../../data/tradespeople';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { useSearchPoint } from '../../places/use-search-point';
import type { BookingWishes } from '../tradesperson/booking-wishes';
import { GoneScreen } from '../tradesperson/gone-screen';
import { BookingForm } from './booking-form';
import { firstValues, type CarriedJob } from './booking-values';

/** `from` is an earlier booking to start from. */
type Params = BookingWishes & { id: string; from?: string };

export function BookingCalendarScreen(): ReactNode {
  const { id, from, ...wishes } = useLocalSearchParams<Params>();
  const profile = useTradesperson(id);
  const addresses = useSavedAddresses();
  const earlier = useBooking(from);
  const { point: searched } = useSearchPoint();
  const [carried, setCarried] = useState<CarriedJob>();

  function turnTo(otherId: string, serviceId: string | undefined, job: CarriedJob): void {
    setCarried(job);
    router.setParams({ id: otherId, serviceId, start: undefined });
  }

  const awaited = [profile, addresses, ...(from ? [earlier] : [])].find((query) => !query.data);
  const tradesperson = profile.data;
  const hasGone = failedWith(profile.error, 'not_found');
  if (hasGone && !tradesperson) return <GoneScreen />;
  if (awaited || !tradesperson || searched === undefined) {
    return (
      <Screen back title={tradesperson?.displayName}>
        {awaited && <Loaded<unknown> query={awaited}>{() => null}</Loaded>}
      </Screen>
    );
  }
  const saved = addresses.data?.items ?? [];
  const known = { ...wishes, earlier: earlier.data, carried, saved, searched };
  return (
    <BookingForm
      key={id}
      tradesperson={tradesperson}
      bookable={tradesperson.bookable && !hasGone}
      firstValues={firstValues(tradesperson, known)}
      carried={carried?.values}
      earlierServiceName={(carried ?? earlier.data)?.serviceName}
      onTurnTo={turnTo}
      onRefresh={profile.refetch}
    />
  );
}
