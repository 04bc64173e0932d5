import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { BrowserRefreshControl } from './browser-refresh-control';
import { useColors } from './tokens';
import { useBusy } from './use-busy';

const Control = Platform.OS === 'web' ? BrowserRefreshControl : RefreshControl;

/** The spinner follows the pull alone: one that followed every background fetch would jolt the list. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [refreshing, onRefresh] = useBusy(refresh);
  if (!refresh) return undefined;
  return (
    <Control
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
