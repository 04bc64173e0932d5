import type { ReactNode } from 'react';
import { Columns } from './columns';
import { Stack } from './stack';
import { Text } from './text';
import { space } from './tokens';

interface SectionProps {
  title: string;
  hint?: string;
  /** A small quiet button, beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Stack gap={1}>
        <Columns>
          <Text variant="heading" grow>
            {title}
          </Text>
          {action && <TitleAction>{action}</TitleAction>}
        </Columns>
        {!!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

/** Its touch area reaches into the gaps around it, so nothing moves when it comes or goes. */
export function TitleAction({ children }: { children: ReactNode }): ReactNode {
  return <Stack style={{ marginVertical: -space(3), maxWidth: '100%' }}>{children}</Stack>;
}
