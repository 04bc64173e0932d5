import type { Booking } from '@tradesman/contract/api/bookings';
import { bookingEvent } from '@tradesman/contract/text/booking-event';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../data/session';
import { useDevice } from '../../device/device';
import { useFormats } from '../../text/formats';
import { showToast } from '../../ui/toast';

/** Only once the time is agreed, since the copy will not follow the booking. */
export function useAddToCalendar(
  booking: Booking,
): { label: string; onPress: () => Promise<void> } | undefined {
  const { t } = useTranslation('day', { keyPrefix: 'calendar' });
  const { calendar, serverUrl } = useDevice();
  const { language } = useFormats();
  const { role } = useUser();
  const now = useNow();
  if (booking.status !== 'confirmed' || new Date(booking.slotEnd) <= now) return undefined;

  const offer = (): Promise<void> =>
    calendar
      .offer(bookingEvent(booking, { role, language }, serverUrl))
      .catch(() => showToast('error', t('cannotAdd')));
  return { label: t('add'), onPress: offer };
}
