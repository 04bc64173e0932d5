import { workingPeriod } from '@tradesman/contract/api/availability';
import { sayPeriod, type Period, weekOf } from '@tradesman/contract/text/working-week';
import Coffee from 'lucide-react-native/icons/coffee';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormMultiChoiceChips } from '../../ui/form-fields';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { space } from '../../ui/tokens';
import { USUAL_DAY, withBreak } from './periods';
import { FormTimeField } from './time-field';

const dayForm = z.object({ periods: z.array(workingPeriod), weekdays: z.array(z.number()).min(1) });

interface DaySheetProps {
  weekday: number;
  periods: Period[];
  onDone: (weekdays: number[], periods: Period[]) => void;
  onClose: () => void;
}

export function DaySheet({ weekday, periods: saved, onDone, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation('availability');
  const formats = useFormats();
  const { control, formState, handleSubmit } = useSchemaForm(dayForm, {
    periods: saved,
    weekdays: [weekday],
  });
  const { fields, replace, remove } = useFieldArray({ control, name: 'periods' });
  const periods = useWatch({ control, name: 'periods' });
  const split = withBreak(periods);

  return (
    <SaveSheet
      title={formats.weekdayName(weekday, 'long')}
      onClose={onClose}
      formState={formState}
      saveLabel={t('done')}
      onSave={handleSubmit((day) => onDone(day.weekdays, day.periods))}
    >
      <Card divided>
        <SwitchRow
          label={t('works')}
          value={fields.length > 0}
          onChange={(works) => replace(works ? [USUAL_DAY] : [])}
        />
      </Card>
      {fields.map((field, index) => (
        <Row key={field.id} align="start">
          <FormTimeField control={control} name={`periods.${index}.startTime`} edge="from" />
          <FormTimeField control={control} name={`periods.${index}.endTime`} edge="to" />
          {fields.length > 1 && (
            <Stack style={{ paddingTop: space(6.5) }}>
              <IconButton
                icon={X}
                label={t('removePeriod', { period: sayPeriod(periods[index] ?? field, formats) })}
                onPress={() => remove(index)}
              />
            </Stack>
          )}
        </Row>
      ))}
      {split && (
        <Button
          variant="secondary"
          small
          icon={Coffee}
          label={t('addBreak')}
          onPress={() => replace(split)}
        />
      )}
      <FormMultiChoiceChips
        control={control}
        name="weekdays"
        label={t('useFor')}
        layout="grid"
        options={weekOf(formats).map((day) => ({ value: day, label: formats.weekdayName(day, 'short') }))}
      />
    </SaveSheet>
  );
}
