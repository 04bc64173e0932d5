import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/account';
import { useBooking } from '../../data/bookings';
import { useTradesperson } from '../../data/tradespeople';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { useSearchPoint } from '../search/use-search-point';
import { BookingForm } from './booking-form';
import { firstValues } from './booking-values';

/** `from` is an earlier booking to start from. */
type Params = { id: string; serviceId?: string; start?: string; from?: string };

export function BookingCalendarScreen(): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'calendar' });
  const { id, serviceId, start, from } = useLocalSearchParams<Params>();
  const profile = useTradesperson(id);
  const addresses = useSavedAddresses();
  const earlier = useBooking(from);
  const { point: searched } = useSearchPoint();

  const awaited = [profile, addresses, ...(from ? [earlier] : [])].find((query) => !query.data);
  const tradesperson = profile.data;
  if (awaited || !tradesperson?.bookable) {
    const action = { label: t('findAnother'), onPress: () => router.dismissTo('/') };
    return (
      <Screen back title={tradesperson?.displayName}>
        <Loaded<unknown> query={awaited ?? profile}>
          {() => <EmptyState icon={CalendarX} title={t('notBookable')} action={action} />}
        </Loaded>
      </Screen>
    );
  }
  if (searched === undefined) return null;
  const values = firstValues(tradesperson, {
    serviceId,
    start,
    earlier: earlier.data,
    searched,
    home: addresses.data?.items[0],
  });
  return <BookingForm tradesperson={tradesperson} firstValues={values} />;
}
