import { useState, type ReactNode } from 'react';
import { useFormats } from '../text/formats';
import { bindToForm } from '../ui/form-fields';
import { SelectField } from '../ui/select-field';
import { withChosen } from './with-chosen';

const DURATIONS = [15, 30, 45, 60, 90, 120, 150, 180, 210, 240, 300, 360, 420, 480, 540, 600, 720];

interface DurationFieldProps {
  label: string;
  value: number;
  onChange: (minutes: number) => void;
  error?: string;
}

export function DurationField(field: DurationFieldProps): ReactNode {
  const formats = useFormats();
  const [saved] = useState(field.value);
  const options = withChosen(DURATIONS, saved).map((value) => ({ value, label: formats.duration(value) }));
  return <SelectField searchable={false} options={options} {...field} />;
}

export const FormDurationField = bindToForm(DurationField);
