import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Stack gap={1}>
        <Text variant="heading">{title}</Text>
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
