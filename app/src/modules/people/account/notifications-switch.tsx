import { accountApi } from '@tradesman/contract/api/account';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { SwitchRow } from '../../../ui/switch-row';
import { PermissionBanner } from '../../notifications/permission-banner';

export function NotificationsSwitch(): ReactNode {
  const { t } = useTranslation('account');
  const user = useUser();
  // Quick taps reach the server one after another, so the last one wins.
  const update = useUserChange(accountApi.update, { scope: { id: 'notificationsOn' } });
  const on = !!(update.isPending ? update.variables.body : user).notificationsOn;
  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('notifications.label')}
        hint={t('notifications.hint')}
        value={on}
        disabled={!useOnline()}
        onChange={(notificationsOn) => update.mutate({ body: { notificationsOn } })}
      />
      {on && <PermissionBanner />}
    </>
  );
}
