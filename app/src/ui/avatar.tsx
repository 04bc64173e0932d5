import { initials, toneOf } from '@tradesman/contract/look/avatar';
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, useColors } from './tokens';

const SIZES = {
  small: { side: 40, variant: 'strong' },
  medium: { side: 52, variant: 'heading' },
  large: { side: 72, variant: 'title' },
} as const;

export interface AvatarProps {
  name: string;
  /** The initials show until it has loaded, and stay if it fails. */
  source?: ImageSource | null;
  size: keyof typeof SIZES;
}

/** Hidden from screen readers, as the name always stands beside it. */
export function Avatar({ name, source, size }: AvatarProps): ReactNode {
  const colors = useColors();
  const { side, variant } = SIZES[size];
  const tone = toneOf(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: side, height: side, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant={variant} level="none" color={tone} allowFontScaling={false}>
        {initials(name)}
      </Text>
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.round },
});
