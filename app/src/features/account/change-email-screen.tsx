import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../data/session';
import { useSchemaForm } from '../../data/use-schema-form';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { FormScreen } from './form-screen';
import { EmailField, PasswordField } from './identity-fields';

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
      <EmailField next="currentPassword" />
      <PasswordField name="currentPassword" next={submit} />
    </FormScreen>
  );
}
