import type { Booking } from '@tradesman/contract/api/bookings';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { isEarlyToStart, isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Role } from '@tradesman/contract/rules/roles';
import { isAwaited } from '@tradesman/contract/rules/working-day';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { useBookingWords } from '../bookings/use-booking-words';

export function canSetOff(booking: Booking, role: Role, now: Date): boolean {
  return role === 'tradesperson' && !booking.localSetOff && isAwaited(booking, now);
}

interface OnMyWayButtonProps {
  booking: Booking;
  inList?: boolean;
  small?: boolean;
}

export function OnMyWayButton({ booking, inList, small }: OnMyWayButtonProps): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'onMyWay' });
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  const { other, when, spokenInList } = useBookingWords(booking);
  const setOff = useBookingChange(workingDayApi.setOff);
  const [asking, setAsking] = useState(false);
  if (!canSetOff(booking, role, now)) return null;

  const isOwn = isOwnJob(booking);
  const close = (): void => setAsking(false);
  const send = (): void => setOff.mutate({ params: { id: booking.id } }, { onSettled: close });
  return (
    <>
      <Button
        small={small}
        grow={!small}
        variant="secondary"
        label={t('action')}
        spokenLabel={inList ? spokenInList(t('action')) : undefined}
        busy={setOff.isPending}
        disabled={!online}
        onPress={isEarlyToStart(booking, now) ? () => setAsking(true) : send}
      />
      {asking && (
        <ConfirmSheet
          title={t('earlyTitle')}
          message={t(isOwn ? 'earlyOwn' : 'earlyMessage', { when, name: other.displayName })}
          confirmLabel={t(isOwn ? 'confirmOwn' : 'confirm')}
          busy={setOff.isPending}
          onConfirm={send}
          onClose={close}
        />
      )}
    </>
  );
}
