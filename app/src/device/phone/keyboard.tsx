import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard as NativeKeyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../ui/tokens';
import type { FormScrollProps, Keyboard, ShrinkingViewProps } from '../keyboard';

// The rest of the field's box, and a line of hint or error.
const BELOW_CARET = space(10);

export const phoneKeyboard: Keyboard = {
  Provider: KeyboardProvider,
  FormScroll,
  ShrinkingView,
  // The controller's own would also blur a field that takes the focus straight afterwards.
  dismiss: () => NativeKeyboard.dismiss(),
};

function FormScroll({ footer, ref, contentContainerStyle, children, ...scroll }: FormScrollProps): ReactNode {
  const homeBar = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(homeBar);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref as Ref<KeyboardAwareScrollViewRef>}
        // A spacer, unlike an inset, also makes a short sheet grow above the keyboard.
        mode="layout"
        // Android reports the keyboard as hiding whenever a sheet opens or closes, which would scroll the form.
        disableScrollOnKeyboardHide
        bottomOffset={BELOW_CARET + (footer ? footerHeight - homeBar : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
        {...scroll}
      >
        {/* Keeps the content's gap away from the spacer. */}
        <View style={contentContainerStyle}>{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: homeBar }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

function ShrinkingView({ spare, ...view }: ShrinkingViewProps): ReactNode {
  // Not `automaticOffset`, which on iOS can measure a screen before it is in the window, and keeps that result.
  const top = useSafeAreaFrame().y;
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - spare} {...view} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
