import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';

export type NewsKind = 'booked' | 'moved' | 'cancelled' | 'late' | 'onTime' | 'onTheWay' | 'quoted';

function latestNews(job: Booking | Job): NewsKind | undefined {
  if ('quotes' in job) return job.quotes.some(({ status }) => status === 'open') ? 'quoted' : undefined;
  if (job.status === 'cancelled') return 'cancelled';
  if (job.status !== 'confirmed') return undefined;
  if (job.localExpected) return 'late';
  return job.localSetOff ? 'onTheWay' : 'booked';
}

/** A text about a job, a visit, or `count` visits from that one on. It never says "tomorrow", as it may be read late. */
export function useTextAbout(job: Booking | Job, kind = latestNews(job), count = 1): string {
  const { t } = useTranslation('door');
  const formats = useFormats();
  const visit = 'localStart' in job ? job : undefined;
  const facts = {
    count,
    tradesperson: job.tradesperson.displayName,
    when: visit ? formats.dateAndTime(visit.localStart) : '',
    time: visit ? formats.time(visit.localExpected ?? visit.localStart) : '',
  };
  if (!isOwnJob(job)) return t(visit ? 'texts.visit' : 'texts.job', facts);
  return [t('texts.hello', facts), kind && t(`texts.${kind}`, facts)].filter(Boolean).join(' ');
}
