import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useLayoutEffect } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useDevice } from '../device/device';
import { useHasLayers, useLayer } from './layers';
import { noteTap, shieldLastTap, TapShield } from './tap-shield';
import { ToastPlace } from './toast';

/** True around an overlay that must show even while its screen is behind another. */
export const OverAnyScreen = createContext(false);

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app while its screen is in front, holds the focus, and closes on Escape or Android's back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const inFront = useIsFocused() || use(OverAnyScreen);
  const { isTopmost, isAside } = useLayer(inFront);
  useLayoutEffect(() => shieldLastTap, []);
  const content = (
    <SafeAreaProvider onAccessibilityEscape={onClose}>
      <View style={styles.fill} onStartShouldSetResponderCapture={noteTap}>
        {children}
      </View>
      {isTopmost && <OnTop />}
    </SafeAreaProvider>
  );

  // On iOS, a Modal stays frozen on screen if it closes along with one inside it, and ignores one opened as it leaves.
  if (Platform.OS === 'ios') {
    const hidden = !inFront || isAside;
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!hidden}>
        <KeyboardDismissal key={String(hidden)} />
        <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
          {content}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      visible={inFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!isTopmost}
      onRequestClose={onClose}
    >
      <KeyboardDismissal />
      {content}
    </Modal>
  );
}

/** Mounted once, after every screen. */
export function OverScreens(): ReactNode {
  return !useHasLayers() && <OnTop />;
}

function OnTop(): ReactNode {
  return (
    <>
      <TapShield />
      <ToastPlace />
    </>
  );
}

/** Comes before the content, so that its effect runs before a field in there takes the focus. */
function KeyboardDismissal(): null {
  const { keyboard } = useDevice();
  useLayoutEffect(() => keyboard.dismiss(), [keyboard]);
  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
