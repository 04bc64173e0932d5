import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAYS_A_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import { addDays } from '@tradesman/contract/text/local-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { useFormats } from '../../../text/formats';
import { bindToForm } from '../../../ui/form-fields';
import { MonthGrid } from '../../../ui/month-grid';
import { PickerField } from '../../../ui/picker-field';
import { Sheet } from '../../../ui/sheet';

interface LastDayFieldProps {
  value: string | null;
  onChange: (date: string) => void;
  error?: string;
}

function LastDayField({ value, onChange, error }: LastDayFieldProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formats = useFormats();
  const today = useOwnToday();
  const [picking, setPicking] = useState(false);
  const lastDay = value ?? addDays(today, DAYS_A_QUOTE_STANDS);
  const label = t('form.lastDay');
  return (
    <>
      <PickerField
        label={label}
        error={error}
        text={formats.dateWithYear(lastDay)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title={label} onClose={() => setPicking(false)}>
          <MonthGrid
            min={today}
            max={addDays(today, CHOOSABLE_DAYS_AHEAD)}
            selected={lastDay}
            onSelect={(date) => {
              onChange(date);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export const FormLastDayField = bindToForm(LastDayField);
