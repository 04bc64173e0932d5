import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountDot } from '../../ui/count-dot';
import { IconButton } from '../../ui/icon-button';
import { space } from '../../ui/tokens';

export function MessagesButton({ booking }: { booking: Pick<Booking, 'id' | 'unreadMessages'> }): ReactNode {
  const { t } = useTranslation('messages');
  const count = booking.unreadMessages;
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        variant="tinted"
        label={count > 0 ? t('unread', { count }) : t('title')}
        onPress={() => router.push(`/messages/${booking.id}`)}
      />
      <CountDot count={count} style={{ top: -space(1), end: -space(1) }} />
    </View>
  );
}
