import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session';
import { useSchemaForm } from '../../data/use-schema-form';
import { Text } from '../../ui/text';
import { EmailField } from '../account/identity-fields';
import { FormScreen } from '../editing/form-screen';

interface RequestCodeStepProps {
  email: string;
  onSent: (email: string) => void;
  onBack: () => void;
}

export function RequestCodeStep({ email, onSent, onBack }: RequestCodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { api } = useSession();
  const form = useSchemaForm(authApi.requestReset.body, { email });
  const submit = form.submitTo(async (body) => {
    await api(authApi.requestReset, { body });
    onSent(body.email);
  });

  return (
    <FormScreen
      title={t('reset.title')}
      back={onBack}
      form={form}
      submitLabel={t('reset.send')}
      onSubmit={submit}
    >
      <Text color="muted">{t('reset.intro')}</Text>
      <EmailField autoFocus next={submit} />
    </FormScreen>
  );
}
