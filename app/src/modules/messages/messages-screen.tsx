import { otherParty } from '@tradesman/contract/rules/transitions';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../data/jobs';
import { useMessages } from '../../data/messages';
import { useUser } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { itemsOf } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { headlineOf } from '../jobs/quotes/job-stage';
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
  const job = useJob(id).data;
  // Most jobs are one booking, and go by it. A visit to look is only a step of its enquiry.
  const booking = job?.bookings.length === 1 && job.enquiry?.status !== 'open' ? job.bookings[0] : undefined;
  const query = useMessages(id);
  const messages = itemsOf(query.data);
  const canSend = query.data?.pages[0]?.canSend;
  const other = job?.[otherParty(user.role)];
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
        booking
          ? dotted(
              formats.dateAndTime(booking.localStart),
              formats.zoneNote(booking.localStart, booking.timezone),
              booking.serviceName,
            )
          : job && headlineOf(job)
      }
      action={
        <>
          {job && (
            <IconButton
              icon={booking ? CalendarDays : ClipboardList}
              label={t(booking ? 'openBooking' : 'openJob')}
              onPress={() => router.dismissTo(booking ? `/booking/${booking.id}` : `/job/${id}`)}
            />
          )}
          {other && (
            <PersonMenu person={other} onReportMessage={hasReceived ? () => setReporting({}) : undefined} />
          )}
        </>
      }
      footer={
        query.data &&
        (canSend ? (
          <Composer key={id} jobId={id} messages={messages} />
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
