import type { DiaryPages } from '@tradesman/contract/api/diary';
import { MAX_VISITS_AT_ONCE } from '@tradesman/contract/api/own-jobs';
import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import type { Position } from '@tradesman/contract/rules/distance';
import {
  minuteOfDay,
  MINUTES_IN_A_DAY,
  timeOfDay,
  weeklyWindows,
  type AvailabilityRule,
} from '@tradesman/contract/rules/working-hours';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import type { Period } from '@tradesman/contract/text/working-week';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useMonth, useOwnToday } from '../../../data/diary';
import { Button } from '../../../ui/button';
import { Loaded } from '../../../ui/loaded';
import { monthOf } from '../../../ui/month-days';
import { MonthGrid } from '../../../ui/month-grid';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { USUAL_DAY } from '../../diary/periods';
import { TimeField } from '../../diary/time-field';
import { byStart, useCheckedVisits } from '../../diary/use-checked-visits';
import type { VisitTime } from '../../diary/visit-sheet';
import { PickedVisits } from './picked-visits';

interface DaysSheetProps {
  startsWith: VisitTime[];
  position: Position | undefined;
  onChoose: (visits: VisitTime[]) => void;
  onClose: () => void;
}

/** Picks several days at the same hours, on a calendar that marks those with something in the diary. */
export function DaysSheet({ startsWith, position, onChoose, onClose }: DaysSheetProps): ReactNode {
  const { t } = useTranslation('quotes', { keyPrefix: 'form.days' });
  const today = useOwnToday();
  const [visits, setVisits] = useState(startsWith);
  const [first] = startsWith.filter(({ date }) => date >= today);
  const [month, setMonth] = useState(monthOf(first?.date ?? today));
  const diary = useMonth(month);
  const checked = useCheckedVisits(visits, position);
  const rules = useOwnAvailability().data?.rules ?? [];
  const [hours = first ? hoursOf(first) : workingDay(rules), setHours] = useState<Period>();
  const dates = visits.map(({ date }) => date);
  const isFull = visits.length >= MAX_VISITS_AT_ONCE;

  function toggle(date: string): void {
    const others = visits.filter((visit) => visit.date !== date);
    setVisits(dates.includes(date) ? others : [...others, visitOn(date, hours)].sort(byStart));
  }

  function changeHours(changed: Period): void {
    setHours(changed);
    setVisits([...new Set(dates)].map((date) => visitOn(date, changed)));
  }

  const label = visits.length > 0 ? t('use', { count: new Set(dates).size }) : t('useNone');
  return (
    <Sheet
      tall
      title={t('pick')}
      onClose={onClose}
      footer={<Button label={label} onPress={() => onChoose(visits)} />}
    >
      <Row align="start">
        <TimeField
          edge="from"
          value={hours.startTime}
          onChange={(startTime) => changeHours({ ...hours, startTime })}
        />
        <TimeField
          edge="to"
          value={hours.endTime}
          onChange={(endTime) => changeHours({ ...hours, endTime })}
        />
      </Row>
      <MonthGrid
        min={today}
        max={addDays(today, CHOOSABLE_DAYS_AHEAD)}
        opensAt={first?.date}
        selected={dates}
        onSelect={toggle}
        onShow={setMonth}
        isMarked={(date) => !!diary.data && isTaken(date, diary.data)}
        markLabel={t('marked')}
        isDisabled={(date) => isFull && !dates.includes(date)}
      />
      <Text variant="small" color="muted">
        {isFull ? t('most', { most: MAX_VISITS_AT_ONCE }) : t('legend')}
      </Text>
      <Loaded query={diary} skeleton={null} />
      <PickedVisits value={visits} checked={checked} onChange={setVisits} />
    </Sheet>
  );
}

function isTaken(date: string, { items, days }: DiaryPages): boolean {
  return (
    days.some((day) => day.date === date && day.blocked) ||
    items.some(
      ({ localStart, localEnd }) => dateOf(localStart) <= date && `${date}T00:00` < localEnd.slice(0, 16),
    )
  );
}

/** From the start to the end of the week's longest working day, breaks and all. */
function workingDay(rules: AvailabilityRule[]): Period {
  const [longest] = weeklyWindows(rules)
    .map((windows) => ({ start: windows[0]?.start ?? 0, end: windows.at(-1)?.end ?? 0 }))
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  return longest?.end ? { startTime: timeOfDay(longest.start), endTime: timeOfDay(longest.end) } : USUAL_DAY;
}

function hoursOf({ startTime, durationMinutes }: VisitTime): Period {
  const end = (minuteOfDay(startTime) + durationMinutes) % MINUTES_IN_A_DAY;
  return { startTime, endTime: timeOfDay(end || MINUTES_IN_A_DAY) };
}

/** An end that is not after the start is on the next day. */
function visitOn(date: string, { startTime, endTime }: Period): VisitTime {
  const minutes = minuteOfDay(endTime) - minuteOfDay(startTime);
  return { date, startTime, durationMinutes: minutes > 0 ? minutes : minutes + MINUTES_IN_A_DAY };
}
