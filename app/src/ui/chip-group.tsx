import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from './chip';
import type { Choice, ChoiceValue } from './choice';
import { Field, type FieldProps } from './field';
import { SideScroll, type SideScroller } from './side-scroll';
import { space } from './tokens';
import { useCramped } from './use-cramped';
import { useWide } from './use-wide';

export interface ChipLayoutProps extends FieldProps {
  /** 'scroll' is one line that runs to the screen's edges. 'grid' is equal columns, as for times. */
  layout?: 'wrap' | 'scroll' | 'grid';
}

interface ChipGroupProps<Value extends ChoiceValue> extends ChipLayoutProps {
  options: readonly Choice<Value>[];
  chipRole: 'radio' | 'checkbox';
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value extends ChoiceValue>(props: ChipGroupProps<Value>): ReactNode {
  const { options, chipRole, isSelected, onPress, layout: wanted = 'wrap', ...field } = props;
  // A wide window has room to show them all.
  const layout = useWide() && wanted === 'scroll' ? 'wrap' : wanted;
  const { fontScale, width } = useWindowDimensions();
  const longest = Math.max(...options.map((option) => option.label.length)) * fontScale;
  const columns = useCramped() || longest > 10 ? 2 : longest > 6 ? 3 : 4;
  const scroller = useRef<SideScroller>(null);
  const places = useRef(new Map<Value, LayoutRectangle>());
  const selected = options.find(({ value }) => isSelected(value))?.value;

  function bringSelectedIntoView(): void {
    const chip = selected === undefined ? undefined : places.current.get(selected);
    if (chip) scroller.current?.reveal(chip);
  }
  const onSelect = useEffectEvent(bringSelectedIntoView);
  useEffect(() => onSelect(), [selected]);

  const chips = (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={field.label}
      style={styles[layout]}
    >
      {options.map(({ value, label, icon }) => (
        <View
          key={String(value)}
          onLayout={({ nativeEvent }) => {
            places.current.set(value, nativeEvent.layout);
            if (value === selected) bringSelectedIntoView();
          }}
          style={[
            layout === 'wrap' && styles.wrapped,
            layout === 'scroll' && { maxWidth: width - space(20) },
            layout === 'grid' && { width: `${100 / columns}%`, padding: space(1) },
          ]}
        >
          <Chip
            role={chipRole}
            label={label}
            icon={icon}
            square={layout === 'grid'}
            selected={isSelected(value)}
            onPress={() => onPress(value)}
          />
        </View>
      ))}
    </View>
  );
  return (
    <Field {...field}>{layout === 'scroll' ? <SideScroll ref={scroller}>{chips}</SideScroll> : chips}</Field>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space(2) },
  wrapped: { maxWidth: '100%' },
  scroll: { flexDirection: 'row', gap: space(2) },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(1) },
});
