import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { dayOfJob, DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import { dateOf } from '@tradesman/contract/text/local-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../../data/jobs';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { saySlot } from '../../diary/time-verdict';

/** The visits of an own job that are to come or have taken place, soonest first. */
export function useVisitsOf(booking: Booking): Booking[] {
  const job = useJob(booking.jobId, isOwnJob(booking)).data;
  return job?.bookings.filter(({ status }) => DIARY_STATUSES.includes(status)) ?? [];
}

/** Draws nothing for a job with no other visit. */
export function JobVisits({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['ownJobs', 'bookings']);
  const formats = useFormats();
  const visits = useVisitsOf(booking);
  if (visits.every(({ id }) => id === booking.id)) return null;

  const place = dayOfJob(
    dateOf(booking.localStart),
    visits.map(({ localStart }) => dateOf(localStart)),
  );
  const isOneOfTheDays = place.days > 1 && DIARY_STATUSES.includes(booking.status);
  return (
    <Section title={isOneOfTheDays ? t('visit.dayOf', place) : t('visit.count', { count: visits.length })}>
      <Card divided>
        {visits.map((visit) => {
          const isThisOne = visit.id === booking.id;
          return (
            <ListRow
              key={visit.id}
              strong={isThisOne}
              title={saySlot(visit, formats)}
              detail={isThisOne ? t('visit.thisOne') : t(`bookings:status.${visit.status}`)}
              onPress={isThisOne ? undefined : () => router.setParams({ id: visit.id })}
            />
          );
        })}
      </Card>
    </Section>
  );
}
