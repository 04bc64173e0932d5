import { outsideCalendarsApi, type OutsideCalendar } from '@tradesman/contract/api/outside-calendars';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useNow } from '../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { RemoveButton } from '../../editing/remove-button';
import { onDeviceClock } from '../../text/device-clock';
import { dotted, useFormats } from '../../text/formats';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CalendarSheet } from './calendar-sheet';

export function CalendarCard({ calendar }: { calendar: OutsideCalendar }): ReactNode {
  const { t } = useTranslation('calendars');
  const online = useOnline();
  const { id, name, host, allDayBusy } = calendar;
  const reading = useSend(outsideCalendarsApi.readAgain, {
    onSuccess: () => showToast('success', t('upToDate')),
  });
  const removal = useSend(outsideCalendarsApi.remove, SHOWS_OWN_ERRORS);
  const [replacing, setReplacing] = useState(false);
  const renewLabel = t(host ? 'readNow' : 'newerFile');

  return (
    <>
      <Card divided>
        <Standing calendar={calendar} />
        {!!host && (
          <SwitchRow
            label={t('allDay')}
            value={(reading.isPending ? reading.variables.body.allDayBusy : undefined) ?? allDayBusy}
            disabled={reading.isPending || !online}
            onChange={(value) => reading.mutate({ params: { id }, body: { allDayBusy: value } })}
          />
        )}
        <Row padY={1} justify="between" wrap>
          <Button
            small
            variant="quiet"
            label={renewLabel}
            spokenLabel={dotted(renewLabel, name)}
            busy={reading.isPending}
            disabled={!online}
            onPress={() => (host ? reading.mutate({ params: { id }, body: {} }) : setReplacing(true))}
          />
          <RemoveButton
            spokenLabel={t('remove', { name })}
            question={t('removeTitle')}
            consequence={t('removeHint')}
            removal={removal}
            onConfirm={() => removal.mutate({ params: { id } })}
          />
        </Row>
      </Card>
      {replacing && <CalendarSheet replacing={calendar} onClose={() => setReplacing(false)} />}
    </>
  );
}

function Standing({ calendar }: { calendar: OutsideCalendar }): ReactNode {
  const { t } = useTranslation('calendars');
  const formats = useFormats();
  const { name, host, readAt, problem, needsNewFile, unreadableEvents, busyTimes, clashes } = calendar;
  const when = formats.dateAndTime(onDeviceClock(readAt), useNow());
  const date = formats.dateWithYear(calendar.lastDate);
  return (
    <Stack gap={2} padY={4}>
      <Stack gap={0.5}>
        <Text variant="heading">{name}</Text>
        <Text variant="small" color="muted">
          {dotted(t('read', { when }), host ?? t('fileUntil', { date }))}
        </Text>
      </Stack>
      <Row wrap>
        <Badge
          tone={busyTimes > 0 && !problem ? 'good' : 'muted'}
          icon={CalendarCheck}
          label={busyTimes > 0 ? t('busyTimes', { count: busyTimes }) : t('noBusyTimes')}
        />
        {clashes > 0 && <Badge tone="waiting" icon={CircleAlert} label={t('clashes', { count: clashes })} />}
      </Row>
      <Banner tone="danger" title={t('failed')} message={problem} />
      <Banner tone="waiting" message={needsNewFile && t(`newFile.${needsNewFile}`, { date })} />
      <Banner tone="waiting" message={unreadableEvents > 0 && t('unreadable', { count: unreadableEvents })} />
    </Stack>
  );
}
