import type { Booking } from '@tradesman/contract/api/bookings';
import type { Pace } from '@tradesman/contract/rules/working-day';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../data/availability';
import { Section } from '../../ui/section';
import { RunningLateButton } from '../working-day/running-late-button';
import { TravelLine } from '../working-day/travel-line';
import { JobCard } from './job-card';

const NO_ALLOWANCE: Pace = { bufferMinutes: 0, travelKmh: null };

export function Today({ jobs }: { jobs: Booking[] }): ReactNode {
  const { t } = useTranslation('day');
  // Read on a free day too, so that it is at hand if the next begins offline.
  const pace = useOwnAvailability().data ?? NO_ALLOWANCE;
  if (jobs.length === 0) return null;
  return (
    <Section title={t('sections.today')}>
      {jobs.map((job, index) => {
        const next = jobs[index + 1];
        return (
          <Fragment key={job.id}>
            <JobCard job={job} isToday />
            {next && <TravelLine job={job} next={next} travelKmh={pace.travelKmh} />}
          </Fragment>
        );
      })}
      <RunningLateButton jobs={jobs} pace={pace} />
    </Section>
  );
}
