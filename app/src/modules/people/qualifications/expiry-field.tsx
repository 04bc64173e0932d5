import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { bindToForm } from '../../../ui/form-fields';
import { addMonths, lastDayOf, monthOf } from '../../../ui/month-days';
import { MonthGrid } from '../../../ui/month-grid';
import { PickerField } from '../../../ui/picker-field';
import { SelectField } from '../../../ui/select-field';
import { Sheet } from '../../../ui/sheet';
import { usePlannableDates } from '../pro-setup/use-plannable-dates';

const YEARS_AHEAD = 20;

interface ExpiryFieldProps {
  /** Null if it never expires, and empty until that has been said. */
  value: string | null;
  onChange: (date: string | null) => void;
  error?: string;
}

/** An expiry can be years away, so its month is picked from a list before its day. */
function ExpiryField({ value, onChange, error }: ExpiryFieldProps): ReactNode {
  const { t } = useTranslation(['qualifications', 'ui']);
  const formats = useFormats();
  const today = usePlannableDates().min;
  const [picking, setPicking] = useState(false);
  const [month, setMonth] = useState(monthOf(value && value > today ? value : today));
  const months = Array.from({ length: picking ? YEARS_AHEAD * 12 : 0 }, (_, ahead) =>
    addMonths(monthOf(today), ahead),
  );

  function pick(date: string | null): void {
    onChange(date);
    setPicking(false);
  }

  return (
    <>
      <PickerField
        label={t('expiry')}
        icon={Calendar}
        placeholder={t('ui:choose')}
        error={error}
        text={value === null ? t('neverExpires') : value && formats.dateWithYear(value)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet
          title={t('expiry')}
          onClose={() => setPicking(false)}
          footer={<Button variant="secondary" label={t('neverExpires')} onPress={() => pick(null)} />}
        >
          <SelectField
            label={t('expiryMonth')}
            value={month}
            onChange={setMonth}
            options={months.map((option) => ({ value: option, label: formats.monthTitle(`${option}-01`) }))}
          />
          <MonthGrid
            key={month}
            min={`${month}-01`}
            max={lastDayOf(month)}
            selected={value ? [value] : []}
            isDisabled={(date) => date < today}
            onSelect={pick}
          />
        </Sheet>
      )}
    </>
  );
}

export const FormExpiryField = bindToForm(ExpiryField);
