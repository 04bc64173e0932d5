import { extraHours } from '@tradesman/contract/api/availability';
import type { ExtraHours } from '@tradesman/contract/rules/working-hours';
import { addDays } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { Field } from '../../ui/field';
import { weekdayOf } from '../../ui/month-days';
import { MonthGrid } from '../../ui/month-grid';
import { Row } from '../../ui/row';
import { usePlannableDates } from '../people/pro-setup/use-plannable-dates';
import { endAfter } from './periods';
import { FormTimeField, TimeField } from './time-field';

const SATURDAY = 6;
const MORNING = { startTime: '09:00', endTime: '13:00' };

interface ExtraHoursSheetProps {
  blockedDates: string[];
  onDone: (extra: ExtraHours) => void;
  onClose: () => void;
}

export function ExtraHoursSheet({ blockedDates, onDone, onClose }: ExtraHoursSheetProps): ReactNode {
  const { t } = useTranslation('availability');
  const plannable = usePlannableDates();
  const { control, formState, handleSubmit, getValues, setValue } = useSchemaForm(extraHours, {
    date: addDays(plannable.min, SATURDAY - weekdayOf(plannable.min)),
    ...MORNING,
  });
  const { field: date } = useController({ control, name: 'date' });
  const { field: start } = useController({ control, name: 'startTime', rules: { deps: 'endTime' } });

  return (
    <SaveSheet
      title={t('extra.title')}
      saveLabel={t('done')}
      formState={formState}
      onSave={handleSubmit((extra) => onDone(extra))}
      onClose={onClose}
    >
      <Field label={t('extra.title')} hideLabel hint={t('extra.hint')}>
        <MonthGrid
          {...plannable}
          selected={date.value}
          onSelect={date.onChange}
          isDisabled={(day) => blockedDates.includes(day)}
        />
      </Field>
      <Row align="start">
        <TimeField
          edge="from"
          value={start.value}
          onChange={(time) => {
            setValue('endTime', endAfter(time, getValues('endTime')));
            start.onChange(time);
          }}
        />
        <FormTimeField control={control} name="endTime" edge="to" />
      </Row>
    </SaveSheet>
  );
}
