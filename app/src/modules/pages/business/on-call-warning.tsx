import { accountApi } from '@tradesman/contract/api/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { useUser } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { PermissionBanner } from '../../notifications/permission-banner';

/** Why an urgent call would be missed: what the server knows of, and what only this device does. */
export function OnCallWarning({ warning }: { warning: string | null | undefined }): ReactNode {
  const { t } = useTranslation('helpNow');
  const { notificationsOn } = useUser();
  const update = useUserChange(accountApi.update);
  const switchOn = (
    <Button
      small
      variant="quiet"
      label={t('duty.switchOn')}
      busy={update.isPending}
      onPress={() => update.mutate({ body: { notificationsOn: true } })}
    />
  );
  return (
    <>
      <Banner announce tone="waiting" message={warning} trailing={!notificationsOn && switchOn} />
      {notificationsOn && <PermissionBanner />}
    </>
  );
}
