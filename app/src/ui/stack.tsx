import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylePerValue } from './style-per-value';
import { space } from './tokens';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const;

const gapOf = stylePerValue((steps: number) => ({ gap: space(steps) }));
const padXOf = stylePerValue((steps: number) => ({ paddingHorizontal: space(steps) }));
const padYOf = stylePerValue((steps: number) => ({ paddingVertical: space(steps) }));
const alignOf = stylePerValue((align: keyof typeof ALIGN) => ({ alignItems: ALIGN[align] }));
const justifyOf = stylePerValue((justify: keyof typeof JUSTIFY) => ({ justifyContent: JUSTIFY[justify] }));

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
        gapOf(gap),
        padXOf(padX),
        padYOf(padY),
        alignOf(align),
        justifyOf(justify),
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
