import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { type ColorName, RADIUS, SIZE, useColors } from './tokens';
import { Touchable } from './touchable';

type Variant = 'plain' | 'tinted' | 'primary' | 'danger' | 'onPhoto';

const VARIANTS: Record<Variant, { ink: ColorName; ground?: ColorName }> = {
  plain: { ink: 'text' },
  tinted: { ink: 'primary', ground: 'primaryTint' },
  primary: { ink: 'onPrimary', ground: 'primary' },
  danger: { ink: 'danger' },
  onPhoto: { ink: 'onPhoto', ground: 'scrim' },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  disabled?: boolean;
}

export function IconButton({ icon, label, variant = 'plain', ...rest }: IconButtonProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, ground && { backgroundColor: colors[ground] }]}
      {...rest}
    >
      <Icon icon={icon} size="large" color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
