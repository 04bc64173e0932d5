import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { ClashBadge } from '../../diary/request-clash';
import { ArrivalBadges } from '../working-day/arrival';
import { AwaitingYou } from './awaiting-you';
import { StatusBadge } from './status-badge';

/** The top of a booking's card, which opens its detail. */
export function BookingSummary({ booking, children }: { booking: Booking; children: ReactNode }): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/booking/${booking.id}`)}>
      <Stack gap={2}>
        <Row wrap justify="between">
          <Text variant="heading" level="none">
            {booking.serviceName}
          </Text>
          <StatusBadge booking={booking} />
        </Row>
        {children}
        <ClashBadge booking={booking} />
        <ArrivalBadges booking={booking} />
        <AwaitingYou booking={booking} forWholeJob />
      </Stack>
    </Touchable>
  );
}
