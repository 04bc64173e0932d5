import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** A control's corners in place of a pill's: for times, and for chips that open a sheet. */
  square?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  role = 'button',
  square,
  ...rest
}: ChipProps): ReactNode {
  const colors = useColors();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        square && styles.square,
        {
          backgroundColor: colors[selected ? 'primary' : 'card'],
          borderColor: colors[selected ? 'primary' : 'outline'],
        },
      ]}
      {...rest}
    >
      {icon && <Icon icon={icon} size={square ? 'small' : 'medium'} color={ink} />}
      <Text variant="smallStrong" color={ink} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="small" color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1.5),
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    flexShrink: 1,
    paddingHorizontal: space(4),
    paddingVertical: space(1),
    borderWidth: 1,
    borderRadius: SIZE.touch / 2,
  },
  square: { borderRadius: RADIUS.control, paddingHorizontal: space(2.5) },
});
