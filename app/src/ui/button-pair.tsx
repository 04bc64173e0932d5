import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button';
import { Columns } from './columns';
import { useCramped } from './use-cramped';

interface ButtonPairProps {
  lesser: ComponentProps<typeof Button>;
  /** The main button, which grows into the room that is left. */
  children: ReactNode;
}

export function ButtonPair({ lesser, children }: ButtonPairProps): ReactNode {
  return (
    <Columns gap={3} align="stretch">
      <Button variant="secondary" grow={useCramped()} {...lesser} />
      {children}
    </Columns>
  );
}
