import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip } from './chip';
import type { Choice } from './choice';
import { SelectSheet } from './select-sheet';

interface FilterChipProps<Value extends string> {
  icon?: LucideIcon;
  label: string;
  /** Names the choice of no filter. */
  all: string;
  /** In its place on the chip, so that three chips fit a row. */
  shortAll?: string;
  options: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One chip that opens the choices of a list's filter. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactNode {
  const { icon, label, all, shortAll, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? all;
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon={ChevronDown}
        label={value ? shown : (shortAll ?? all)}
        aria-label={`${label}, ${shown}`}
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SelectSheet<Value | null>
          label={label}
          options={[{ value: null, label: all }, ...options]}
          value={value ?? null}
          onChange={(picked) => onChange(picked ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
