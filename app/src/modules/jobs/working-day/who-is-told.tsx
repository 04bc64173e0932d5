import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Delay } from '@tradesman/contract/rules/working-day';
import { addMinutes } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';

/** The app sends nothing to a tradesperson's own clients. */
export function countTold(jobs: Booking[]): number {
  return jobs.filter((job) => !isOwnJob(job)).length;
}

/** Each customer whose expected time is about to change, with their new one. */
export function WhoIsTold({ delays }: { delays: Delay<Booking>[] }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'late' });
  const formats = useFormats();
  if (delays.length === 0) return null;
  return (
    <Card divided label={t('whoIsTold')}>
      {delays.map(({ job, minutes }) => (
        <ListRow
          key={job.id}
          title={job.customer.displayName}
          detail={dotted(formats.time(job.localStart), job.serviceName, isOwnJob(job) && t('notTold'))}
          aside={
            <Text variant="strong" color={minutes === 0 ? 'good' : 'waiting'}>
              {minutes === 0 ? t('onTime') : formats.time(addMinutes(job.localStart, minutes))}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
