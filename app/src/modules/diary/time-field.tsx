import { MINUTES_IN_A_DAY, timeOfDay } from '@tradesman/contract/rules/working-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { bindToForm } from '../../ui/form-fields';
import { SelectField } from '../../ui/select-field';

const STEP_MINUTES = 15;
const TIMES = Array.from({ length: MINUTES_IN_A_DAY / STEP_MINUTES + 1 }, (_, step) =>
  timeOfDay(step * STEP_MINUTES),
);

interface TimeFieldProps {
  edge: 'from' | 'to';
  value: string;
  onChange: (time: string) => void;
  error?: string;
}

export function TimeField({ edge, ...field }: TimeFieldProps): ReactNode {
  const { t } = useTranslation('availability');
  const formats = useFormats();
  const times = new Set([...(edge === 'from' ? TIMES.slice(0, -1) : TIMES.slice(1)), field.value]);
  const options = [...times].sort().map((time) => ({ value: time, label: formats.time(time) }));
  return <SelectField grow searchable={false} label={t(edge)} options={options} {...field} />;
}

export const FormTimeField = bindToForm(TimeField);
