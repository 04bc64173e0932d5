import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { goBack } from '../../../ui/go-back';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { EmailField, PasswordField } from './identity-fields';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const user = useUser();
  const change = useUserChange(authApi.changeEmail, SHOWS_OWN_ERRORS);
  const form = useSchemaForm(authApi.changeEmail.body, { email: user.email, currentPassword: '' });
  const submit = form.submitTo(async (body) => {
    const { email, emailDisowned } = await change.mutateAsync({ body });
    showToast('success', email === user.email || emailDisowned ? t('saved') : t('email.linkSent', { email }));
    goBack();
  });

  return (
    <FormScreen title={t('email.title')} form={form} onSubmit={submit}>
      <Standing />
      <Text color="muted">{t('email.use')}</Text>
      <EmailField next="currentPassword" />
      <PasswordField name="currentPassword" next={submit} />
    </FormScreen>
  );
}

function Standing(): ReactNode {
  const { t } = useTranslation('account');
  const { email, emailConfirmed, emailDisowned } = useUser();
  const resend = useSend(authApi.resendConfirmingLink, {
    onSuccess: () => showToast('success', t('email.linkSent', { email })),
  });
  if (emailConfirmed) return <Banner tone="good" message={t('email.isConfirmed', { email })} />;
  if (emailDisowned) return <Banner tone="waiting" message={t('email.isDisowned', { email })} />;
  return (
    <Card>
      <Text variant="strong">{t('email.isUnconfirmed', { email })}</Text>
      <Text color="muted">{t('email.whyConfirm')}</Text>
      <Button
        variant="secondary"
        label={t('email.sendLink')}
        busy={resend.isPending}
        onPress={() => resend.mutate({})}
      />
    </Card>
  );
}
