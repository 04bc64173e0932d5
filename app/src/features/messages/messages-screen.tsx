import { otherParty } from '@tradesman/contract/rules/transitions';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useOnline } from '../../data/connection';
import { useMarkMessagesRead, useMessages } from '../../data/messages';
import { useUser } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { itemsOf } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Composer } from './composer';
import { MessageList } from './message-list';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const formats = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const booking = useBooking(id).data;
  const query = useMessages(id);
  const messages = itemsOf(query.data);
  const canSend = query.data?.pages[0]?.canSend;
  const otherName = booking?.[otherParty(user.role)].displayName ?? '';

  const { mutate: markRead } = useMarkMessagesRead();
  const upTo = messages.find(({ read, senderId }) => !read && senderId !== user.id)?.id;
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (upTo && focused && online) markRead({ params: { id }, body: { upTo } });
  }, [focused, id, markRead, online, upTo]);

  return (
    <Screen
      back
      scroll={false}
      title={otherName || t('title')}
      overline={
        booking &&
        dotted(
          booking.serviceName,
          formats.dateAndTime(booking.localStart),
          formats.zoneNote(booking.localStart, booking.timezone),
        )
      }
      action={
        <IconButton
          icon={CalendarDays}
          label={t('openBooking')}
          onPress={() => router.dismissTo(`/booking/${id}`)}
        />
      }
      footer={
        query.data &&
        (canSend ? (
          <Composer key={id} bookingId={id} />
        ) : (
          <Notice tone="muted" message={t('closed')} announce />
        ))
      }
    >
      <MessageList
        query={query}
        messages={messages}
        otherName={otherName}
        emptyHint={canSend ? t(`empty.${user.role}`) : undefined}
      />
    </Screen>
  );
}
