import type { BusyTime } from '@tradesman/contract/api/busy-time';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import { sayPeriod } from '@tradesman/contract/text/working-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, type Formats } from '../../text/formats';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { RemoveBusyButton } from './remove-busy-button';

const isMidnight = (localTime: string): boolean => localTime.includes('T00:00');

export function sayWhen(
  { localStart, localEnd }: Pick<BusyTime, 'localStart' | 'localEnd'>,
  formats: Formats,
): string {
  const firstDay = dateOf(localStart);
  const lastDay = addDays(dateOf(localEnd), isMidnight(localEnd) ? -1 : 0);
  if (isMidnight(localStart) && isMidnight(localEnd)) {
    return [...new Set([firstDay, lastDay])].map(formats.shortDate).join(' – ');
  }
  return firstDay === lastDay
    ? `${formats.shortDate(firstDay)}, ${sayPeriod({ startTime: localStart, endTime: localEnd }, formats)}`
    : `${formats.dateAndTime(localStart)} – ${formats.dateAndTime(localEnd)}`;
}

export function BusyCard({ busy }: { busy: BusyTime }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'busy' });
  const when = sayWhen(busy, useFormats());
  return (
    <Card divided>
      <ListRow
        strong
        title={when}
        detail={busy.note}
        trailing={<RemoveBusyButton id={busy.id} spokenLabel={t('remove', { when })} />}
      />
    </Card>
  );
}
