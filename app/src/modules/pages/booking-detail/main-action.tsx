import type { Booking } from '@tradesman/contract/api/bookings';
import type { Role } from '@tradesman/contract/rules/roles';
import { openTransitions } from '@tradesman/contract/rules/transitions';
import type { ReactNode } from 'react';
import { Row } from '../../../ui/row';
import { StatusButton } from '../../jobs/bookings/status-button';
import { OnMyWayButton } from '../../jobs/working-day/on-my-way-button';

export function hasMainAction(booking: Booking, role: Role, now: Date): boolean {
  return openTransitions(booking, role, now).some(({ to }) => to !== 'cancelled');
}

/** Whatever takes the job forward. Cancel is kept apart, out of the thumb's way. */
export function MainAction({ booking }: { booking: Booking }): ReactNode {
  return (
    <Row gap={3}>
      <StatusButton booking={booking} to="declined" variant="secondary" grow />
      <StatusButton booking={booking} to="confirmed" grow />
      <OnMyWayButton booking={booking} />
      <StatusButton booking={booking} to="in_progress" grow />
      <StatusButton booking={booking} to="completed" grow />
    </Row>
  );
}
