import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSavedAddresses } from '../../../data/account';
import { useBooking } from '../../../data/bookings';
import { useTradesperson } from '../../../data/tradespeople';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { useSearchPoint } from '../../places/use-search-point';
import type { BookingWishes } from '../tradesperson/booking-wishes';
import { BookingForm } from './booking-form';
import { firstValues, type JobValues } from './booking-values';

/** `from` is an earlier booking to start from. */
type Params = BookingWishes & { id: string; from?: string };

export function BookingCalendarScreen(): ReactNode {
  const { id, from, ...wishes } = useLocalSearchParams<Params>();
  const profile = useTradesperson(id);
  const addresses = useSavedAddresses();
  const earlier = useBooking(from);
  const { point: searched } = useSearchPoint();
  const [carried, setCarried] = useState<JobValues>();

  function turnTo(otherId: string, job: JobValues): void {
    setCarried(job);
    router.setParams({ id: otherId, serviceId: undefined, start: undefined });
  }

  const awaited = [profile, addresses, ...(from ? [earlier] : [])].find((query) => !query.data);
  const tradesperson = profile.data;
  if (awaited || !tradesperson || searched === undefined) {
    return (
      <Screen back title={tradesperson?.displayName}>
        {awaited && <Loaded<unknown> query={awaited}>{() => null}</Loaded>}
      </Screen>
    );
  }
  const saved = addresses.data?.items ?? [];
  return (
    <BookingForm
      key={id}
      tradesperson={tradesperson}
      firstValues={firstValues(tradesperson, { ...wishes, earlier: earlier.data, saved, searched })}
      carried={carried}
      onTurnTo={turnTo}
    />
  );
}
