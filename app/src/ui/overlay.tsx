import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** iOS ignores a modal presented while another is leaving, which takes a few frames even unanimated. */
const IOS_HANDOVER_MS = 80;

/**
 * Covers the app for as long as it is mounted, holds the focus, and closes on Escape or Android's back.
 * iOS shows one modal per parent, so an overlay that opens over another must be rendered inside it.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const [ready, setReady] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    const timer = setTimeout(() => setReady(true), IOS_HANDOVER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      visible={ready}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider onAccessibilityEscape={onClose}>{children}</SafeAreaProvider>
    </Modal>
  );
}
