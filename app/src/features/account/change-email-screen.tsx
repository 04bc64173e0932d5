import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../data/account';
import { useUser } from '../../data/session';
import { SHOWS_OWN_ERRORS } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { FormScreen } from '../editing/form-screen';
import { EmailField, PasswordField } from './identity-fields';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const change = useUserChange(authApi.changeEmail, SHOWS_OWN_ERRORS);
  const form = useSchemaForm(authApi.changeEmail.body, { email: useUser().email, currentPassword: '' });
  const submit = form.submitTo(async (body) => {
    await change.mutateAsync({ body });
    showToast('success', t('saved'));
    goBack();
  });

  return (
    <FormScreen title={t('email.change')} form={form} onSubmit={submit}>
      <Text color="muted">{t('email.use')}</Text>
      <EmailField next="currentPassword" />
      <PasswordField name="currentPassword" next={submit} />
    </FormScreen>
  );
}
