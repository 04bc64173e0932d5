import { COLORS, type Colors } from '@tradesman/contract/look/tokens';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

export * from '@tradesman/contract/look/tokens';

// `useColorScheme` asks the browser at each render, and Chromium sends no event for a change that was already read.
let isDark = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({ colorScheme }) => (isDark = colorScheme === 'dark'));

const currentColors = (): Colors => (isDark ? COLORS.dark : COLORS.light);

function onThemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useColors(): Colors {
  return useSyncExternalStore(onThemeChange, currentColors, currentColors);
}
