import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { MonthGrid } from '../../ui/month-grid';
import { Row } from '../../ui/row';
import { SelectField } from '../../ui/select-field';

const countTo = (length: number): string[] => Array.from({ length }, (_, n) => String(n).padStart(2, '0'));
const HOURS = countTo(24);
const MINUTES = countTo(60).map((minute) => ({ value: minute, label: minute }));

/** As the clock at the door shows it. */
export interface DateAndTime {
  date: string;
  startTime: string;
}

export function dateAndTimeOf(localTime: string): DateAndTime {
  return { date: dateOf(localTime), startTime: localTime.slice(11, 16) };
}

interface AnyTimePickerProps {
  today: string;
  value: DateAndTime;
  onChange: (value: DateAndTime) => void;
}

/** Any minute of the next year, whatever the tradesperson's hours. */
export function AnyTimePicker({ today, value, onChange }: AnyTimePickerProps): ReactNode {
  const { t } = useTranslation('proposals', { keyPrefix: 'anyTime' });
  const formats = useFormats();
  const [hour, minute] = value.startTime.split(':');
  const setTime = (startTime: string): void => onChange({ ...value, startTime });
  return (
    <>
      <MonthGrid
        min={today}
        max={addDays(today, CHOOSABLE_DAYS_AHEAD)}
        selected={value.date}
        onSelect={(date) => onChange({ ...value, date })}
      />
      <Row align="start">
        <SelectField
          grow
          searchable={false}
          label={t('hour')}
          options={HOURS.map((each) => ({
            value: each,
            label: formats.time(`${each}:00`).replace(':00', ''),
          }))}
          value={hour}
          onChange={(chosen) => setTime(`${chosen}:${minute}`)}
        />
        <SelectField
          grow
          searchable={false}
          label={t('minute')}
          options={MINUTES}
          value={minute}
          onChange={(chosen) => setTime(`${hour}:${chosen}`)}
        />
      </Row>
    </>
  );
}
