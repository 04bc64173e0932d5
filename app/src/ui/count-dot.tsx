import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { RADIUS, space, useColors } from './tokens';

/** An unread count that `style` places over an icon. The control that holds it says the count in its name. */
export function CountDot({ count, style }: { count: number; style: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: colors.danger }, style]}>
      <Text variant="smallStrong" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    minWidth: space(4.5),
    paddingHorizontal: space(1),
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
