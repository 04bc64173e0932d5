import type { ReactNode } from 'react';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Row>
        <Stack gap={1} grow>
          <Text variant="heading">{title}</Text>
          {!!hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
