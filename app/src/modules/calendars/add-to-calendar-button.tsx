import type { Booking } from '@tradesman/contract/api/bookings';
import { bookingEvent } from '@tradesman/contract/text/booking-event';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../data/session';
import { useDevice } from '../../device/device';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';

/** Only once the time is agreed, since the copy will not follow the booking. */
export function AddToCalendarButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'calendar' });
  const { calendar, serverUrl } = useDevice();
  const { language } = useFormats();
  const { role } = useUser();
  const now = useNow();
  if (booking.status !== 'confirmed' || new Date(booking.slotEnd) <= now) return null;

  const offer = (): Promise<void> =>
    calendar
      .offer(bookingEvent(booking, { role, language }, serverUrl))
      .catch(() => showToast('error', t('cannotAdd')));
  return <Button variant="quiet" icon={CalendarPlus} label={t('add')} onPress={offer} />;
}
