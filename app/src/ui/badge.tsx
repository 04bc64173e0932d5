import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { RADIUS, type Tone, useColors } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  // The outer row keeps the pill as narrow as its word, in a column as in a row.
  return (
    <Row>
      <Row
        gap={1}
        padX={2.5}
        padY={1}
        style={{ flexShrink: 1, borderRadius: RADIUS.card, backgroundColor: colors[`${tone}Tint`] }}
      >
        {icon && <Icon icon={icon} size="small" color={tone} />}
        <Text variant="smallStrong" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
