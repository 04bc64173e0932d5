import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import { isEarlyToStart } from '@tradesman/contract/rules/booking-state';
import { openTransitions } from '@tradesman/contract/rules/transitions';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { useClashGuard } from '../../diary/use-clash-guard';
import { StatusSheet, type AskedStatus } from './status-sheet';
import { useBookingWords } from './use-booking-words';

interface StatusButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'small' | 'grow'>
> {
  booking: Booking;
  to: 'confirmed' | AskedStatus;
  /** Has screen readers name the job too. */
  inList?: boolean;
}

/** Shows only while the transition table lets the user take the booking to that status. */
export function StatusButton({ booking, to, inList, ...look }: StatusButtonProps): ReactNode {
  const { t } = useTranslation('bookings');
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  const { spokenInList } = useBookingWords(booking);
  const change = useBookingChange(bookingsApi.changeStatus);
  const [asked, setAsked] = useState<AskedStatus>();
  const send = (): void => change.mutate({ params: { id: booking.id }, body: { status: to } });
  const clash = useClashGuard(booking, send);

  const transition = openTransitions(booking, role, now).find((open) => open.to === to);
  if (!transition) return null;

  function press(): void {
    if (to === 'confirmed') void clash.confirm();
    else if (to === 'in_progress' && !isEarlyToStart(booking, now)) send();
    else setAsked(to);
  }

  // A list still shows the old status until it has been fetched again.
  const isDone = change.data?.id === booking.id && change.data.status === to;
  const label = look.label ?? t(`change.${to}.action`);
  return (
    <>
      <Button
        {...look}
        label={label}
        spokenLabel={inList ? spokenInList(label) : undefined}
        busy={clash.isChecking || change.isPending || isDone}
        disabled={!online}
        onPress={press}
      />
      {clash.question}
      {asked && (
        <StatusSheet
          booking={booking}
          to={asked}
          needsReason={!!transition.needsReason?.(booking, now)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
