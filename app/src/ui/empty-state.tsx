import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { RADIUS, type Tone, useColors } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** On a screen with no title of its own, this title is the heading. */
  namesScreen?: boolean;
  /** The next step. */
  action?: { label: string; onPress: () => unknown; busy?: boolean };
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, title, message, tone = 'primary', namesScreen, action } = props;
  const colors = useColors();
  return (
    <Stack align="center" gap={4} padX={6} padY={8}>
      <Stack padX={4} padY={4} style={{ borderRadius: RADIUS.round, backgroundColor: colors[`${tone}Tint`] }}>
        <Icon icon={icon} size="huge" color={tone} />
      </Stack>
      <Stack gap={1} role={tone === 'danger' ? 'alert' : undefined} style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" level={namesScreen ? 1 : 'none'} align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}
