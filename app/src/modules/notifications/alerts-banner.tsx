import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { PermissionBanner } from './permission-banner';

/** Says why this device does not alert, where the user can change that from here. */
export function AlertsBanner(): ReactNode {
  const { t } = useTranslation('notifications');
  const { notificationsOn } = useUser();
  const change = (
    <Button variant="quiet" small label={t('turnedOff.action')} onPress={() => router.navigate('/account')} />
  );
  return (
    <Stack padX={4} padY={notificationsOn ? 0 : 2}>
      {notificationsOn ? (
        <PermissionBanner />
      ) : (
        <Banner icon={BellOff} message={t('turnedOff.body')} trailing={change} />
      )}
    </Stack>
  );
}
