import type { Booking } from '@tradesman/contract/api/bookings';
import { isAwaited, nextStop, type Pace } from '@tradesman/contract/rules/working-day';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { CorrectTimesOffer } from '../../jobs/working-day/correct-times-offer';
import { OnMyWayButton } from '../../jobs/working-day/on-my-way-button';
import { RunningLateSheet } from '../../jobs/working-day/running-late-sheet';
import { TravelLine } from '../../jobs/working-day/travel-line';
import { JobCard } from './job-card';

const NO_ALLOWANCE: Pace = { bufferMinutes: 0, travelKmh: null };

export function Today({ jobs }: { jobs: Booking[] }): ReactNode {
  const { t } = useTranslation('day');
  // Read on a free day too, so that it is at hand if the next begins offline.
  const pace = useOwnAvailability().data ?? NO_ALLOWANCE;
  const now = useNow();
  const online = useOnline();
  const [late, setLate] = useState(false);
  if (jobs.length === 0) return null;

  const awaited = jobs.filter((job) => isAwaited(job, now));
  const stop = nextStop(awaited, now);
  const reportDelay = stop && (
    <Button small variant="quiet" label={t('late.action')} disabled={!online} onPress={() => setLate(true)} />
  );
  return (
    <Section title={t('sections.today')} action={reportDelay}>
      {jobs.map((job, index) => {
        const next = jobs[index + 1];
        return (
          <Fragment key={job.id}>
            <JobCard job={job} isToday>
              {job === stop && <OnMyWayButton booking={job} inList />}
            </JobCard>
            <CorrectTimesOffer booking={job} />
            {next && <TravelLine job={job} next={next} travelKmh={pace.travelKmh} />}
          </Fragment>
        );
      })}
      {late && stop && (
        <RunningLateSheet jobs={awaited} next={stop} pace={pace} onClose={() => setLate(false)} />
      )}
    </Section>
  );
}
