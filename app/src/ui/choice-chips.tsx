import type { ReactNode } from 'react';
import { ChipGroup, type ChipLayoutProps } from './chip-group';
import type { ChoiceValue, OneChoiceProps } from './choice';

export type ChoiceChipsProps<Value extends ChoiceValue> = ChipLayoutProps & OneChoiceProps<Value>;

export function ChoiceChips<Value extends ChoiceValue>({
  value,
  onChange,
  ...rest
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipGroup chipRole="radio" isSelected={(option) => option === value} onPress={onChange} {...rest} />
  );
}
