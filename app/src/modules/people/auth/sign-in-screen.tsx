import { authApi } from '@tradesman/contract/api/auth';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetUnderWay, useSignIn } from '../../../data/auth';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useWaitingRequest } from '../../../data/waiting-request';
import { FormScreen } from '../../../editing/form-screen';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { EmailField, PasswordField } from '../account/identity-fields';
import { NewPasswordStep } from './new-password-step';
import { RequestCodeStep } from './request-code-step';
import { useOtherWayIn } from './use-other-way-in';
import { WaitingRequestNote } from './waiting-request-note';

interface SignInScreenProps {
  /** From a screen that shows this one in its own place, and needs an account that already exists. */
  reason?: string;
}

/** A reset is two steps of this screen, not routes, so that the e-mail address stays out of the URL. */
export function SignInScreen({ reason }: SignInScreenProps): ReactNode {
  const { t } = useTranslation('account');
  const [step, setStep] = useState<'signIn' | 'requestCode' | 'newPassword'>('signIn');
  const { to } = useLocalSearchParams<{ to?: 'report' }>();
  const waiting = useWaitingRequest();
  const { emailTypedThere, switchTo } = useOtherWayIn();
  const form = useSchemaForm(authApi.signIn.body, { email: emailTypedThere, password: '' });
  const signIn = useSignIn();
  const submit = form.submitTo(async (body) => {
    await signIn({ body });
    if (!reason) waiting.reopenForm();
  });

  function showCodeField(email: string): void {
    form.setValue('email', email);
    setStep('newPassword');
  }

  if (step === 'requestCode') {
    return (
      <RequestCodeStep
        email={form.getValues('email')}
        onBack={() => setStep('signIn')}
        onSent={showCodeField}
      />
    );
  }
  if (step === 'newPassword') {
    return (
      <NewPasswordStep
        email={form.getValues('email')}
        onBack={() => setStep('requestCode')}
        onChanged={(password) => {
          form.setValue('password', password);
          setStep('signIn');
          submit();
        }}
      />
    );
  }
  const signUp = { label: t('signUp.title'), onPress: () => switchTo('/sign-up', form.getValues('email')) };
  return (
    <FormScreen
      title={t('signIn.title')}
      form={form}
      submitLabel={t('signIn.title')}
      onSubmit={submit}
      otherAction={reason ? undefined : signUp}
    >
      <Banner message={to === 'report' ? t('signIn.toReport') : reason} />
      {!reason && <WaitingRequestNote />}
      <ResetUnderWay onResume={showCodeField} />
      <EmailField next="password" />
      <PasswordField name="password" next={submit} />
      <Button variant="quiet" label={t('signIn.forgot')} onPress={() => setStep('requestCode')} />
    </FormScreen>
  );
}

function ResetUnderWay({ onResume }: { onResume: (email: string) => void }): ReactNode {
  const { t } = useTranslation('account');
  const email = useResetUnderWay();
  if (!email) return null;
  return (
    <Card divided>
      <ListRow icon={Mail} title={t('reset.enterCode')} detail={email} onPress={() => onResume(email)} />
    </Card>
  );
}
