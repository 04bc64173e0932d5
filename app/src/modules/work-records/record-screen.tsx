import type { Booking } from '@tradesman/contract/api/bookings';
import { MAX_WORK_PHOTOS, workRecordsApi, type WorkRecord } from '@tradesman/contract/api/work-records';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { useRecordChange } from '../../data/work-records';
import { SaveButton } from '../../editing/save-button';
import { withChosen } from '../../editing/with-chosen';
import { FormChoiceChips, FormTextField } from '../../ui/form-fields';
import { LeaveGuard } from '../../ui/leave-guard';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { FormPhotoField } from '../photos/photo-field';
import { WithRecord } from './with-record';

const USUAL_MONTHS = [1, 3, 6, 12, 24, 60];

export function WorkRecordScreen(): ReactNode {
  const { t } = useTranslation('logbook', { keyPrefix: 'record' });
  return (
    <WithRecord title={t('title')}>
      {(booking, record) => <RecordForm booking={booking} record={record} />}
    </WithRecord>
  );
}

function RecordForm({ booking, record }: { booking: Booking; record: WorkRecord }): ReactNode {
  const { t } = useTranslation('logbook', { keyPrefix: 'record' });
  const save = useRecordChange(workRecordsApi.save, booking.jobId, SHOWS_OWN_ERRORS);
  const [uploading, setUploading] = useState(false);
  const savedMonths = record.dueAgain?.months ?? null;
  const { control, formState, submitTo } = useSchemaForm(workRecordsApi.save.body, {
    note: record.note ?? '',
    photoUrls: record.photoUrls,
    dueAgainMonths: savedMonths,
  });
  const { isDirty, isSubmitting } = formState;
  const client = { name: booking.customer.displayName };
  const intervals = (savedMonths ? withChosen(USUAL_MONTHS, savedMonths) : USUAL_MONTHS).map((value) => ({
    value,
    label: value % 12 === 0 ? t('years', { count: value / 12 }) : t('months', { count: value }),
  }));

  const submit = submitTo(async (body) => {
    await save.mutateAsync({ params: { id: booking.jobId }, body });
    showToast('success', t('saved'));
    // Not back to the Dashboard, which has dropped the job by now: the booking still offers its bill.
    router.dismissTo(`/booking/${booking.id}`);
  });

  return (
    <Screen
      back
      title={t('title')}
      footer={<SaveButton formState={formState} disabled={uploading} onPress={submit} />}
    >
      <Section title={booking.serviceName} hint={isOwnJob(booking) ? t('private') : t('shared', client)} />
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('notePrompt')}
        multiline
        lines={4}
      />
      <FormPhotoField
        control={control}
        name="photoUrls"
        max={MAX_WORK_PHOTOS}
        compact
        onBusyChange={setUploading}
      />
      <FormChoiceChips
        control={control}
        name="dueAgainMonths"
        label={t('dueAgain')}
        hint={isOwnJob(booking) ? t('remindsYou') : t('remindsThem', client)}
        options={[{ value: null, label: t('never') }, ...intervals]}
      />
      <LeaveGuard when={(isDirty || uploading) && !isSubmitting && !save.isSuccess} />
    </Screen>
  );
}
