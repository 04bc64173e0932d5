import type { LucideIcon } from 'lucide-react-native';

export type ChoiceValue = string | number | null;

export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  hint?: string;
  icon?: LucideIcon;
}

export interface OneChoiceProps<Value extends ChoiceValue> {
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
