import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card';
import { Row } from './row';
import { Stack } from './stack';
import { RADIUS, space, useColors } from './tokens';

const LINE_WIDTHS = ['55%', '85%', '40%'] as const;

interface SkeletonProps {
  /** How many cards to stand in for. */
  count?: number;
  avatar?: boolean;
}

export function Skeleton({ count = 3, avatar }: SkeletonProps): ReactNode {
  const { t } = useTranslation('ui');
  const shape = { backgroundColor: useColors().mutedTint, borderRadius: RADIUS.round };
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap={3}>
            {avatar && <View style={[shape, { width: space(13), height: space(13) }]} />}
            <Stack gap={2.5} grow>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[shape, { width, height: space(3) }]} />
              ))}
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
