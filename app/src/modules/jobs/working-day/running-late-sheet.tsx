import type { Booking } from '@tradesman/contract/api/bookings';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { delayChoices, reviseDelays, type Pace } from '@tradesman/contract/rules/working-day';
import { addMinutes } from '@tradesman/contract/text/local-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { dotted, useFormats } from '../../../text/formats';
import { ChoiceChips } from '../../../ui/choice-chips';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Outcome } from '../../../ui/outcome';
import { SelectField } from '../../../ui/select-field';
import { showToast } from '../../../ui/toast';
import { countTold, WhoIsTold } from './who-is-told';

interface RunningLateSheetProps {
  jobs: Booking[];
  next: Booking;
  pace: Pace;
  onClose: () => void;
}

export function RunningLateSheet({ jobs, next, pace, onClose }: RunningLateSheetProps): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'late' });
  const formats = useFormats();
  const online = useOnline();
  // The times on offer must not shift under the thumb.
  const [openedAt] = useState(useNow());
  const [{ id, minutes }, choose] = useState<{ id: string; minutes?: number }>({ id: next.id });
  const report = useSend(workingDayApi.reportDelay, {
    ...SHOWS_OWN_ERRORS,
    onSuccess({ told }) {
      const count = countTold(told);
      showToast('success', count > 0 ? t('told', { count }) : t('saved'));
    },
  });

  const job = jobs.find((candidate) => candidate.id === id) ?? next;
  const delays = minutes === undefined ? [] : reviseDelays(jobs.slice(jobs.indexOf(job)), minutes, pace);
  const toTell = countTold(delays.map((delay) => delay.job));
  const timeAt = ({ localStart }: Booking, delay = 0): string => formats.time(addMinutes(localStart, delay));
  const name = (booking: Booking): string => dotted(timeAt(booking), booking.customer.displayName);
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('explanation')}
      confirmLabel={toTell > 0 ? t('tell', { count: toTell }) : t(delays.length > 0 ? 'save' : 'chooseTime')}
      busy={report.isPending}
      disabled={!online || delays.length === 0}
      error={failedWith(report.error, 'invalid') ? report.error.fields.minutes : report.error?.message}
      outcome={report.isSuccess && <Outcome silent label={t('done')} />}
      onConfirm={() => minutes !== undefined && report.mutate({ params: { id }, body: { minutes } })}
      onClose={onClose}
    >
      <SelectField
        searchable={false}
        label={t('job')}
        options={jobs.map((candidate) => ({ value: candidate.id, label: name(candidate) }))}
        value={job.id}
        onChange={(chosen) => choose({ id: chosen })}
      />
      <ChoiceChips
        layout="grid"
        label={t('arrival')}
        options={delayChoices(job, openedAt).map((delay) => ({
          value: delay,
          label: delay === 0 ? t('onTime') : timeAt(job, delay),
        }))}
        value={minutes}
        onChange={(chosen) => choose({ id: job.id, minutes: chosen })}
      />
      <WhoIsTold delays={delays} />
    </ConfirmSheet>
  );
}
