import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { RADIUS, type Tone, useColors } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useCramped } from './use-cramped';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  waiting: CircleAlert,
  good: CircleCheck,
};

interface BannerProps {
  /** Without one, nothing is drawn. */
  message: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Has screen readers say it when it appears. Danger and banners do by default. */
  announce?: boolean;
  /** Runs from edge to edge, with no corners. */
  banner?: boolean;
}

export function Banner(props: BannerProps): ReactNode {
  const {
    message,
    title,
    tone = 'primary',
    icon,
    trailing,
    banner,
    announce = banner || tone === 'danger',
  } = props;
  const colors = useColors();
  const isCramped = useCramped();
  useAnnouncement(announce && typeof message === 'string' ? message : null);
  if (!message) return null;
  return (
    <Row
      {...(announce && { role: tone === 'danger' ? 'alert' : 'status' })}
      padX={banner ? 4 : 3}
      style={{ backgroundColor: colors[`${tone}Tint`], borderRadius: banner ? 0 : RADIUS.control }}
    >
      <Icon icon={icon ?? ICONS[tone] ?? Info} color={tone} />
      <Stack gap={0} padY={2} grow>
        {!!title && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={tone}>
          {message}
        </Text>
        {isCramped && !!trailing && <Row justify="end">{trailing}</Row>}
      </Stack>
      {!isCramped && trailing}
    </Row>
  );
}
