import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { RADIUS, SIZE, useColors, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

interface OutcomeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  small?: boolean;
  /** Screen readers say it as it appears, unless they hear of it elsewhere. */
  silent?: boolean;
}

/** Takes the place of the buttons that were answered, at their height, so that a second tap lands on nothing. */
export function Outcome({ label, tone = 'good', icon = Check, small, silent }: OutcomeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(silent ? null : label);
  return (
    <Row
      justify="center"
      gap={1}
      padX={3}
      style={{
        minHeight: small ? SIZE.touch : SIZE.control,
        borderRadius: RADIUS.control,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} size="small" color={tone} />
      <Text variant={small ? 'smallStrong' : 'strong'} color={tone} align="center">
        {label}
      </Text>
    </Row>
  );
}
