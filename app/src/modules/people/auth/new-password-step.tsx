import { useMutation } from '@tanstack/react-query';
import { authApi, RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestResetCode } from '../../../data/auth';
import { failedWith } from '../../../data/client';
import { useSession } from '../../../data/session';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-fields';
import { showToast } from '../../../ui/toast';
import { NewPasswordField } from '../account/identity-fields';

interface NewPasswordStepProps {
  email: string;
  onChanged: (password: string) => void;
  onBack: () => void;
}

export function NewPasswordStep({ email, onChanged, onBack }: NewPasswordStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { api } = useSession();
  const form = useSchemaForm(authApi.confirmReset.body, { email, code: '', password: '', proof: '' });
  const [needsProof, setNeedsProof] = useState(false);
  const resend = useMutation({
    mutationFn: useRequestResetCode(),
    onSuccess: () => showToast('info', t('reset.sentAgain')),
  });
  const submit = form.submitTo(async (body) => {
    try {
      await api(authApi.confirmReset, { body });
    } catch (error) {
      if (needsProof || !failedWith(error, 'proof_required')) throw error;
      return setNeedsProof(true);
    }
    showToast('success', t('password.changed'));
    onChanged(body.password);
  });

  return (
    <FormScreen
      title={t('reset.title')}
      back={onBack}
      form={form}
      submitLabel={t('reset.submit')}
      onSubmit={submit}
      otherAction={{
        label: t('reset.sendAgain'),
        busy: resend.isPending,
        onPress: () => resend.mutate(email),
      }}
    >
      <Banner announce icon={Mail} message={t('reset.sent', { email, minutes: RESET_CODE_MINUTES })} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <NewPasswordField next={submit} />
      {needsProof && (
        <>
          <Banner announce tone="waiting" message={t('reset.whyProof')} />
          <FormTextField
            control={form.control}
            name="proof"
            label={t('reset.proof')}
            hint={t('reset.proofHint')}
            autoCorrect={false}
            autoFocus
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormScreen>
  );
}
