import type { Booking } from '@tradesman/contract/api/bookings';
import { workRecordsApi, type DueAgain } from '@tradesman/contract/api/work-records';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useRecordChange } from '../../data/work-records';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { PhotoStrip } from '../photos/photo-strip';
import { useRecordOf } from './use-record-of';
import { useSayMonth } from './use-say-month';

/** The job's record, on any of its bookings. */
export function WorkDone({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('logbook', { keyPrefix: 'record' });
  const { record, edit } = useRecordOf(booking);
  if (!record) return null;
  const { note, photoUrls, dueAgain } = record;
  return (
    <Section
      title={t('title')}
      action={
        edit && <Button {...edit} small variant="quiet" label={t('edit')} spokenLabel={t('editSpoken')} />
      }
    >
      <Card divided>
        {(!!note || photoUrls.length > 0) && (
          <Stack padY={3}>
            {!!note && <Text selectable>{note}</Text>}
            {photoUrls.length > 0 && <PhotoStrip urls={photoUrls} />}
          </Stack>
        )}
        {dueAgain && <DueRow jobId={booking.jobId} {...dueAgain} />}
      </Card>
    </Section>
  );
}

function DueRow({ jobId, date, reminderOn, bookedAgain }: DueAgain & { jobId: string }): ReactNode {
  const { t } = useTranslation('logbook', { keyPrefix: 'record' });
  const online = useOnline();
  const reminder = useRecordChange(workRecordsApi.setReminder, jobId);
  const title = t('dueIn', { month: useSayMonth(date) });
  if (reminderOn === null || bookedAgain)
    return <ListRow icon={BellRing} title={title} detail={bookedAgain ? t('bookedAgain') : null} />;
  return (
    <SwitchRow
      icon={BellRing}
      label={title}
      hint={t('remindMe')}
      value={reminder.isPending ? reminder.variables.body.on : reminderOn}
      disabled={!online}
      onChange={(on) => reminder.mutate({ params: { id: jobId }, body: { on } })}
    />
  );
}
