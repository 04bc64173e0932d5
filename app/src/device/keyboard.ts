import type { ComponentType, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export interface FormScrollProps extends ScrollViewProps {
  /** Stands below the content, at the window's foot, and includes the room for the home bar. */
  footer: ReactNode;
  ref?: Ref<ScrollView>;
}

export interface ShrinkingViewProps extends ViewProps {
  enabled: boolean;
  /** The empty room at its foot, which may go under the keyboard. */
  spare: number;
}

/** Keeps fields and the main action clear of the on-screen keyboard. */
export interface Keyboard {
  /** Wraps the whole app. */
  Provider: ComponentType<{ children: ReactNode }>;
  /** Lifts its footer with the keyboard, and scrolls the field being typed in above both. */
  FormScroll: ComponentType<FormScrollProps>;
  /** Gives up the height that the keyboard covers. It is for content that scrolls by itself. */
  ShrinkingView: ComponentType<ShrinkingViewProps>;
  dismiss: () => void;
}
