import { COLORS, type Colors } from '@tradesman/contract/look/tokens';
import { useColorScheme } from 'react-native';

export * from '@tradesman/contract/look/tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
