import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { jobIdOf } from '../../data/jobs';
import { CountDot } from '../../ui/count-dot';
import { IconButton } from '../../ui/icon-button';
import { space } from '../../ui/tokens';

export function MessagesButton({ about }: { about: Booking | Job }): ReactNode {
  const { t } = useTranslation('messages');
  const count = about.unreadMessages;
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        variant="tinted"
        label={count > 0 ? t('unread', { count }) : t('title')}
        onPress={() => router.push(`/messages/${jobIdOf(about)}`)}
      />
      <CountDot count={count} style={{ top: -space(1), end: -space(1) }} />
    </View>
  );
}
