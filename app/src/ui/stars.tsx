import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconSize } from './icon';
import { Row } from './row';

export const ONE_TO_FIVE = [1, 2, 3, 4, 5] as const;

export function StarIcon({ lit = true, size = 'small' }: { lit?: boolean; size?: IconSize }): ReactNode {
  return (
    <Icon
      icon={Star}
      size={size}
      color={lit ? 'starEdge' : 'strongOutline'}
      fill={lit ? 'star' : undefined}
    />
  );
}

export function Stars({ value }: { value: number }): ReactNode {
  const { t } = useTranslation('ui');
  return (
    <Row gap={0.5} accessible role="img" aria-label={t('stars', { count: value })}>
      {ONE_TO_FIVE.map((star) => (
        <StarIcon key={star} lit={star <= value} />
      ))}
    </Row>
  );
}
