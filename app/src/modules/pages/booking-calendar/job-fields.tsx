import { MAX_JOB_PHOTOS } from '@tradesman/contract/api/bookings';
import { baseOf, type ServiceArea } from '@tradesman/contract/rules/service-area';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-fields';
import { FormPhotoField } from '../../photos/photo-field';
import { SafetyAdvice } from '../../places/safety/safety-advice';
import type { JobControl } from './booking-values';
import { JobAddress } from './job-address';

interface JobFieldsProps {
  control: JobControl;
  serviceArea?: ServiceArea;
  asksForPhone: boolean;
  onUploading: (uploading: boolean) => void;
}

export const JobFields = memo(function JobFields(props: JobFieldsProps): ReactNode {
  const { control, serviceArea, asksForPhone, onUploading } = props;
  const { t } = useTranslation('bookings', { keyPrefix: 'calendar' });
  const [address, description] = useWatch({ control, name: ['address', 'description'] });
  const base = serviceArea && baseOf(serviceArea);
  return (
    <>
      <JobAddress control={control} serviceArea={serviceArea} />
      <FormTextField control={control} name="description" label={t('describe')} multiline />
      <SafetyAdvice text={description} position={address ?? base} />
      <FormPhotoField
        control={control}
        name="photoUrls"
        compact
        max={MAX_JOB_PHOTOS}
        onBusyChange={onUploading}
      />
      {asksForPhone && <PhoneField control={control} />}
    </>
  );
});

export function PhoneField({ control }: { control: JobControl }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'calendar' });
  return (
    <FormTextField
      control={control}
      name="phone"
      label={t('phone')}
      hint={t('phoneHint')}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
