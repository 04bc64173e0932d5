import { useWindowDimensions } from 'react-native';

const ROOM_FOR_COLUMNS = 280;

/** Whether the text is so large for its window that words set side by side would break. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_COLUMNS;
}
