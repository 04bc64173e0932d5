import { memo, type ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { ChoiceValue } from './choice';
import { ChoiceChips, type ChoiceChipsProps } from './choice-chips';
import { MultiChoiceChips, type MultiChoiceChipsProps } from './multi-choice-chips';
import { RadioGroup, type RadioGroupProps } from './radio-group';
import { SelectField, type SelectFieldProps } from './select-field';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type BoundField<Props> = <Values extends FieldValues, Output>(
  props: Bound<Props, Values, Output>,
) => ReactNode;

/** Gives a control its `value`, `onChange` and `error` from a react-hook-form field. */
export function bindToForm<Props>(Input: (props: Props) => ReactNode): BoundField<Props> {
  const FormField: BoundField<Props> = ({ control, name, ...rest }) => {
    const { field, fieldState } = useController({ control, name });
    const props: object = {
      ...rest,
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Input {...(props as Props & object)} />;
  };
  // react-hook-form renders a form a second time before it first shows.
  return memo(FormField) as BoundField<Props>;
}

export const FormChoiceChips = bindToForm<ChoiceChipsProps<ChoiceValue>>(ChoiceChips);
export const FormMultiChoiceChips = bindToForm<MultiChoiceChipsProps<ChoiceValue>>(MultiChoiceChips);
export const FormRadioGroup = bindToForm<RadioGroupProps<ChoiceValue>>(RadioGroup);
export const FormSelectField = bindToForm<SelectFieldProps<ChoiceValue>>(SelectField);
export const FormSwitchRow = bindToForm<SwitchRowProps>(SwitchRow);

/** Also hands the form its input, so that a failed submit moves the focus to the first fault. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
