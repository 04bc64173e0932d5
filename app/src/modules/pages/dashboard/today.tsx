import type { Booking } from '@tradesman/contract/api/bookings';
import { isAwaited, nextStop, type Pace } from '@tradesman/contract/rules/working-day';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { BusyItemSheet } from '../../jobs/week/busy-item-sheet';
import { ItemCard } from '../../jobs/week/item-card';
import { Journey } from '../../jobs/week/journey';
import { TimedLine, useSayInterval } from '../../jobs/week/timed-line';
import { RunningLateSheet } from '../../jobs/working-day/running-late-sheet';
import { JobLine } from './job-line';
import type { BusyEntry } from './use-busy-today';

const NO_ALLOWANCE: Pace = { bufferMinutes: 0, travelKmh: null };

interface TodayProps {
  /** All of today's, whether or not they lead. */
  jobs: Booking[];
  leads: Booking[];
  next: Booking | undefined;
  busy: BusyEntry[];
}

/** The rest of the day, in order: jobs, the travel to each, busy time and outside events. */
export function Today({ jobs, leads, next, busy }: TodayProps): ReactNode {
  const { t } = useTranslation('day');
  // Read on a free day too, so that it is at hand if the next begins offline.
  const pace = useOwnAvailability().data ?? NO_ALLOWANCE;
  const now = useNow();
  const online = useOnline();
  const [late, setLate] = useState(false);
  if (jobs.length + busy.length === 0) return null;

  const jobLines = jobs.flatMap((job, index) => {
    if (leads.includes(job)) return [];
    const previous = jobs[index - 1];
    const line = (
      <Fragment key={job.id}>
        {previous && <Journey from={previous} to={job} travelKmh={pace.travelKmh} />}
        <JobLine job={job} isNext={job === next} />
      </Fragment>
    );
    return { start: job.slotStart, line };
  });
  const lines = [
    ...busy.map((entry) => ({ start: entry.item.start, line: <BusyLine key={entry.item.id} {...entry} /> })),
    ...jobLines,
  ].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

  function title(): string {
    const lead = jobs.find((job) => leads.includes(job));
    if (!lead) return t('sections.today');
    if (!lines[0]) return t('sections.nothingElse');
    return t(lines[0].start < lead.slotStart ? 'sections.alsoToday' : 'sections.laterToday');
  }

  const awaited = jobs.filter((job) => isAwaited(job, now));
  const stop = nextStop(awaited, now);
  const reportDelay = stop && (
    <Button small variant="quiet" label={t('late.action')} disabled={!online} onPress={() => setLate(true)} />
  );
  return (
    <Section title={title()} action={reportDelay}>
      <Stack gap={2}>{lines.map(({ line }) => line)}</Stack>
      {late && stop && (
        <RunningLateSheet jobs={awaited} next={stop} pace={pace} onClose={() => setLate(false)} />
      )}
    </Section>
  );
}

function BusyLine({ item, ...interval }: BusyEntry): ReactNode {
  const { when, times } = useSayInterval()(interval);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <TimedLine times={times}>
      <ItemCard item={item} when={when} showsWhen={false} onPress={() => setIsOpen(true)} />
      {isOpen && <BusyItemSheet item={item} onClose={() => setIsOpen(false)} />}
    </TimedLine>
  );
}
