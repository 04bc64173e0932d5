import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import { sayHours } from '@tradesman/contract/text/working-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useSayNotice } from '../../diary/use-say-notice';
import { useZoneNote } from '../../diary/use-zone-note';

export function WorkingHours({ tradesperson }: { tradesperson: Tradesperson }): ReactNode {
  const { timezone, noticeMinutes } = tradesperson;
  const { t } = useTranslation(['tradespeople', 'availability']);
  const formats = useFormats();
  const zoneNote = useZoneNote(timezone);
  const sayNotice = useSayNotice();
  const rows = sayHours(tradesperson, formats);
  if (rows.length === 0) return null;

  const notice =
    noticeMinutes > MIN_NOTICE_MINUTES &&
    t('availability:notice.needed', { notice: sayNotice(noticeMinutes) });
  return (
    <Section title={t('hours')} hint={dotted(zoneNote, notice)}>
      <Card divided>
        {rows.map(({ days, times }) => (
          <ListRow key={days} title={days} aside={<Text align="right">{times}</Text>} />
        ))}
      </Card>
    </Section>
  );
}
