import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells the screens inside that a bar already keeps them clear of this edge of the display. */
export function CoveredEdge({ edge, children }: { edge?: 'top' | 'bottom'; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const left = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [edge, insets]);
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}
