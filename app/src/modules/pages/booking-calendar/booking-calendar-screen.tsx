import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSavedAddresses } from '../../../data/account';
import { useBooking } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useSession, useUserIfAny } from '../../../data/session';
import { useTradesperson } from '../../../data/tradespeople';
import { LoadingScreen } from '../../../ui/loading-screen';
import { useSearchPoint } from '../../places/use-search-point';
import type { BookingWishes } from '../tradesperson/booking-wishes';
import { GoneScreen } from '../tradesperson/gone-screen';
import { useBackToProfile } from '../tradesperson/use-back-to-profile';
import { BookingForm } from './booking-form';
import { firstValues, type CarriedJob, type GuestBooking } from './booking-values';
import { CustomersOnlyScreen } from './customers-only-screen';
import { useResumedRequest } from './use-guest-request';

/** `from` is an earlier booking to start from. */
type Params = BookingWishes & { id: string; from?: string };

export function BookingCalendarScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const isTradesperson = useUserIfAny()?.role === 'tradesperson';
  return isTradesperson ? <CustomersOnlyScreen tradespersonId={params.id} /> : <Calendar params={params} />;
}

function Calendar({ params: { id, from, ...wishes } }: { params: Params }): ReactNode {
  const { account } = useSession();
  const resumed = useResumedRequest<GuestBooking>(`/book/${id}`);
  const profile = useTradesperson(id);
  const addresses = useSavedAddresses();
  const earlier = useBooking(from);
  const { point: searched } = useSearchPoint();
  const goBack = useBackToProfile(id);
  const [carried, setCarried] = useState<CarriedJob>();

  function turnTo(otherId: string, serviceId: string | undefined, job: CarriedJob): void {
    setCarried(job);
    router.setParams({ id: otherId, serviceId, start: undefined });
  }

  const ownReads = account ? [addresses, ...(from ? [earlier] : [])] : [];
  const awaited = [profile, ...ownReads].find((query) => !query.data);
  const tradesperson = profile.data;
  const hasGone = failedWith(profile.error, 'not_found');
  if (hasGone && !tradesperson) return <GoneScreen />;
  if (awaited || !tradesperson || searched === undefined || resumed === undefined)
    return <LoadingScreen back={goBack} title={tradesperson?.displayName} query={awaited} />;
  const saved = addresses.data?.items ?? [];
  const known = { ...wishes, earlier: earlier.data, carried, saved, searched };
  return (
    <BookingForm
      key={id}
      tradesperson={tradesperson}
      bookable={tradesperson.bookable && !hasGone}
      firstValues={firstValues(tradesperson, known)}
      carried={(carried ?? resumed)?.values}
      resumed={carried ? null : resumed}
      earlierServiceName={(carried ?? earlier.data)?.serviceName}
      onTurnTo={turnTo}
      onRefresh={profile.refetch}
    />
  );
}
