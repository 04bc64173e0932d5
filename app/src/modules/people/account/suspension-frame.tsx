import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserIfAny } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { TopBar } from '../../../ui/top-bar';

export function SuspensionFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['moderation', 'account']);
  const suspended = !!useUserIfAny()?.suspensionReason;
  const seeWhy = (
    <Button small variant="quietDanger" label={t('seeWhy')} onPress={() => router.navigate('/account')} />
  );
  return (
    <TopBar
      tone="danger"
      content={
        suspended && <Banner banner tone="danger" message={t('account:suspended')} trailing={seeWhy} />
      }
    >
      {children}
    </TopBar>
  );
}
