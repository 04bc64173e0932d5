import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { dotted } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { PersonAvatar } from '../../photos/person-avatar';
import { useSayExtent } from '../visits/use-say-extent';
import { VisitStatuses } from '../visits/visit-statuses';
import { BookingSummary } from './booking-summary';
import { NextSteps } from './next-steps';
import { useBookingWords } from './use-booking-words';

export function BookingCard({ booking, children }: { booking: Booking; children?: ReactNode }): ReactNode {
  const { other, when } = useBookingWords(booking);
  const { series } = booking;
  const extent = useSayExtent(series);
  return (
    <Card>
      <BookingSummary booking={booking}>
        <Row gap={3}>
          <PersonAvatar name={other.displayName} photoUrl={other.photoUrl} size="small" />
          <Stack gap={0} grow>
            <Text variant="strong">{dotted(when, extent)}</Text>
            <Text variant="small" color="muted">
              {dotted(other.displayName, booking.addressLabel)}
            </Text>
          </Stack>
        </Row>
        {series && <VisitStatuses series={series} />}
      </BookingSummary>
      <NextSteps booking={booking} />
      {children}
    </Card>
  );
}
