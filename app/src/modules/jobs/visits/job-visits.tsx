import type { Booking } from '@tradesman/contract/api/bookings';
import type { Series } from '@tradesman/contract/api/series';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../../data/jobs';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { VisitRow } from './visit-row';

/** On a booking's screen: the visits around it, each of which opens in its place. */
export function JobVisits({ booking, series }: { booking: Booking; series: Series }): ReactNode {
  const { t } = useTranslation(['visits', 'bookings']);
  const { nearby, total, noShows } = series;
  const mayMove = useJob(booking.jobId).data?.bookings.filter(({ openProposals }) =>
    openProposals.some(({ slotStart }) => slotStart),
  );

  function noteOn(visitId: string): string | undefined {
    if (noShows?.some(({ bookingId }) => bookingId === visitId)) return t('bookings:awaiting.claim');
    return mayMove?.some(({ id }) => id === visitId) ? t('mayMove') : undefined;
  }
  return (
    <Section title={t('title')}>
      <Card divided>
        {nearby.map((visit) =>
          visit.id === booking.id ? (
            <VisitRow key={visit.id} visit={visit} note={t('thisOne')} />
          ) : (
            <VisitRow
              key={visit.id}
              visit={visit}
              note={noteOn(visit.id)}
              onPress={() => router.setParams({ id: visit.id })}
            />
          ),
        )}
        {total > nearby.length && (
          <ListRow title={t('seeAll', { total })} onPress={() => router.navigate(`/job/${booking.jobId}`)} />
        )}
      </Card>
    </Section>
  );
}
