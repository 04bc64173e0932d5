import { MINUTES_IN_A_DAY, timeOfDay, type Interval } from '@tradesman/contract/rules/working-hours';
import { sayPeriod, type Period } from '@tradesman/contract/text/working-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormats } from '../../../text/formats';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';

/** A line of a day's agenda, with its times in the margin. Screen readers must hear them from its content. */
export function TimedLine({ times = [], children }: { times?: string[]; children: ReactNode }): ReactNode {
  const width = useFormats().time('00:00').length * space(2.5) * useWindowDimensions().fontScale;
  const [first, second] = times;
  return (
    <Row gap={1} align="start">
      <Stack gap={0} padY={2} aria-hidden style={{ width }}>
        {!!first && <Text variant={second ? 'strong' : 'smallStrong'}>{first}</Text>}
        {!!second && (
          <Text variant="small" color="muted">
            {second}
          </Text>
        )}
      </Stack>
      <Stack grow>{children}</Stack>
    </Row>
  );
}

/** Words some minutes of a day: `when` as a phrase, and `times` for the margin. */
export function useSayInterval(): (interval: Interval) => { period: Period; when: string; times: string[] } {
  const { t } = useTranslation('week');
  const formats = useFormats();
  return ({ start, end }) => {
    const period = { startTime: timeOfDay(start), endTime: timeOfDay(end) };
    if (end - start === MINUTES_IN_A_DAY) return { period, when: t('allDay'), times: [t('allDay')] };
    return { period, when: sayPeriod(period, formats), times: Object.values(period).map(formats.time) };
  };
}
