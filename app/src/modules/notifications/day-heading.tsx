import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface DayHeadingProps {
  of: { createdAt: string };
  /** The item above it. */
  after: { createdAt: string } | undefined;
  align?: 'center';
}

const dayOf = (instant: string | Date): string => dateOf(onDeviceClock(instant));

/** Names the day above the first item of each day in a list. */
export function DayHeading({ of, after, align }: DayHeadingProps): ReactNode {
  const { t } = useTranslation('notifications');
  const formats = useFormats();
  const today = dayOf(useNow());
  const day = dayOf(of.createdAt);
  if (after && dayOf(after.createdAt) === day) return null;

  const nearDays = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  const format = day.slice(0, 4) === today.slice(0, 4) ? formats.longDate : formats.dateWithYear;
  return (
    <Text variant="smallStrong" color="muted" level={2} align={align} style={{ paddingTop: space(2) }}>
      {nearDays[day] ?? format(day)}
    </Text>
  );
}
