import type { Job } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { VisitRow } from '../../jobs/visits/visit-row';

export function BookedVisits({ job: { bookings, timezone } }: { job: Job }): ReactNode {
  const { t } = useTranslation('ownJobs');
  const formats = useFormats();
  if (bookings.length === 0) return null;
  return (
    <Section title={t('visit.count', { count: bookings.length })}>
      <Card divided>
        {bookings.map((booking) => (
          <VisitRow
            key={booking.id}
            visit={{ ...booking, place: booking.series?.place ?? null }}
            note={formats.zoneNote(booking.localStart, timezone)}
            onPress={() => router.push(`/booking/${booking.id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
