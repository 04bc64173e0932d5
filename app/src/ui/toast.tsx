import { useSegments } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { useAnnouncement } from './use-announcement';

const KINDS = {
  success: { icon: CircleCheck, color: 'good', shownMs: 3000 },
  error: { icon: CircleAlert, color: 'danger', shownMs: 6000 },
  info: { icon: Info, color: 'primary', shownMs: 5000 },
} as const;

type ToastKind = keyof typeof KINDS;

interface ToastExtras {
  detail?: string;
  onPress?: () => void;
}

let current: { toast: ToastShowParams; until: number } | undefined;

export function showToast(kind: ToastKind, message: string, extras: ToastExtras = {}): void {
  const toast: ToastShowParams = {
    type: kind,
    text1: message,
    props: extras,
    onHide: () => (current = undefined),
  };
  current = { toast, until: Date.now() + KINDS[kind].shownMs };
  showCurrent();
}

function showCurrent(): void {
  const visibilityTime = (current?.until ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...current?.toast, visibilityTime });
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const draw = (toast: ToastConfigParams<ToastExtras>): ReactNode =>
  toast.isVisible && <ToastCard {...toast} />;
const config: ToastConfig = { success: draw, error: draw, info: draw };

/**
 * There is one at a time: in the topmost overlay, or else over the screens. It takes over a toast that is still due,
 * as when a sheet closes after saying "Saved".
 */
export function ToastPlace(): ReactNode {
  useEffect(showCurrent, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space(1)} />;
}

function ToastCard({
  type,
  text1,
  props: { detail, onPress },
  hide,
}: ToastConfigParams<ToastExtras>): ReactNode {
  const colors = useColors();
  const { icon, color } = KINDS[type as ToastKind];
  useAnnouncement([text1, detail].filter(Boolean).join('. '));
  const isOnTab = (useSegments() as string[]).includes('(tabs)');
  return (
    <View role="alert" style={[styles.overTitle, isOnTab && styles.noWayBack]}>
      <Pressable
        role={onPress && 'button'}
        tabIndex={onPress ? 0 : -1}
        onPress={() => {
          hide();
          onPress?.();
        }}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.outline }]}
      >
        <Icon icon={icon} color={color} />
        <Stack gap={0} grow>
          <Text variant="smallStrong">{text1}</Text>
          {!!detail && (
            <Text variant="small" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          )}
        </Stack>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // It lies on the screen's title, clear of the buttons on either side and of the content below.
  overTitle: {
    width: '100%',
    maxWidth: SIZE.column,
    paddingStart: space(12),
    paddingEnd: space(13),
    pointerEvents: 'box-none',
  },
  noWayBack: { paddingStart: space(3) },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: space(13),
    paddingHorizontal: space(3),
    paddingVertical: space(1),
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)',
  },
});
