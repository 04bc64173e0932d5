import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './tokens';

const SIZES = { small: 14, medium: 18, large: 22, huge: 32 } as const;

export type IconSize = keyof typeof SIZES;

interface IconProps {
  icon: LucideIcon;
  size?: IconSize;
  color?: ColorName;
  fill?: ColorName;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'muted',
  fill,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={SIZES[size]} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
});
