import type { ViewStyle } from 'react-native';
import { RADIUS, SIZE, space, useColors } from './tokens';

/** The outlined box of a field, whether it is typed in or opens a sheet. */
export function useFieldBox({ focused, faulty }: { focused?: boolean; faulty: boolean }): ViewStyle {
  const colors = useColors();
  const edge = faulty ? colors.danger : focused ? colors.primary : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: SIZE.control,
    paddingStart: space(3),
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: edge,
    backgroundColor: colors.card,
    ...(focused && { boxShadow: `0 0 0 1px ${edge}` }),
  };
}
