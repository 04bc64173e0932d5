import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { FormScrollProps, Keyboard } from '../keyboard';

/** A browser makes room for the keyboard by itself, and closes it when the focus moves on. */
export const browserKeyboard: Keyboard = {
  Provider: Fragment,
  FormScroll,
  ShrinkingView: ({ enabled, spare, ...view }) => <View {...view} />,
  dismiss: () => {},
};

function FormScroll({ footer, ...scroll }: FormScrollProps): ReactNode {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...scroll} />
      {footer}
    </>
  );
}
