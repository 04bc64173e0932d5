import type { DiaryItem } from '@tradesman/contract/api/diary';
import { MINUTES_IN_A_DAY, timeOfDay } from '@tradesman/contract/rules/working-hours';
import { sayPeriod, type Period } from '@tradesman/contract/text/working-week';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { Agenda, Entry } from './agenda';
import type { Gap } from './gap-sheet';
import { entryStyles, ItemCard } from './item-card';
import { Journey } from './journey';

// In a column, an entry grows with its length, up to a working day.
const POINTS_PER_MINUTE = 0.9;
const LONGEST_DRAWN_MINUTES = 9 * 60;

export interface DayAgendaProps {
  agenda: Agenda;
  today: string;
  travelKmh: number | null;
  /** One of seven, with no room for times at the side. */
  inColumn?: boolean;
  onOpen: (item: DiaryItem) => void;
  onFill: (gap: Gap) => void;
}

export function DayAgenda({
  agenda,
  today,
  travelKmh,
  inColumn = false,
  onOpen,
  onFill,
}: DayAgendaProps): ReactNode {
  const { t } = useTranslation('week');
  const formats = useFormats();
  const margin = formats.time('00:00').length * space(2.5) * useWindowDimensions().fontScale;
  const { date, entries, hours, blocked } = agenda;
  const hasGap = entries.some(({ item }) => !item);

  function line(content: ReactNode, minutes = 0, [first, second]: string[] = []): ReactNode {
    if (inColumn)
      return (
        <Stack style={{ minHeight: Math.min(minutes, LONGEST_DRAWN_MINUTES) * POINTS_PER_MINUTE }}>
          {content}
        </Stack>
      );
    return (
      <Row gap={1} align="start">
        <Stack gap={0} padY={2} aria-hidden style={{ width: margin }}>
          {!!first && <Text variant={second ? 'strong' : 'smallStrong'}>{first}</Text>}
          {!!second && (
            <Text variant="small" color="muted">
              {second}
            </Text>
          )}
        </Stack>
        <Stack grow>{content}</Stack>
      </Row>
    );
  }

  function draw({ start, end, item }: Entry): ReactNode {
    const period: Period = { startTime: timeOfDay(start), endTime: timeOfDay(end) };
    const isAllDay = end - start === MINUTES_IN_A_DAY;
    const when = sayPeriod(period, formats);
    if (!item)
      return line(
        <OpenSpace icon={Plus} label={t('free', { when })} onPress={() => onFill({ date, period })} />,
        end - start,
      );
    return line(
      <ItemCard
        item={item}
        when={isAllDay ? t('allDay') : when}
        showsWhen={inColumn}
        onPress={() => onOpen(item)}
      />,
      end - start,
      isAllDay ? [t('allDay')] : [period.startTime, period.endTime].map(formats.time),
    );
  }

  return (
    <Stack gap={inColumn ? 1 : 2}>
      {blocked &&
        line(
          <OpenSpace
            icon={ChevronRight}
            label={t('blocked')}
            onPress={() => router.push('/pro/availability')}
          />,
        )}
      {entries.length === 0 && !blocked && (
        <Stack padY={inColumn ? 2 : 6}>
          <Text variant={inColumn ? 'small' : 'body'} color="muted" align="center">
            {t(hours.length === 0 && date >= today ? 'noHours' : 'nothing')}
          </Text>
        </Stack>
      )}
      {entries.map((entry) => (
        <Fragment key={entry.item?.id ?? entry.start}>
          {draw(entry)}
          {entry.item?.kind === 'booking' && entry.next && (
            <Journey
              from={entry.item.booking}
              to={entry.next}
              travelKmh={travelKmh}
              indent={inColumn ? 0 : margin}
            />
          )}
        </Fragment>
      ))}
      {date >= today && !hasGap && (
        <OpenSpace icon={Plus} label={t('addHere')} onPress={() => onFill({ date })} />
      )}
    </Stack>
  );
}

function OpenSpace({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      style={[entryStyles.box, styles.dashed, { borderColor: colors.strongOutline }]}
    >
      <Row gap={1}>
        <Text grow variant="smallStrong" color="primary">
          {label}
        </Text>
        <Icon icon={icon} color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ dashed: { borderStyle: 'dashed', paddingVertical: space(3) } });
