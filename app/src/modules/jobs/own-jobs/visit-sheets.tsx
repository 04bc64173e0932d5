import type { Booking } from '@tradesman/contract/api/bookings';
import { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import { positionOf } from '@tradesman/contract/rules/job-position';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingChange } from '../../../data/bookings';
import { useJob } from '../../../data/jobs';
import { useNow } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { VisitSheet, visitTimeOf } from '../../diary/visit-sheet';
import { useNextVisit } from './use-next-visit';

interface SheetProps {
  booking: Booking;
  onClose: () => void;
}

export function MoveVisitSheet({ booking, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('ownJobs');
  const nextVisit = useNextVisit();
  const isMissed = new Date(booking.slotEnd) <= useNow() && booking.status === 'confirmed';
  const move = useBookingChange(ownJobsApi.moveVisit, SHOWS_OWN_ERRORS);
  return (
    <VisitSheet
      offersBestTimes
      title={t('visit.move')}
      startsWith={isMissed ? nextVisit(visitTimeOf(booking)) : visitTimeOf(booking)}
      about={{ bookingId: booking.id }}
      timezone={booking.timezone}
      sending={move}
      onChoose={({ start, end }) =>
        move.mutate({ params: { id: booking.id }, body: { start, end } }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

export function AddVisitSheet({ booking, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('ownJobs');
  const nextVisit = useNextVisit();
  const visits = useJob(booking.jobId, !!booking.series).data?.bookings ?? [];
  const last = visits.filter(({ status }) => DIARY_STATUSES.includes(status)).at(-1) ?? booking;
  const add = useSend(ownJobsApi.addVisit, { ...SHOWS_OWN_ERRORS, onSuccess: onClose });
  return (
    <VisitSheet
      offersBestTimes
      title={t('visit.add')}
      startsWith={nextVisit(visitTimeOf(last))}
      about={{ ...positionOf(booking) }}
      timezone={booking.timezone}
      sending={add}
      onChoose={({ start, end }) => add.mutate({ params: { id: booking.jobId }, body: { start, end } })}
      onClose={onClose}
    />
  );
}
