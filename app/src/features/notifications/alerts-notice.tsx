import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/session';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { useAlertPermission } from './use-alert-permission';

/** Says why this device does not alert, where the user can change that from here. */
export function AlertsNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { notificationsOn } = useUser();
  const { permission, ask } = useAlertPermission();
  if (notificationsOn && permission !== 'askable') return null;

  const cause = notificationsOn ? 'notAllowed' : 'turnedOff';
  const remedy = notificationsOn ? ask : (): void => router.navigate('/account');
  return (
    <Stack padX={4} padY={1}>
      <Notice
        icon={BellOff}
        message={t(`${cause}.body`)}
        trailing={<Button variant="quiet" small label={t(`${cause}.action`)} onPress={remedy} />}
      />
    </Stack>
  );
}
