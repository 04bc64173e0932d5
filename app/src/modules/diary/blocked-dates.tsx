import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { bindToForm } from '../../ui/form-fields';
import { MonthGrid } from '../../ui/month-grid';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { usePlannableDates } from '../people/pro-setup/use-plannable-dates';

interface BlockedDatesProps {
  value: string[];
  onChange: (dates: string[]) => void;
  error?: string;
}

function BlockedDates({ value: dates, onChange, error }: BlockedDatesProps): ReactNode {
  const { t } = useTranslation('availability');
  const formats = useFormats();
  const plannable = usePlannableDates();
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);

  function toggle(date: string): void {
    onChange(dates.includes(date) ? dates.filter((kept) => kept !== date) : [...dates, date].sort());
  }

  return (
    <Field label={t('blocked.title')} hideLabel error={error}>
      <Row wrap>
        {dates.map((date) => (
          <Chip
            key={date}
            selected
            icon={X}
            label={formats.shortDate(date)}
            aria-label={t('blocked.remove', { date: formats.shortDate(date) })}
            onPress={() => toggle(date)}
          />
        ))}
        <Chip icon={CalendarOff} label={t('blocked.add')} onPress={() => setPicking(true)} />
      </Row>
      {picking && (
        <Sheet
          title={t('blocked.title')}
          onClose={close}
          footer={<Button label={t('done')} onPress={close} />}
        >
          <MonthGrid {...plannable} selected={dates} onSelect={toggle} />
        </Sheet>
      )}
    </Field>
  );
}

export const FormBlockedDates = bindToForm(BlockedDates);
