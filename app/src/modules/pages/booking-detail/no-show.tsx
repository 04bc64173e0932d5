import type { Booking } from '@tradesman/contract/api/bookings';
import { noShowsApi } from '@tradesman/contract/api/no-shows';
import { openTransitions } from '@tradesman/contract/rules/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Stack } from '../../../ui/stack';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

export function ClaimNoShowButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('proposals', { keyPrefix: 'noShow' });
  const now = useNow();
  const online = useOnline();
  const { other } = useBookingWords(booking);
  const claim = useBookingChange(noShowsApi.claim);
  const [asking, setAsking] = useState(false);
  const { role } = useUser();
  if (openTransitions(booking, role, now, 'report').length === 0) return null;

  const close = (): void => setAsking(false);
  return (
    <>
      <Button variant="secondary" label={t('claim')} disabled={!online} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('title')}
          message={t('message', { name: other.displayName })}
          confirmLabel={t('confirm')}
          busy={claim.isPending}
          onConfirm={() => claim.mutate({ params: { id: booking.id } }, { onSettled: close })}
          onClose={close}
        />
      )}
    </>
  );
}

export function NoShowClaim({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('proposals', { keyPrefix: 'noShow' });
  const formats = useFormats();
  const online = useOnline();
  const { other } = useBookingWords(booking);
  const { id, noShow } = booking;
  const isAccused = noShow?.side === useUser().role;
  const reply = useBookingChange(isAccused ? noShowsApi.dispute : noShowsApi.withdraw);
  if (!noShow) return null;
  if (!noShow.localDeadline) return <Banner tone="muted" message={t('disputed')} />;

  const facts = { name: other.displayName, deadline: formats.dateAndTime(noShow.localDeadline) };
  return (
    <Stack gap={2}>
      <Banner tone="waiting" message={t(isAccused ? 'againstYou' : 'byYou', facts)} />
      <Button
        variant="secondary"
        label={t(isAccused ? 'dispute' : 'withdraw')}
        busy={reply.isPending}
        disabled={!online}
        onPress={() => reply.mutate({ params: { id } })}
      />
    </Stack>
  );
}
