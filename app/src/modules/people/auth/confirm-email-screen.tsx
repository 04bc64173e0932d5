import { authApi } from '@tradesman/contract/api/auth';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { failedWith } from '../../../data/client';
import { useSession, useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorState } from '../../../ui/error-state';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { SignInScreen } from './sign-in-screen';

/** Where the mailed link leads. A mail app often opens it in a browser where nobody is signed in. */
export function ConfirmEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  return useSession().account ? <Confirmation /> : <SignInScreen reason={t('confirmation.signInFirst')} />;
}

function Confirmation(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { signOut } = useSession();
  const { email } = useUser();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { mutate: confirm, isSuccess, error } = useUserChange(authApi.confirmEmail, SHOWS_OWN_ERRORS);
  useEffect(() => confirm({ body: { token } }), [confirm, token]);
  const refused = failedWith(error, 'bad_code', 'invalid');

  function outcome(): ReactNode {
    if (isSuccess) {
      const message = t('confirmation.doneDetail', { email });
      return <EmptyState icon={CircleCheck} title={t('confirmation.done')} message={message} />;
    }
    if (refused) {
      const message = t('confirmation.refusedDetail', { email });
      return <EmptyState tone="danger" icon={MailX} title={t('confirmation.refused')} message={message} />;
    }
    if (error) return <ErrorState error={error} onRetry={() => confirm({ body: { token } })} />;
    return <Skeleton count={1} />;
  }

  return (
    <Screen
      title={t('common:appName')}
      footer={
        <>
          {refused && <Button label={t('confirmation.otherAccount')} onPress={signOut} />}
          <Button
            variant={isSuccess ? 'primary' : 'quiet'}
            label={t('confirmation.continue')}
            onPress={() => router.replace('/')}
          />
        </>
      }
    >
      {outcome()}
    </Screen>
  );
}
