import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-fields';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CURRENT_PASSWORD_INPUT, LEADS_ON, NEW_PASSWORD_INPUT } from '../auth/credential-inputs';
import { FormScreen } from './form-screen';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { api } = useSession();
  const form = useSchemaForm(authApi.changePassword.body, { currentPassword: '', password: '' });
  const submit = form.submitTo(async (body) => {
    await api(authApi.changePassword, { body });
    showToast('success', t('password.changed'));
    goBack();
  });

  return (
    <FormScreen title={t('password.change')} form={form} submitLabel={t('save')} onSubmit={submit}>
      <Text color="muted">{t('password.effect')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        {...CURRENT_PASSWORD_INPUT}
        {...LEADS_ON}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.newPasswordHint')}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
