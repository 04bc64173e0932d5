import { DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { SessionQueries } from '../data/session-queries';
import { OverScreens } from '../ui/overlay';
import { useColors } from '../ui/tokens';
import { OfflineFrame } from './offline-frame';
import { Screens } from './screens';

export function RootLayout(): ReactNode {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SessionQueries>
      <ThemeProvider value={theme}>
        <StatusBar />
        <OfflineFrame>
          <Screens />
        </OfflineFrame>
        <OverScreens />
      </ThemeProvider>
    </SessionQueries>
  );
}
