import type { ReactNode } from 'react';
import { ChipGroup, type ChipLayoutProps } from './chip-group';
import type { Choice, ChoiceValue } from './choice';

export interface MultiChoiceChipsProps<Value extends ChoiceValue> extends ChipLayoutProps {
  options: readonly Choice<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends ChoiceValue>(props: MultiChoiceChipsProps<Value>): ReactNode {
  const { value, onChange, ...rest } = props;
  function toggle(option: Value): void {
    onChange(value.includes(option) ? value.filter((kept) => kept !== option) : [...value, option]);
  }
  return (
    <ChipGroup
      chipRole="checkbox"
      isSelected={(option) => value.includes(option)}
      onPress={toggle}
      {...rest}
    />
  );
}
