import { COLORS, type Colors } from '@tradesman/contract/look/tokens';
import { createContext, use } from 'react';

export * from '@tradesman/contract/look/tokens';

export const ColorsContext = createContext<Colors>(COLORS.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
