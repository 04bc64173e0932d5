import type { Slot } from '@tradesman/contract/api/availability';
import { dateOf, todayAt } from '@tradesman/contract/text/local-time';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { ChoiceChips } from '../../ui/choice-chips';
import { EmptyState } from '../../ui/empty-state';
import { MonthGrid } from '../../ui/month-grid';
import { Section } from '../../ui/section';

interface SlotPickerProps {
  slots: Slot[];
  timezone: string;
  /** The start of the chosen slot. */
  value: string | null | undefined;
  /** A start whose day shows first. By default, the chosen one. */
  opensAt?: string | null;
  onChange: (start: string) => void;
  error?: string;
}

/** A month with its free days marked, above the times of one day. It opens on the chosen or first free day. */
export const SlotPicker = memo(function SlotPicker({
  slots,
  timezone,
  value,
  opensAt = value,
  onChange,
  error,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const days = useMemo(() => [...new Set(slots.map((slot) => dateOf(slot.localStart)))], [slots]);
  const [wantedDay, setWantedDay] = useState(() => dayOf(opensAt, slots));

  const day = days.includes(wantedDay) ? wantedDay : days[0];
  const times = slots.filter((slot) => dateOf(slot.localStart) === day);
  if (!day || !times[0]) return <EmptyState icon={CalendarX} title={t('noSlots.title')} />;
  return (
    <>
      <MonthGrid
        min={days[0] ?? day}
        max={days.at(-1) ?? day}
        selected={day}
        onSelect={(date) => {
          setWantedDay(date);
          // A time left chosen on a day that is out of sight would be booked by mistake.
          if (value && date !== day) onChange('');
        }}
        isMarked={(date) => days.includes(date)}
        isDisabled={(date) => !days.includes(date)}
        markLabel={t('calendar.freeSlots')}
      />
      <Section title={formats.longDate(day)} hint={formats.zoneNote(times[0].localStart, timezone)}>
        <ChoiceChips
          label={t('calendar.time')}
          hideLabel
          layout="grid"
          options={times.map((slot) => ({ value: slot.start, label: formats.time(slot.localStart) }))}
          value={value}
          onChange={onChange}
          error={error}
        />
      </Section>
    </>
  );
});

/** The date at the door of a start, which may no longer be among the slots. */
function dayOf(start: string | null | undefined, slots: Slot[]): string {
  const neighbour = start && (slots.find((slot) => slot.start >= start) ?? slots.at(-1));
  return neighbour ? todayAt(neighbour.localStart, new Date(start)) : '';
}
