import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceValue, OneChoiceProps } from './choice';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value extends ChoiceValue>(props: OneChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: colors.mutedTint }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}

            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[styles.face, selected && { backgroundColor: colors.card, borderColor: colors.outline }]}
            >
              <Text variant="smallStrong" color={selected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touch, minWidth: SIZE.touch, padding: INSET },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space(2.5),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
    borderRadius: RADIUS.control - INSET,
  },
});
