import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../data/session';
import { useWaitingRequest } from '../../../data/waiting-request';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

/** For a tradesperson who follows a link to a calendar, or whose account a guest signs in to while booking. */
export function CustomersOnlyScreen({ tradespersonId }: { tradespersonId?: string }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'customersOnly' });
  const { signOut } = useSession();
  const { isFormOpen } = useWaitingRequest();
  return (
    <Screen
      back
      footer={
        <>
          <Button label={t('signOut')} onPress={signOut} />
          {!!tradespersonId && (
            <Button
              variant="quiet"
              label={t('seeProfile')}
              onPress={() => router.push(`/tradesperson/${tradespersonId}`)}
            />
          )}
        </>
      }
    >
      <EmptyState icon={Wrench} title={t('title')} message={t(isFormOpen ? 'requestKept' : 'detail')} />
    </Screen>
  );
}
