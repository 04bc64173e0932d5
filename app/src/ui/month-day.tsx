import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface MonthDayProps extends Pick<TouchableProps, 'ref' | 'onPress' | 'onKeyDown' | 'aria-label'> {
  date: string;
  selected: boolean;
  marked: boolean;
  disabled: boolean;
}

export function MonthDay({ date, selected, marked, ...control }: MonthDayProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-pressed={selected} accessibilityState={{ selected }} style={styles.cell} {...control}>
      <View style={[styles.disc, selected && { backgroundColor: colors.primary }]}>
        <Text
          variant={control.disabled ? 'body' : 'strong'}
          color={selected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.6}
        >
          {Number(date.slice(8))}
        </Text>
        {marked && (
          <View style={[styles.dot, { backgroundColor: selected ? colors.onPrimary : colors.primary }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disc: {
    width: '100%',
    maxWidth: SIZE.touch,
    // Yoga takes the height from the width before that is limited.
    maxHeight: SIZE.touch,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SIZE.touch / 2,
  },
  dot: { position: 'absolute', bottom: space(1), width: 5, height: 5, borderRadius: RADIUS.round },
});
