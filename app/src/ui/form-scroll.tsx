import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import { space } from './tokens';

/** Scrolls content that may hold fields, and keeps the one being typed in above the keyboard. */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroller = useRef<ScrollView>(null as never);
  const content = useRef<View>(null as never);
  const scrolled = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space(4) - layout.height);
      if (y > scrolled.current) scroller.current.scrollTo({ y });
    });
  }

  // When the keyboard takes its room, Android and browsers do this themselves, and iOS only for a field of one line.
  const onIos: ScrollViewProps = {
    innerViewRef: content,
    onLayout: showFocusedField,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && onIos)}
      {...props}
    />
  );
}
