import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether the window has room for two panes. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
