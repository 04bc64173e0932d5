import { accountApi } from '@tradesman/contract/api/account';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useUser } from '../../../data/session';
import { useOwnQualifications } from '../../../data/tradespeople';
import { useDevice } from '../../../device/device';
import { spacedPhone } from '../../../text/spaced-phone';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-fields';
import { NameField } from './identity-fields';

export const contactSchema = accountApi.update.body.pick({ displayName: true, phone: true, region: true });
type Contact = z.input<typeof contactSchema>;

export function useStoredContact(): Contact {
  const { role, displayName, phone } = useUser();
  const { region } = useDevice().locale;
  const isUnnamed = Object.values(UNNAMED[role]).includes(displayName);
  return { displayName: isUnnamed ? '' : displayName, phone: spacedPhone(phone), region };
}

/** For a form whose schema includes `contactSchema`. */
export function ContactFields(): ReactNode {
  const { t } = useTranslation('account');
  const { role } = useUser();
  const { control } = useFormContext<Contact>();
  const { dirtyFields } = useFormState({ control, name: 'displayName' });
  return (
    <>
      <NameField role={role} next="phone" />
      {role === 'tradesperson' && dirtyFields.displayName && <RenameWarning />}
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

/** For a tradesperson who is editing their name. */
function RenameWarning(): ReactNode {
  const { t } = useTranslation('qualifications');
  const hasCheck = useOwnQualifications().data?.items.some(({ status }) => status === 'checked');
  return <Banner announce tone="waiting" message={hasCheck && t('renameClearsCheck')} />;
}
