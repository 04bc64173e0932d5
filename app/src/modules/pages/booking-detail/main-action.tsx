import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactElement, ReactNode } from 'react';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { ActionButton } from '../../jobs/bookings/action-button';
import { useNextSteps } from '../../jobs/bookings/next-steps';
import type { OfferedEvent, Prompt } from '../../jobs/bookings/offers';
import { StatusOutcome } from '../../jobs/bookings/status-badge';
import type { BookingActions } from '../../jobs/bookings/use-booking-actions';
import { canSetOff, OnMyWayButton } from '../../jobs/working-day/on-my-way-button';

const BACK: OfferedEvent[] = ['declined', 'start_undone', 'completion_undone'];
const FORWARD: OfferedEvent[] = ['confirmed', 'completed'];

/** Whatever takes the job forward, or back after a slip. Cancel is kept apart, out of the thumb's way. */
export function useMainAction(
  booking: Booking,
  { open, isSettling }: BookingActions,
  { prompt, hasOpenQuote, inList }: { prompt?: Prompt; hasOpenQuote?: boolean; inList?: boolean },
): { footer: ReactNode; buttonCount: number } {
  const { role } = useUser();
  const now = useNow();
  const { onward } = useNextSteps(booking);
  // Its prompt holds every answer.
  if (prompt?.about === 'overdue') return { footer: null, buttonCount: 0 };

  const buttonsFor = (events: OfferedEvent[], variant: 'primary' | 'secondary'): ReactElement[] =>
    events.flatMap((event) => {
      const action = open[event];
      if (!action) return [];
      return <ActionButton key={event} {...{ booking, action, variant, inList }} grow />;
    });
  // An own job that has begun can be completed without Start. Until it should be over, On my way has that place.
  const canSkipStart = !!open.started && !!open.completed;
  const offersSetOff = canSetOff(booking, role, now) && !(canSkipStart && now >= new Date(booking.slotEnd));
  const buttons = [
    ...buttonsFor(BACK, 'secondary'),
    ...(offersSetOff ? [<OnMyWayButton key="setOff" booking={booking} inList={inList} />] : []),
    ...buttonsFor(['started'], canSkipStart && !offersSetOff ? 'secondary' : 'primary'),
    ...buttonsFor(offersSetOff ? [] : FORWARD, 'primary'),
    ...(onward && !hasOpenQuote ? [<Button key="onward" {...onward} grow />] : []),
  ];
  const footer =
    isSettling && role === 'tradesperson' ? (
      <StatusOutcome booking={booking} silent={!inList} />
    ) : (
      <Row gap={3} align="stretch">
        {buttons}
      </Row>
    );
  return { footer: buttons.length > 0 && footer, buttonCount: buttons.length };
}
