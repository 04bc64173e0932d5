import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { type ColorName, RADIUS, SIZE, space, useColors } from './tokens';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger';

const VARIANTS: Record<Variant, { ink: ColorName; ground?: ColorName; edge?: ColorName }> = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  secondary: { ink: 'primary', ground: 'card', edge: 'outline' },
  quiet: { ink: 'primary' },
  danger: { ink: 'onPrimary', ground: 'danger' },
  quietDanger: { ink: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. It starts with the label. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, busy, disabled, small, grow, spokenLabel } = props;
  const colors = useColors();
  const { ink, ground, edge } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        ground ? { backgroundColor: colors[ground] } : styles.bare,
        edge && { borderWidth: 1, borderColor: colors[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant={small ? 'smallStrong' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    minHeight: SIZE.control,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: RADIUS.control,
  },
  small: { minHeight: SIZE.touch, paddingHorizontal: space(3) },
  bare: { paddingHorizontal: space(2) },
  grow: { flex: 1 },
});
