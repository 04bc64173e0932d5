import { authApi } from '@tradesman/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestResetCode } from '../../../data/auth';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { Text } from '../../../ui/text';
import { EmailField } from '../account/identity-fields';

interface RequestCodeStepProps {
  email: string;
  onSent: (email: string) => void;
  onBack: () => void;
}

export function RequestCodeStep({ email, onSent, onBack }: RequestCodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const requestCode = useRequestResetCode();
  const form = useSchemaForm(authApi.requestReset.body, { email });
  const submit = form.submitTo(async (body) => {
    await requestCode(body.email);
    onSent(body.email);
  });

  return (
    <FormScreen
      title={t('reset.title')}
      back={onBack}
      form={form}
      submitLabel={t('reset.send')}
      onSubmit={submit}
      otherAction={{
        label: t('reset.haveCode'),
        onPress: () => form.handleSubmit((body) => onSent(body.email))(),
      }}
    >
      <Text color="muted">{t('reset.intro')}</Text>
      <EmailField autoFocus next={submit} />
    </FormScreen>
  );
}
