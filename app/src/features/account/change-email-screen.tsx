import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../data/session';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-fields';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, LEADS_ON } from '../auth/credential-inputs';
import { FormScreen } from './form-screen';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { api, updateUser } = useSession();
  const form = useSchemaForm(authApi.changeEmail.body, { email: useUser().email, currentPassword: '' });
  const submit = form.submitTo(async (body) => {
    updateUser(await api(authApi.changeEmail, { body }));
    showToast('success', t('saved'));
    goBack();
  });

  return (
    <FormScreen title={t('email.change')} form={form} submitLabel={t('save')} onSubmit={submit}>
      <Text color="muted">{t('email.use')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT}
        {...LEADS_ON}
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        {...CURRENT_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
