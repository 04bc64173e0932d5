import type { AvailabilityRule } from '@tradesman/contract/rules/working-hours';
import { periodsOn, sayPeriod, weekOf } from '@tradesman/contract/text/working-week';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { bindToForm } from '../../ui/form-fields';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { DaySheet } from './day-sheet';
import { withPeriodsOn } from './periods';

interface WeeklyHoursProps {
  value: AvailabilityRule[];
  onChange: (rules: AvailabilityRule[]) => void;
  error?: string;
}

function WeeklyHours({ value: rules, onChange, error }: WeeklyHoursProps): ReactNode {
  const { t } = useTranslation('availability');
  const formats = useFormats();
  const [opened, setOpened] = useState<number>();

  return (
    <Field label={t('weeklyHours')} hideLabel error={error}>
      <Card divided>
        {weekOf(formats).map((weekday) => {
          const hours = periodsOn(weekday, rules)
            .map((period) => sayPeriod(period, formats))
            .join('\n');
          return (
            <ListRow
              key={weekday}
              strong
              title={formats.weekdayName(weekday, 'long')}
              onPress={() => setOpened(weekday)}
              aside={
                <Text align="right" color={hours ? 'text' : 'muted'}>
                  {hours || t('dayOff')}
                </Text>
              }
              trailing={<Icon icon={ChevronRight} />}
            />
          );
        })}
      </Card>
      {opened !== undefined && (
        <DaySheet
          weekday={opened}
          periods={periodsOn(opened, rules)}
          onClose={() => setOpened(undefined)}
          onDone={(weekdays, periods) => {
            onChange(withPeriodsOn(weekdays, periods, rules));
            setOpened(undefined);
          }}
        />
      )}
    </Field>
  );
}

export const FormWeeklyHours = bindToForm(WeeklyHours);
