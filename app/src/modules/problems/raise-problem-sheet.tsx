import type { Booking } from '@tradesman/contract/api/bookings';
import { MAX_PROBLEM_PHOTOS, problemsApi } from '@tradesman/contract/api/problems';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { DAYS_TO_SETTLE } from '@tradesman/contract/rules/problems';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { Banner } from '../../ui/banner';
import { FormTextField } from '../../ui/form-fields';
import { Text } from '../../ui/text';
import { FormPhotoField } from '../photos/photo-field';
import { SafetyAdvice } from '../places/safety/safety-advice';

export function RaiseProblemSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('problems');
  const raise = useSend(problemsApi.raise, SHOWS_OWN_ERRORS);
  const { control, formState, submitTo } = useSchemaForm(problemsApi.raise.body, {
    bookingId: booking.id,
    description: '',
    photoUrls: [],
  });
  const description = useWatch({ control, name: 'description' });
  const [isUploading, setUploading] = useState(false);
  const canTalk = canMeet(booking);

  const send = submitTo(async (body) => {
    await raise.mutateAsync({ body });
    onClose();
    router.navigate(`/problem/${booking.jobId}`);
  });
  return (
    <SaveSheet
      title={t('raise.action')}
      formState={formState}
      saveLabel={t('raise.send')}
      disabled={isUploading}
      onSave={send}
      onClose={onClose}
    >
      <Text color="muted">
        {canTalk ? t('raise.intro', { name: booking.tradesperson.displayName }) : t('raise.straightOn')}
      </Text>
      <FormTextField
        control={control}
        name="description"
        label={t('raise.what')}
        placeholder={t('raise.example')}
        multiline
        lines={4}
      />
      <SafetyAdvice text={description} position={positionOf(booking)} />
      <FormPhotoField
        control={control}
        name="photoUrls"
        compact
        max={MAX_PROBLEM_PHOTOS}
        onBusyChange={setUploading}
      />
      <Banner
        tone="muted"
        icon={Scale}
        title={canTalk ? t('raise.ifUnsettled', { days: DAYS_TO_SETTLE }) : undefined}
        message={`${t('operatorsSee')} ${t('noRefund')}`}
      />
    </SaveSheet>
  );
}
