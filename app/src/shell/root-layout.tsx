import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Slot, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createQueryClient } from '../data/query-client';
import { useSession } from '../data/session';
import { Toasts } from '../ui/toast';
import { useColors } from '../ui/tokens';
import { usePrefetchLaterScreens } from './later';
import { OfflineFrame } from './offline-frame';

export function RootLayout(): ReactNode {
  const { clock } = useSession();
  const [signedOutQueries] = useState(() => createQueryClient(clock));
  usePrefetchLaterScreens();
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useEffect(() => SplashScreen.hide(), []);
  return (
    <QueryClientProvider client={signedOutQueries}>
      <ThemeProvider value={theme}>
        <StatusBar />
        <OfflineFrame>
          <Slot />
        </OfflineFrame>
        <Toasts />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
