import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, space, useColors, type ColorName } from '../ui/tokens';

interface PinProps {
  /** In steps of 4 points. It grows with what it holds. */
  size: number;
  color?: ColorName;
  children?: ReactNode;
}

/** A disc on the map, in the middle of a target that is large enough for a thumb. */
export function Pin({ size, color = 'primary', children }: PinProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.disc,
          {
            minWidth: space(size),
            minHeight: space(size),
            backgroundColor: colors[color],
            borderColor: colors.card,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space(1),
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
