import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { sayWeek } from '@tradesman/contract/text/working-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

export function WorkingHours({
  tradesperson: { hours, timezone },
}: {
  tradesperson: Tradesperson;
}): ReactNode {
  const { t } = useTranslation(['tradespeople', 'common']);
  const formats = useFormats();
  const { locale } = useDevice();
  if (hours.length === 0) return null;

  const zoneNote = timezone === locale.timezone ? undefined : formats.zoneTime(timezone);
  return (
    <Section title={t('hours')} hint={zoneNote}>
      <Card divided>
        {sayWeek(hours, formats).map(({ days, times }) => (
          <ListRow key={days} title={days} trailing={<Text align="right">{times}</Text>} />
        ))}
      </Card>
    </Section>
  );
}
