import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';
import { SIZE } from './tokens';

const FULL_PULL = 2 * SIZE.touch;

/** react-native-web's own RefreshControl does nothing. Like it, this one is handed the scroller as its child. */
export function BrowserRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const { t } = useTranslation('ui');
  const start = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin(event: GestureResponderEvent): void {
    const scroller = (event.currentTarget as unknown as Element).lastElementChild;
    // React also passes up the touches of any sheet that is rendered inside the list.
    const atTop = scroller?.scrollTop === 0 && scroller.contains(event.target as unknown as Node);
    start.current = atTop ? heightOf(event) : undefined;
  }
  function follow(event: GestureResponderEvent): void {
    if (start.current !== undefined)
      setPulled(Math.max(0, Math.min(1, (heightOf(event) - start.current) / FULL_PULL)));
  }
  function release(): void {
    if (pulled === 1) onRefresh?.();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <View
      style={styles.fill}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {shown > 0 && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={tintColor}
          style={{ height: shown * SIZE.touch, opacity: shown }}
        />
      )}
      {children}
    </View>
  );
}

function heightOf({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.touches[0]?.pageY ?? 0;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
