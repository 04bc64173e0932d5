import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SettingsButton } from '../../ui/settings-button';
import { Stack } from '../../ui/stack';
import { useAlertPermission } from './use-alert-permission';

/** Says that the system lets no alert through, where the user can change that from here. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation('notifications');
  const { openSettings } = useDevice();
  const { permission, ask } = useAlertPermission();
  const refused = permission === 'refused' && !!openSettings;
  if (!refused && permission !== 'askable') return null;
  const allow = <Button variant="quiet" small label={t('notAllowed.action')} onPress={ask} />;
  return (
    <Stack padY={2}>
      <Banner
        icon={BellOff}
        message={t(refused ? 'refused' : 'notAllowed.body')}
        trailing={refused ? <SettingsButton /> : allow}
      />
    </Stack>
  );
}
