import { bookingsApi, MAX_REASON_LENGTH, type Booking } from '@tradesman/contract/api/bookings';
import { takesReason } from '@tradesman/contract/rules/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { TextField } from '../../../ui/text-field';
import { useCloseGuard } from '../../../ui/use-close-guard';
import { useBookingWords } from './use-booking-words';

export type AskedStatus = 'declined' | 'cancelled' | 'in_progress' | 'completed';

interface StatusSheetProps {
  booking: Booking;
  to: AskedStatus;
  needsReason: boolean;
  onClose: () => void;
}

export function StatusSheet({ booking, to, needsReason, onClose }: StatusSheetProps): ReactNode {
  const { t } = useTranslation('bookings');
  const online = useOnline();
  const { other, when } = useBookingWords(booking);
  const { mutate, isPending, error } = useBookingChange(bookingsApi.changeStatus, SHOWS_OWN_ERRORS);
  const [reason, setReason] = useState('');
  const guard = useCloseGuard(reason.trim() !== '', onClose);
  const reasonFault = failedWith(error, 'reason_required', 'invalid')
    ? (error.fields.reason ?? error.message)
    : null;
  return (
    <ConfirmSheet
      title={t(`change.${to}.title`)}
      message={t(`change.${to}.message`, { name: other.displayName, when })}
      confirmLabel={t(`change.${to}.confirm`)}
      cancelLabel={to === 'cancelled' ? t('change.keep') : undefined}
      danger={takesReason(to)}
      busy={isPending}
      disabled={!online}
      error={reasonFault ? null : error?.message}
      onConfirm={() =>
        mutate({ params: { id: booking.id }, body: { status: to, reason } }, { onSuccess: onClose })
      }
      onClose={guard.close}
    >
      {takesReason(to) && (
        <TextField
          label={t(needsReason ? 'change.reason' : 'change.optionalReason')}
          hint={needsReason ? t('change.reasonNeeded') : undefined}
          error={reasonFault}
          value={reason}
          onChangeText={setReason}
          maxLength={MAX_REASON_LENGTH}
          multiline
          lines={2}
        />
      )}
      {guard.question}
    </ConfirmSheet>
  );
}
