import type { Booking } from '@tradesman/contract/api/bookings';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { addMinutes } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { useDriving } from './use-driving';

/** Marks the next job, and says when to set off so as to arrive when the customer expects. */
export function LeaveBadge({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'next' });
  const formats = useFormats();
  const drive = useDriving(job)?.minutesToReach ?? 0;
  const minutesLeft = minutesBetween(useNow(), job.slotStart) + job.delayMinutes;

  if (minutesLeft <= 0) return <Badge tone="waiting" label={t('notStarted')} />;
  if (drive === 0 || job.localSetOff) return <Badge tone="good" label={t('plain')} />;
  if (minutesLeft <= drive) return <Badge tone="waiting" label={t('leaveNow')} />;
  const time = formats.time(addMinutes(job.localStart, job.delayMinutes - drive));
  return <Badge tone="good" label={t('leaveBy', { time })} />;
}
