import type { Notification, NotificationKind } from '@tradesman/contract/api/notifications';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import Truck from 'lucide-react-native/icons/truck';
import UserX from 'lucide-react-native/icons/user-x';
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
import { notificationPath } from './notification-path';

const ICONS: Partial<Record<NotificationKind, LucideIcon>> = {
  new_request: CalendarPlus,
  status_change: CalendarDays,
  reminder_24h: AlarmClock,
  reminder_2h: AlarmClock,
  request_reminder: AlarmClock,
  message: MessageCircle,
  proposal: CalendarClock,
  enquiry: MessagesSquare,
  quote: ReceiptText,
  on_my_way: Truck,
  running_late: Truck,
  no_show: UserX,
  overdue: CircleQuestionMark,
  review: Star,
  qualification: BadgeCheck,
  calendar: CalendarDays,
};

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps): ReactNode {
  const { t } = useTranslation('notifications');
  const formats = useFormats();
  const colors = useColors();
  const tone = isNew ? 'primary' : 'muted';
  return (
    <Card onPress={() => router.navigate(notificationPath(notification))}>
      <Row gap={3} align="start">
        <Stack
          padX={2.5}
          padY={2.5}
          style={{ borderRadius: RADIUS.round, backgroundColor: colors[`${tone}Tint`] }}
        >
          <Icon icon={ICONS[notification.kind] ?? Bell} color={tone} />
        </Stack>
        <Stack gap={0.5} grow>
          <Row align="baseline" justify="between" gap={1} wrap>
            <Text variant="strong">{notification.title}</Text>
            <Text variant={isNew ? 'smallStrong' : 'small'} color={tone}>
              {dotted(isNew && t('new'), formats.time(onDeviceClock(notification.createdAt)))}
            </Text>
          </Row>
          <Text color={isNew ? 'text' : 'muted'}>{notification.body}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
