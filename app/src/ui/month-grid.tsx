import { addDays } from '@tradesman/contract/text/local-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type KeyboardEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../text/formats';
import { IconButton } from './icon-button';
import { MonthDay } from './month-day';
import { addMonths, monthOf, weekdayOf, weeksOf } from './month-days';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { RADIUS, space, useColors } from './tokens';

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

interface MonthGridProps {
  /** The first and last dates that can be picked. */
  min: string;
  max: string;
  /** The grid turns to the month of a single selected date. */
  selected: string | readonly string[] | null | undefined;
  /** Where it opens when several dates can be selected. By default, at `min`. */
  opensAt?: string;
  onSelect: (date: string) => void;
  /** Called with each month that comes on show, the first too. */
  onShow?: (month: string) => void;
  isMarked?: (date: string) => boolean;
  /** What a mark means, for screen readers. */
  markLabel?: string;
  isDisabled?: (date: string) => boolean;
}

export function MonthGrid({
  min,
  max,
  selected,
  opensAt = min,
  onSelect,
  onShow,
  isMarked,
  markLabel,
  isDisabled,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation('ui');
  const colors = useColors();
  const formats = useFormats();
  const anchor = typeof selected === 'string' ? selected : opensAt;
  // Where the user has moved to since the selection last changed.
  const [moved, setMoved] = useState({ from: anchor, to: anchor, byKey: false });
  if (moved.from !== anchor) setMoved({ from: anchor, to: anchor, byKey: false });
  const cursor = moved.to;
  const month = monthOf(cursor);
  const weeks = weeksOf(month, formats.firstWeekday);
  const canPick = (date: string): boolean => date >= min && date <= max && !isDisabled?.(date);

  useEffect(() => onShow?.(month), [onShow, month]);

  const cursorDay = useRef<View>(null);
  useEffect(() => {
    if (moved.byKey) cursorDay.current?.focus();
  }, [moved]);

  function turn(months: number): void {
    setMoved({ from: anchor, to: `${addMonths(month, months)}-01`, byKey: false });
  }

  function moveByArrow(date: string, event: KeyboardEvent): void {
    const step = ARROW_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    let to = addDays(date, step);
    while (to >= min && to <= max && !canPick(to)) to = addDays(to, step);
    if (canPick(to)) setMoved({ from: anchor, to, byKey: true });
  }

  function drawDay(date: string): ReactNode {
    if (monthOf(date) !== month) return <Stack key={date} grow />;
    const marked = isMarked?.(date) ?? false;
    return (
      <MonthDay
        key={date}
        ref={date === cursor ? cursorDay : undefined}
        date={date}
        aria-label={[formats.longDate(date), marked && markLabel].filter(Boolean).join(', ')}
        selected={typeof selected === 'string' ? selected === date : !!selected?.includes(date)}
        marked={marked}
        disabled={!canPick(date)}
        onPress={() => onSelect(date)}
        onKeyDown={(event) => moveByArrow(date, event)}
      />
    );
  }

  const title = formats.monthTitle(`${month}-01`);
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Row gap={0} style={styles.header}>
        <Text variant="heading" aria-live="polite" grow>
          {title}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= monthOf(min)}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={month >= monthOf(max)}
          onPress={() => turn(1)}
        />
      </Row>
      <Row gap={0} padY={1} aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="small" color="muted" align="center" grow>
            {formats.weekdayName(weekdayOf(date), 'narrow')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map(drawDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: space(2),
    paddingTop: space(1),
    paddingBottom: space(2),
  },
  header: { paddingStart: space(2) },
});
