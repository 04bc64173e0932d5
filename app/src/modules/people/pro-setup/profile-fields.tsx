import { DEFAULT_SERVICE_RADIUS_KM } from '@tradesman/contract/api/tradespeople';
import { memo, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withChosen } from '../../../editing/with-chosen';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { FormMultiChoiceChips, FormSelectField, FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { Section } from '../../../ui/section';
import { ProfilePhotoField } from '../../photos/profile-photo-field';
import { ContactFields } from '../account/contact-fields';
import { tradeChoices } from '../trade-choices';
import { BaseFields } from './base-fields';
import type { TypedProfile } from './profile-form';
import { RateFields } from './rate-fields';
import { FormZoneField } from './zone-field';

const RADII_KM = [1, 2, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100];

interface ProfileFieldsProps extends Pick<
  UseFormReturn<TypedProfile, unknown, unknown>,
  'control' | 'getValues'
> {
  /** Set-up leaves out what can wait. */
  isFirst: boolean;
}

export const ProfileFields = memo(function ProfileFields({
  control,
  getValues,
  isFirst,
}: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation(['tradespeople', 'helpNow']);
  const formats = useFormats();
  const radii = withChosen(RADII_KM, getValues('serviceRadiusKm') ?? DEFAULT_SERVICE_RADIUS_KM);
  return (
    <>
      <ProfilePhotoField />
      <ContactFields />
      <FormMultiChoiceChips
        control={control}
        name="trades"
        label={t('edit.trades')}
        options={tradeChoices(formats)}
      />
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={t('edit.bio')}
        placeholder={t('edit.bioPlaceholder')}
      />
      <FormTextField
        multiline
        lines={2}
        control={control}
        name="skills"
        label={t('skills')}
        placeholder={t('edit.skillPlaceholder')}
        hint={t('edit.skillHint')}
      />
      <Section title={t('edit.where')}>
        <BaseFields />
        <FormSelectField
          control={control}
          name="serviceRadiusKm"
          label={t('edit.radius')}
          options={radii.map((km) => ({ value: km, label: t('edit.km', { km }) }))}
        />
        <FormZoneField control={control} name="timezone" />
      </Section>
      {!isFirst && (
        <>
          <Section title={t('helpNow:rates.title')} hint={t('helpNow:rates.hint')}>
            <RateFields />
          </Section>
          <Card divided>
            <FormSwitchRow
              control={control}
              name="active"
              label={t('edit.active')}
              hint={t('edit.activeHint')}
            />
          </Card>
        </>
      )}
    </>
  );
});
