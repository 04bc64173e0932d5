import type { DiaryItem } from '@tradesman/contract/api/diary';
import { addDays } from '@tradesman/contract/text/local-time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnToday, useWeek } from '../../../data/diary';
import { useNow } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Loaded } from '../../../ui/loaded';
import { startOfWeek, weekdayOf } from '../../../ui/month-days';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADIUS, space, useColors } from '../../../ui/tokens';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh';
import { useWide } from '../../../ui/use-wide';
import { agendaOf } from './agenda';
import { BusyItemSheet, type BusyItem } from './busy-item-sheet';
import { DayAgenda, type DayAgendaProps } from './day-agenda';
import { GapSheet, type Gap } from './gap-sheet';
import { WeekHeading } from './week-heading';
import { WeekStrip } from './week-strip';

/** A tradesperson's whole diary: a day under a strip of the week on a phone, and seven columns in a wide window. */
export function Week(): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const today = useOwnToday();
  const isWide = useWide();
  const [chosenDate, choose] = useState<string>();
  const [gap, setGap] = useState<Gap>();
  const [busyItem, setBusyItem] = useState<BusyItem>();
  const date = chosenDate ?? today;
  const week = useWeek(date);
  const travelKmh = useOwnAvailability().data?.travelKmh ?? null;
  const refreshControl = usePullToRefresh(week.refetch);

  const { days = [], items = [] } = week.data ?? {};
  const agendas = days.map((day) => agendaOf(day, items, travelKmh, now));
  const chosenDay = agendas.find((agenda) => agenda.date === date);
  const first = startOfWeek(date, formats.firstWeekday);
  const strip = Array.from(
    { length: 7 },
    (_, nth) => agendas[nth] ?? { date: addDays(first, nth), hours: [], bookings: [], load: 0 },
  );
  // Today stays today when the app is left open overnight.
  const goTo = (other: string): void => choose(other === today ? undefined : other);

  function open(item: DiaryItem): void {
    if (item.kind === 'booking') router.push(`/booking/${item.id}`);
    else setBusyItem(item);
  }

  const shared = { today, travelKmh, onOpen: open, onFill: setGap };
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <WeekHeading date={date} today={today} onChange={goTo} />
      {!isWide && <WeekStrip days={strip} today={today} selected={date} onSelect={goTo} />}
      <Loaded query={week}>
        {() =>
          isWide ? (
            <Row align="start">
              {agendas.map((agenda) => (
                <DayColumn key={weekdayOf(agenda.date)} agenda={agenda} {...shared} />
              ))}
            </Row>
          ) : (
            chosenDay && <DayAgenda agenda={chosenDay} {...shared} />
          )
        }
      </Loaded>
      {gap && <GapSheet {...gap} onClose={() => setGap(undefined)} />}
      {busyItem && <BusyItemSheet item={busyItem} onClose={() => setBusyItem(undefined)} />}
    </ScrollView>
  );
}

function DayColumn(props: DayAgendaProps): ReactNode {
  const formats = useFormats();
  const colors = useColors();
  const { date } = props.agenda;
  const isToday = date === props.today;
  return (
    <Stack grow gap={2} role="group" aria-label={formats.longDate(date)}>
      <Stack
        padY={2}
        style={[styles.dayName, { backgroundColor: colors[isToday ? 'primary' : 'mutedTint'] }]}
      >
        <Text variant="smallStrong" level={2} align="center" color={isToday ? 'onPrimary' : 'text'}>
          {formats.shortDate(date)}
        </Text>
      </Stack>
      <DayAgenda inColumn {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { gap: space(2), paddingHorizontal: space(4), paddingTop: space(1), paddingBottom: space(6) },
  dayName: { borderRadius: RADIUS.control },
});
