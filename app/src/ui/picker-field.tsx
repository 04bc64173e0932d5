import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';
import { useCramped } from './use-cramped';
import { useFieldBox } from './use-field-box';

interface PickerFieldProps extends FieldProps {
  /** What was picked, in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** A word such as "Change", in place of the chevron. */
  actionLabel?: string;
  onPress: () => unknown;
}

/** Looks like a field, and opens whatever picks its value. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { text, placeholder, icon, actionLabel, onPress, ...field } = props;
  const box = useFieldBox({ faulty: !!field.error });
  const isCramped = useCramped();
  const shown = text || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={[field.label, shown, actionLabel].filter(Boolean).join(', ')}

        onPress={onPress}
        style={[box, { paddingEnd: space(3), paddingVertical: space(2) }]}
      >
        {icon && <Icon icon={icon} color="primary" />}
        <Text grow color={text ? 'text' : 'muted'}>
          {shown}
        </Text>
        {actionLabel && !isCramped ? (
          <Text variant="smallStrong" color="primary">
            {actionLabel}
          </Text>
        ) : (
          <Icon icon={ChevronDown} />
        )}
      </Touchable>
    </Field>
  );
}
