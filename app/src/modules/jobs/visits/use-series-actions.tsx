import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isToCome, otherVisitsToCome } from '@tradesman/contract/rules/job-days';
import { canQuoteFrom } from '@tradesman/contract/rules/quotes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useJob } from '../../../data/jobs';
import { useNow, useUser } from '../../../data/session';
import type { Action } from '../bookings/action-button';
import { EndJobSheet } from '../end-job-sheet';

type Ending = 'cancelled' | 'completed';

/** Ways to end a whole job from one of its visits. They are offered only where that takes other visits too. */
export function useJobEndings(
  booking: Booking,
  onClose?: () => void,
): Partial<Record<Ending, Action>> & { sheet: ReactNode } {
  const { t } = useTranslation('enquiries');
  const { role } = useUser();
  const online = useOnline();
  const { jobId, series } = booking;
  const job = useJob(jobId, !!series).data;
  const [asked, ask] = useState<Ending>();

  const ending = (status: Ending): Action => ({
    label: t(`end.${status}.action`),
    disabled: !online || !job?.endings.includes(status),
    onPress: () => ask(status),
  });
  const hasBegun = series && (series.completed > 0 || series.open > series.toCome);
  return {
    ...(otherVisitsToCome(booking) > 0 && { cancelled: ending('cancelled') }),
    ...(role === 'tradesperson' && hasBegun && series.toCome > 0 && { completed: ending('completed') }),
    sheet: asked && job && (
      <EndJobSheet job={job} ending={asked} onClose={onClose ?? (() => ask(undefined))} />
    ),
  };
}

/** Offers the customer one more day, or a return. An own job's visits are simply added. */
export function useAnotherVisit(booking: Booking): Action | undefined {
  const { t } = useTranslation('visits');
  const { role } = useUser();
  const { jobId, status, series } = booking;
  const takesOffers = canQuoteFrom(booking, useNow()) && role === 'tradesperson' && !isOwnJob(booking);
  const addsADay = series?.place?.unit === 'day' && series.open > 0;
  if (!takesOffers || (isToCome(status) && !addsADay)) return undefined;
  return {
    label: t(addsADay ? 'addDay' : 'needsAnother'),
    onPress: () => router.push(`/pro/offer/${jobId}`),
  };
}
