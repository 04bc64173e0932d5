import type { Booking, Proposal } from '@tradesman/contract/api/bookings';
import { ACTIVE_STATUSES, isActive, type BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/stack';
import { TimelineStep, type Step } from './timeline-step';

const WAY_TO_COMPLETION: BookingStatus[] = [...ACTIVE_STATUSES, 'completed'];

export function Timeline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['bookings', 'proposals']);
  const formats = useFormats();
  const now = useNow();

  const agreement = ({ localStart, price, localAt }: Proposal): Step => ({
    kind: 'agreed',
    time: formats.dateAndTime(localAt, now),
    label: dotted(
      localStart && t('proposals:moved', { when: formats.dateAndTime(localStart) }),
      price !== null && t('proposals:priced', { price: formats.money(price, booking.currency) }),
    ),
  });
  const past = booking.statusHistory.flatMap(({ status, localAt }): Step[] => [
    {
      kind: WAY_TO_COMPLETION.includes(status) ? 'done' : 'ended',
      time: formats.dateAndTime(localAt, now),
      label: t(`status.${status}`),
    },
    ...booking.acceptedProposals.filter(({ bookingStatus }) => bookingStatus === status).map(agreement),
  ]);
  const toCome = isActive(booking.status)
    ? WAY_TO_COMPLETION.slice(WAY_TO_COMPLETION.indexOf(booking.status) + 1)
    : [];
  const steps = [
    ...past,
    ...toCome.map((status): Step => ({ kind: 'toCome', label: t(`status.${status}`) })),
  ];

  return (
    <Card divided>
      <Stack gap={0} padY={1} role="list" aria-label={t('detail.timeline')}>
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} isFirst={index === 0} next={steps[index + 1]} />
        ))}
      </Stack>
    </Card>
  );
}
