import { onlineManager } from '@tanstack/react-query';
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
  // Offline, a fetch waits for the connection, and so would the spinner.
  const [refreshing, onRefresh] = useBusy(() => onlineManager.isOnline() && refresh?.());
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
