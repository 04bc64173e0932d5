import type { Booking } from '@tradesman/contract/api/bookings';
import { isAwaited, nextStop, type Pace } from '@tradesman/contract/rules/working-day';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useNow } from '../../data/session';
import { Button } from '../../ui/button';
import { RunningLateSheet } from './running-late-sheet';

export function RunningLateButton({ jobs, pace }: { jobs: Booking[]; pace: Pace }): ReactNode {
  const { t } = useTranslation('day');
  const now = useNow();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const awaited = jobs.filter((job) => isAwaited(job, now));
  const next = nextStop(awaited, now);
  if (!next) return null;
  return (
    <>
      <Button variant="secondary" label={t('late.action')} disabled={!online} onPress={() => setOpen(true)} />
      {open && <RunningLateSheet jobs={awaited} next={next} pace={pace} onClose={() => setOpen(false)} />}
    </>
  );
}
