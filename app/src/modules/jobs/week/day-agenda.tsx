import type { DiaryItem } from '@tradesman/contract/api/diary';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
import { TimedLine, useSayInterval } from './timed-line';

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
  const say = useSayInterval();
  const { date, entries, hours, blocked } = agenda;
  const hasGap = entries.some(({ item }) => !item);

  function line(content: ReactNode, minutes = 0, times?: string[]): ReactNode {
    if (!inColumn) return <TimedLine times={times}>{content}</TimedLine>;
    const minHeight = Math.min(minutes, LONGEST_DRAWN_MINUTES) * POINTS_PER_MINUTE;
    return <Stack style={{ minHeight }}>{content}</Stack>;
  }

  function draw({ start, end, item }: Entry): ReactNode {
    const { period, when, times } = say({ start, end });
    if (!item)
      return line(
        <OpenSpace icon={Plus} label={t('free', { when })} onPress={() => onFill({ date, period })} />,
        end - start,
      );
    return line(
      <ItemCard item={item} when={when} showsWhen={inColumn} onPress={() => onOpen(item)} />,
      end - start,
      times,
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
      {/* Keyed by place, so that turning to another day changes the cards' words and builds no new ones. */}
      {entries.map((entry, place) => (
        <Fragment key={place}>
          {draw(entry)}
          {entry.item?.kind === 'booking' && entry.next && (
            <Journey from={entry.item.booking} to={entry.next} travelKmh={travelKmh} inColumn={inColumn} />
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
