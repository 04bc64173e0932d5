import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SignInScreen } from '../auth/sign-in-screen';
import { DeleteAccountButton } from './delete-account-button';

/** The web page that the app stores link to, for people who no longer have the app. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { account, signOut } = useSession();
  // State would not do, since the screen starts afresh once the account has gone.
  const { deleted } = useLocalSearchParams<{ deleted?: string }>();

  if (deleted && !account) {
    return (
      <Screen title={t('common:appName')}>
        <EmptyState
          icon={CircleCheck}
          title={t('deletion.done')}
          message={t('deletion.doneDetail')}
          action={{ label: t('common:goHome'), onPress: () => router.replace('/') }}
        />
      </Screen>
    );
  }
  if (!account) return <SignInScreen reason={t('deletion.signInFirst')} />;
  return (
    <Screen
      title={t('deletion.title')}
      back
      footer={
        <>
          <DeleteAccountButton variant="danger" onDeleted={() => router.setParams({ deleted: 'yes' })} />
          <Button variant="quiet" label={t('signOut')} onPress={signOut} />
        </>
      }
    >
      <Card>
        <Text variant="strong">{t('deletion.signedInAs', { email: account.user.email })}</Text>
        <Text color="muted">{t(`deletion.effect.${account.user.role}`)}</Text>
      </Card>
    </Screen>
  );
}
