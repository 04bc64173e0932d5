import type { DiaryItem } from '@tradesman/contract/api/diary';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../data/session';
import { onDeviceClock } from '../../../text/device-clock';
import { dotted, useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { RADIUS, SIZE, space, useColors, type Tone } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { STATUS_LOOKS } from '../bookings/status-badge';
import { useSayJob } from './use-say-job';

interface ItemCardProps {
  item: DiaryItem;
  /** Its times on this day, in words. */
  when: string;
  /** In a column, where they do not stand beside it. */
  showsWhen: boolean;
  onPress: () => void;
}

export function ItemCard({ item, when, showsWhen, onPress }: ItemCardProps): ReactNode {
  const colors = useColors();
  const { title, detail, tone, icon } = useLookOf(item);
  const ground = colors[tone ? (`${tone}Tint` as const) : 'card'];
  return (
    <Touchable
      aria-label={[when, title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        entryStyles.box,
        showsWhen && entryStyles.narrow,
        { backgroundColor: ground, borderColor: tone ? ground : colors.line },
      ]}
    >
      {showsWhen && (
        <Text variant="small" color={tone ?? 'muted'}>
          {when}
        </Text>
      )}
      <Text variant={showsWhen ? 'smallStrong' : 'strong'}>{title}</Text>
      {!!detail && (
        <Row gap={1}>
          {icon && <Icon icon={icon} size="small" color={tone} />}
          <Text variant="small" color={tone ?? 'muted'} numberOfLines={3}>
            {detail}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

function useLookOf(item: DiaryItem): {
  title: string;
  detail: string | null;
  tone?: Tone;
  icon?: LucideIcon;
} {
  const { t } = useTranslation(['week', 'bookings']);
  const formats = useFormats();
  const now = useNow();
  const sayJob = useSayJob();
  if (item.kind === 'busy') return { title: t('busy'), detail: item.note, tone: 'muted' };
  if (item.kind === 'calendar') {
    const { name, readAt } = item.calendar;
    const age = Math.max(1, Math.round(minutesBetween(readAt, now)));
    const read =
      age < 60
        ? t('readAgo', { time: formats.duration(age) })
        : t('readOn', { when: formats.dateAndTime(onDeviceClock(readAt)) });
    return { title: t('busy'), detail: dotted(t('from', { name }), read), tone: 'muted' };
  }

  const { status, customer } = item.booking;
  const { title, detail } = sayJob(item.booking);
  if (status !== 'confirmed')
    return {
      title,
      detail: dotted(t(`bookings:status.${status}`), customer.displayName),
      ...STATUS_LOOKS[status],
    };
  return { title, detail };
}

export const entryStyles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    paddingHorizontal: space(3),
    paddingVertical: space(2.5),
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  narrow: { paddingHorizontal: space(2), paddingVertical: space(1.5) },
});
