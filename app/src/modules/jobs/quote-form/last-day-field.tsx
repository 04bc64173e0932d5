import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAYS_A_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import { addDays } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { DateField } from '../../../editing/date-field';
import { bindToForm } from '../../../ui/form-fields';

interface LastDayFieldProps {
  value: string | null;
  onChange: (date: string) => void;
  error?: string;
}

function LastDayField({ value, ...field }: LastDayFieldProps): ReactNode {
  const { t } = useTranslation('quotes');
  const today = useOwnToday();
  return (
    <DateField
      {...field}
      label={t('form.lastDay')}
      min={today}
      max={addDays(today, CHOOSABLE_DAYS_AHEAD)}
      value={value ?? addDays(today, DAYS_A_QUOTE_STANDS)}
    />
  );
}

export const FormLastDayField = bindToForm(LastDayField);
