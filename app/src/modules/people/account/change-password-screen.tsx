import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarFeed } from '../../../data/account';
import { useSession } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { Banner } from '../../../ui/banner';
import { goBack } from '../../../ui/go-back';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { NewPasswordField, PasswordField } from './identity-fields';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account');
  const hasFeed = !!useCalendarFeed().data?.createdAt;
  const { api } = useSession();
  const change = useSend(authApi.changePassword, {
    ...SHOWS_OWN_ERRORS,
    // If the first try worked, the new password is now the current one.
    findOut(refusal, { body: { password } }) {
      if (!refusal.fields.currentPassword) throw refusal;
      return api(authApi.changePassword, { body: { currentPassword: password, password } });
    },
  });
  const form = useSchemaForm(authApi.changePassword.body, { currentPassword: '', password: '' });
  const submit = form.submitTo(async (body) => {
    await change.mutateAsync({ body });
    showToast('success', t('password.changed'));
    goBack();
  });

  return (
    <FormScreen title={t('password.change')} form={form} onSubmit={submit}>
      <Text color="muted">{t('password.effect')}</Text>
      <PasswordField name="currentPassword" next="password" />
      <NewPasswordField next={submit} />
      <Banner tone="waiting" message={hasFeed && t('password.endsFeed')} />
    </FormScreen>
  );
}
