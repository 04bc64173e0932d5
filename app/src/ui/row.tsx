import type { ReactNode } from 'react';
import { Stack, type StackProps } from './stack';

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap={2}
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
