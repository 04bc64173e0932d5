import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/tokens';

export function MessagesButton({ booking }: { booking: Pick<Booking, 'id' | 'unreadMessages'> }): ReactNode {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const count = booking.unreadMessages;
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        variant="tinted"
        label={count > 0 ? t('unread', { count }) : t('title')}
        onPress={() => router.push(`/messages/${booking.id}`)}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.danger }]}>
          <Text variant="smallStrong" color="onPrimary" align="center">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -space(1),
    end: -space(1),
    minWidth: space(4.5),
    paddingHorizontal: space(1),
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
