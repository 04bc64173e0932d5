import { useState, type ReactNode } from 'react';
import { useFormats } from '../text/formats';
import type { FieldProps } from '../ui/field';
import { bindToForm } from '../ui/form-fields';
import { MonthGrid } from '../ui/month-grid';
import { PickerField } from '../ui/picker-field';
import { Sheet } from '../ui/sheet';

interface DateFieldProps extends FieldProps {
  min: string;
  max: string;
  value: string;
  onChange: (date: string) => void;
}

export function DateField({ min, max, value, onChange, ...field }: DateFieldProps): ReactNode {
  const formats = useFormats();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField {...field} text={formats.dateWithYear(value)} onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title={field.label} onClose={() => setPicking(false)}>
          <MonthGrid
            min={min}
            max={max}
            selected={value}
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

export const FormDateField = bindToForm(DateField);
