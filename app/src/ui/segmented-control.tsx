import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceValue, OneChoiceProps } from './choice';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { Touchable } from './touchable';
import { useCramped } from './use-cramped';

interface SegmentedControlProps<Value extends ChoiceValue> extends OneChoiceProps<Value> {
  /** Only as wide as its labels. It needs this in a row, which Yoga would otherwise have it fill. */
  compact?: boolean;
}

export function SegmentedControl<Value extends ChoiceValue>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange, compact } = props;
  const colors = useColors();
  const wraps = useCramped() && !compact;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, wraps && styles.wrap, { backgroundColor: colors.mutedTint }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !compact && styles.grow]}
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
  wrap: { flexWrap: 'wrap' },
  segment: { flexShrink: 1, minHeight: SIZE.touch, minWidth: SIZE.touch, padding: INSET },
  grow: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space(2.5),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
    borderRadius: RADIUS.control - INSET,
  },
});
