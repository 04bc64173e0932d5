import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import type { ChoiceValue, OneChoiceProps } from './choice';
import { Field, type FieldProps } from './field';
import { RadioRow } from './radio-row';

export type RadioGroupProps<Value extends ChoiceValue> = FieldProps & OneChoiceProps<Value>;

export function RadioGroup<Value extends ChoiceValue>(props: RadioGroupProps<Value>): ReactNode {
  const { options, value, onChange, ...field } = props;
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <Card divided>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              option={option}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Card>
      </View>
    </Field>
  );
}
