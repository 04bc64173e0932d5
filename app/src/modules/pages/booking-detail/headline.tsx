import type { Booking } from '@tradesman/contract/api/bookings';
import { sayRates } from '@tradesman/contract/text/rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { StatusBadge } from '../../jobs/bookings/status-badge';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';
import { useSayPlaceInSeries } from '../../jobs/visits/use-say-place-in-series';

export function Headline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { start, zoneNote } = useBookingWords(booking);
  const { status, serviceName, durationMinutes, agreedPrice, priceFrom, currency, urgentRates } = booking;
  const place = useSayPlaceInSeries()(booking.series?.place);
  useAnnouncement(t(`status.${status}`));

  const amount = agreedPrice ?? priceFrom;
  const price =
    amount !== null &&
    t(agreedPrice === null ? 'priceFrom' : 'priceAgreed', { price: formats.money(amount, currency) });
  // A call-out fee beside a length would read as the price of that much work.
  const terms =
    urgentRates?.calloutFee === agreedPrice
      ? sayRates(urgentRates, formats)
      : dotted(formats.duration(durationMinutes), price);
  return (
    <Stack gap={1}>
      <Row wrap>
        <Stack role="status">
          <StatusBadge booking={booking} />
        </Stack>
        {!!place && <Text variant="strong">{place}</Text>}
      </Row>
      <Text variant="title" level={2}>
        {start}
      </Text>
      <Text color="muted">{dotted(zoneNote, serviceName, terms)}</Text>
    </Stack>
  );
}
