import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, space, useColors } from './tokens';

/** Draws a share from 0 to 1. Whatever holds it says the figure to screen readers. */
export function ShareBar({ share, color = 'primary' }: { share: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.mutedTint }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space(1.5), overflow: 'hidden', borderRadius: RADIUS.round },
});
