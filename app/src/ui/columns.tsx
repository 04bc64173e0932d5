import { Children, type ReactNode } from 'react';
import { Row } from './row';
import { Stack, type StackProps } from './stack';
import { useCramped } from './use-cramped';

/** A row of things that each hold words. With large text, each has a line of its own. */
export function Columns({ children, ...row }: StackProps): ReactNode {
  if (!useCramped()) return <Row {...row}>{children}</Row>;
  // Each stays in a row, so that `grow` still means sideways.
  return (
    <Stack gap={row.gap ?? 2} style={row.style}>
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Stack>
  );
}
