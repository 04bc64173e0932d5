import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { addressText, type Address } from '../places/address';

interface LocationLineProps {
  point: Address | null | undefined;
  onPress: () => void;
}

export function LocationLine({ point, onPress }: LocationLineProps): ReactNode {
  const { t } = useTranslation('search');
  return (
    <Touchable onPress={onPress} accessibilityHint={t('location.change')}>
      <Row gap={1} style={{ minHeight: SIZE.touch }}>
        <Icon icon={MapPin} color="primary" />
        <Text variant="small" color="muted" numberOfLines={1}>
          {t('location.near')}{' '}
          <Text variant="smallStrong">
            {point && addressText({ line: point.line, city: point.city })}
            {point === null && t('location.none')}
          </Text>
        </Text>
        <Icon icon={ChevronDown} />
      </Row>
    </Touchable>
  );
}

export function LocationPrompt({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <Card>
      <Stack gap={1}>
        <Text variant="heading">{t('location.question')}</Text>
        <Text color="muted">{t('location.why')}</Text>
      </Stack>
      <Button icon={MapPin} label={t('location.choose')} onPress={onPress} />
    </Card>
  );
}
