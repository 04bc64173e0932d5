import { accountApi } from '@tradesman/contract/api/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { goBack } from '../../../ui/go-back';
import { showToast } from '../../../ui/toast';
import { ProfilePhotoField } from '../../photos/profile-photo-field';
import { ContactFields, contactSchema, useStoredContact } from './contact-fields';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation('account');
  const form = useSchemaForm(contactSchema, useStoredContact());
  const update = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const submit = form.submitTo(async (body) => {
    await update.mutateAsync({ body });
    showToast('success', t('saved'));
    goBack();
  });

  return (
    <FormScreen title={t('profile.edit')} form={form} onSubmit={submit} asksBeforeLeaving>
      <ProfilePhotoField />
      <ContactFields />
    </FormScreen>
  );
}
