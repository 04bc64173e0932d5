import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceValue, OneChoiceProps } from './choice';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';
import { SelectSheet } from './select-sheet';

export interface SelectFieldProps<Value extends ChoiceValue> extends FieldProps, OneChoiceProps<Value> {
  icon?: LucideIcon;
  searchable?: boolean;
}

export function SelectField<Value extends ChoiceValue>(props: SelectFieldProps<Value>): ReactNode {
  const { options, value, onChange, searchable, ...field } = props;
  const { t } = useTranslation('ui');
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder={t('choose')}
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SelectSheet
          onClose={() => setOpen(false)}
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          searchable={searchable}
        />
      )}
    </>
  );
}
