import { useEffect, useState, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { COLORS, ColorsContext } from './tokens';

/** Listens to the device's theme once, where each piece of text would otherwise listen for itself. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactNode {
  // `useColorScheme` asks the browser at each render, and Chromium sends no event for a change that was already read.
  const [scheme, setScheme] = useState(() => Appearance.getColorScheme());
  useEffect(() => {
    const subscription = Appearance.addChangeListener(({ colorScheme }) => setScheme(colorScheme));
    return () => subscription.remove();
  }, []);
  return <ColorsContext value={scheme === 'dark' ? COLORS.dark : COLORS.light}>{children}</ColorsContext>;
}
