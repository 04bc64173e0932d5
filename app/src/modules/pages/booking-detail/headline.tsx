import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { StatusBadge } from '../../jobs/bookings/status-badge';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

export function Headline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { start, zoneNote } = useBookingWords(booking);
  const { status, serviceName, durationMinutes, agreedPrice, priceFrom, currency } = booking;
  useAnnouncement(t(`status.${status}`));

  const amount = agreedPrice ?? priceFrom;
  const price =
    amount !== null &&
    t(agreedPrice === null ? 'priceFrom' : 'priceAgreed', { price: formats.money(amount, currency) });
  return (
    <Stack gap={1}>
      <Stack role="status">
        <StatusBadge booking={booking} />
      </Stack>
      <Text variant="title" level={2}>
        {start}
      </Text>
      <Text color="muted">{dotted(zoneNote, serviceName, formats.duration(durationMinutes), price)}</Text>
    </Stack>
  );
}
