import type { Job } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { saySlot } from '../../diary/time-verdict';
import { STATUS_LOOKS } from '../../jobs/bookings/status-badge';

export function BookedVisits({ job: { bookings, timezone } }: { job: Job }): ReactNode {
  const { t } = useTranslation(['ownJobs', 'bookings']);
  const formats = useFormats();
  if (bookings.length === 0) return null;
  return (
    <Section title={t('visit.count', { count: bookings.length })}>
      <Card divided>
        {bookings.map(({ id, status, ...visit }) => (
          <ListRow
            key={id}
            leading={<Icon icon={STATUS_LOOKS[status].icon} color={STATUS_LOOKS[status].tone} />}
            title={saySlot(visit, formats)}
            detail={dotted(t(`bookings:status.${status}`), formats.zoneNote(visit.localStart, timezone))}
            onPress={() => router.push(`/booking/${id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
