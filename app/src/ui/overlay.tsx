import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsTopmost } from './use-is-topmost';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app for as long as it is mounted, holds the focus, and closes on Escape or Android's back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const isTopmost = useIsTopmost();
  const content = (
    <>
      {Platform.OS !== 'web' && <KeyboardDismissal />}
      <SafeAreaProvider onAccessibilityEscape={onClose}>{children}</SafeAreaProvider>
    </>
  );
  // On iOS, a Modal stays frozen on screen if it closes along with one inside it, and ignores one opened as it leaves.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!isTopmost}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

/** Comes before the content, so that its effect runs before a field in there takes the focus. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
