import { otherParty } from '@tradesman/contract/rules/transitions';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useMessages } from '../../data/messages';
import { useUser } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { itemsOf } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { PersonMenu } from '../people/reporting/person-menu';
import { ReportSheet } from '../people/reporting/report-sheet';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useMarkRead } from './use-mark-read';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation(['messages', 'moderation', 'ui']);
  const formats = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const booking = useBooking(id).data;
  const query = useMessages(id);
  const messages = itemsOf(query.data);
  const canSend = query.data?.pages[0]?.canSend;
  const other = booking?.[otherParty(user.role)];
  const otherName = other?.displayName ?? '';
  const hasReceived = messages.some(({ senderId }) => senderId !== user.id);
  const [reporting, setReporting] = useState<{ messageId?: string }>();
  const stopReporting = (): void => setReporting(undefined);

  useMarkRead(id, messages);

  return (
    <Screen
      back
      scroll={false}
      title={otherName || t('title')}
      overline={
        booking &&
        dotted(
          formats.dateAndTime(booking.localStart),
          formats.zoneNote(booking.localStart, booking.timezone),
          booking.serviceName,
        )
      }
      action={
        <>
          <IconButton
            icon={CalendarDays}
            label={t('openBooking')}
            onPress={() => router.dismissTo(`/booking/${id}`)}
          />
          {other && (
            <PersonMenu person={other} onReportMessage={hasReceived ? () => setReporting({}) : undefined} />
          )}
        </>
      }
      footer={
        query.data &&
        (canSend ? (
          <Composer key={id} bookingId={id} messages={messages} />
        ) : (
          <Banner tone="muted" message={t('closed')} announce />
        ))
      }
    >
      <Banner
        banner
        message={reporting && t('moderation:report.pickMessage')}
        trailing={<Button small variant="quiet" label={t('ui:notNow')} onPress={stopReporting} />}
      />
      <MessageList
        query={query}
        messages={messages}
        otherName={otherName}
        emptyHint={canSend ? t(`empty.${user.role}`) : undefined}
        onReport={reporting && ((messageId) => setReporting({ messageId }))}
      />
      {!!reporting?.messageId && (
        <ReportSheet target={{ kind: 'message', targetId: reporting.messageId }} onClose={stopReporting} />
      )}
    </Screen>
  );
}
