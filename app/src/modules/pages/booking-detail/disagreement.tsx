import type { Booking } from '@tradesman/contract/api/bookings';
import { deadlineToAnswer, REPORTS } from '@tradesman/contract/rules/disagreements';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Answers } from '../../jobs/bookings/answers';
import type { Prompt } from '../../jobs/bookings/offers';
import type { BookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

interface PromptCardProps {
  booking: Booking;
  prompt: Prompt;
  actions: BookingActions;
}

export function PromptCard({ booking, prompt: { about, answers }, actions }: PromptCardProps): ReactNode {
  const { t } = useTranslation(['actions', 'bookings']);
  const { other, when, deadline } = useBookingWords(booking);
  const facts = {
    name: other.displayName,
    when,
    status: t(`bookings:status.${booking.status}`),
    until: deadline(deadlineToAnswer(booking, booking.noShow?.side ?? 'customer')),
  };
  return (
    <Card>
      <Stack gap={1}>
        <Text variant="heading">{t(`prompt.${about}.title`)}</Text>
        <Text color="muted">{t(`prompt.${about}.message`, facts)}</Text>
      </Stack>
      <Answers booking={booking} actions={actions} answers={answers} />
    </Card>
  );
}

/** A no-show's reason is left out, since it would state one party's word as a fact. */
export function ReasonBanner({ booking: { statusHistory, cancelReason } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const last = statusHistory.at(-1)?.kind;
  if (!last || last === 'was_there' || REPORTS.includes(last)) return null;
  return <Banner tone="muted" title={t('detail.reason')} message={cancelReason} />;
}

export function DisputedBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('actions', { keyPrefix: 'disputed' });
  const { other } = useBookingWords(booking);
  const { disputed, status, cancelSide } = booking;
  if (!disputed) return null;
  const blamesNobody = status === 'cancelled' && !cancelSide;
  return (
    <Banner
      tone="muted"
      icon={Scale}
      message={t(blamesNobody ? 'noShow' : 'message', { name: other.displayName })}
    />
  );
}
