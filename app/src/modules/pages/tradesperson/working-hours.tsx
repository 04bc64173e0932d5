import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { periodsOn, sayPeriod, weekOf } from '../../diary/periods';

/** Days that follow one another with the same hours share a row. */
export function WorkingHours({
  tradesperson: { hours, timezone },
}: {
  tradesperson: Tradesperson;
}): ReactNode {
  const { t } = useTranslation(['tradespeople', 'common']);
  const formats = useFormats();
  const { locale } = useDevice();
  if (hours.length === 0) return null;

  const runs: { first: number; last: number; times: string }[] = [];
  for (const weekday of weekOf(formats)) {
    const times = periodsOn(weekday, hours)
      .map((period) => sayPeriod(period, formats))
      .join('\n');
    const run = runs.at(-1);
    if (run?.times === times) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, times });
  }
  const zoneNote = timezone === locale.timezone ? undefined : formats.zoneTime(timezone);
  return (
    <Section title={t('hours')} hint={zoneNote}>
      <Card divided>
        {runs
          .filter(({ times }) => times)
          .map(({ first, last, times }) => (
            <ListRow
              key={first}
              title={
                first === last
                  ? formats.weekdayName(first, 'long')
                  : `${formats.weekdayName(first, 'short')}–${formats.weekdayName(last, 'short')}`
              }
              trailing={<Text align="right">{times}</Text>}
            />
          ))}
      </Card>
    </Section>
  );
}
