import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './tokens';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const;

export interface StackProps extends ViewProps {
  /** In steps of 4 points, like the paddings. */
  gap?: number;
  padX?: number;
  padY?: number;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  grow?: boolean;
}

export function Stack({
  gap = 3,
  padX,
  padY,
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: space(gap), alignItems: ALIGN[align], justifyContent: JUSTIFY[justify] },
        padX !== undefined && { paddingHorizontal: space(padX) },
        padY !== undefined && { paddingVertical: space(padY) },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
