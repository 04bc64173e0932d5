import type { Notification } from '@tradesman/contract/api/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/tokens';
import { lookOf } from './notification-look';
import { notificationPath } from './notification-path';

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps): ReactNode {
  const { t } = useTranslation('notifications');
  const formats = useFormats();
  const colors = useColors();
  const { icon, tone } = lookOf(notification);
  return (
    <Card onPress={() => router.navigate(notificationPath(notification))}>
      <Row gap={3} align="start">
        <Stack
          padX={2.5}
          padY={2.5}
          style={{ borderRadius: RADIUS.round, backgroundColor: colors[`${tone}Tint`] }}
        >
          <Icon icon={icon} color={tone} />
        </Stack>
        <Stack gap={0.5} grow>
          <Text variant="strong">{notification.title}</Text>
          <Text color={isNew ? 'text' : 'muted'}>{notification.body}</Text>
          <Text variant={isNew ? 'smallStrong' : 'small'} color={isNew ? 'primary' : 'muted'}>
            {dotted(isNew && t('new'), formats.time(onDeviceClock(notification.createdAt)))}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
