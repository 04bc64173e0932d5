import type { Booking, Proposal } from '@tradesman/contract/api/bookings';
import { ACTIVE_STATUSES, isActive, type BookingStatus } from '@tradesman/contract/rules/booking-status';
import { actorOf } from '@tradesman/contract/rules/disagreements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { stepKindOf, StepList, type Step } from '../../jobs/bookings/step-list';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

type PastEvent = Booking['statusHistory'][number];

const WAY_TO_COMPLETION: BookingStatus[] = [...ACTIVE_STATUSES, 'completed'];

export function Timeline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['actions', 'bookings', 'proposals']);
  const formats = useFormats();
  const user = useUser();
  const now = useNow();
  const name = useBookingWords(booking).other.displayName;
  const { statusHistory, acceptedProposals } = booking;

  function whoDid(event: PastEvent): string | undefined {
    // To the other party this reads as any cancellation does, so it gives away no block or suspension.
    const isTheirs = event.kind === 'called_off' && booking.cancelSide !== user.role;
    const actor = actorOf(event, booking);
    if (actor === user.role) return t('byYou');
    return actor || isTheirs ? t('by', { name }) : undefined;
  }
  const happening = (event: PastEvent): Step => ({
    kind: stepKindOf(event),
    time: formats.dateAndTime(event.localAt, now),
    label: t(`step.${event.kind}`),
    who: whoDid(event),
  });
  const agreement = ({ localStart, price, localAt, proposedBy }: Proposal): Step => ({
    kind: 'agreed',
    time: formats.dateAndTime(localAt, now),
    label: dotted(
      localStart && t('proposals:moved', { when: formats.dateAndTime(localStart) }),
      price !== null && t('proposals:priced', { price: formats.money(price, booking.currency) }),
    ),
    who: proposedBy === user.id ? t('acceptedBy', { name }) : t('acceptedByYou'),
  });

  const past = statusHistory.flatMap((event) => [
    happening(event),
    ...acceptedProposals.filter((proposal) => eventBefore(proposal, statusHistory) === event).map(agreement),
  ]);
  const toCome = isActive(booking.status)
    ? WAY_TO_COMPLETION.slice(WAY_TO_COMPLETION.indexOf(booking.status) + 1)
    : [];
  const steps = [
    ...past,
    ...toCome.map((status): Step => ({ kind: 'toCome', label: t(`bookings:status.${status}`) })),
  ];

  return <StepList label={t('bookings:detail.timeline')} steps={steps} />;
}

/** Of events at the very same instant, it follows the one whose status it was accepted in. */
function eventBefore({ at, bookingStatus }: Proposal, history: PastEvent[]): PastEvent | undefined {
  return (
    history.findLast((event) => event.at < at || (event.at === at && event.status === bookingStatus)) ??
    history[0]
  );
}
