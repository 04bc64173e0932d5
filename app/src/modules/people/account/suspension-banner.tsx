import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';

export function SuspensionBanner(): ReactNode {
  const { t } = useTranslation(['moderation', 'account']);
  const seeWhy = (
    <Button small variant="quietDanger" label={t('seeWhy')} onPress={() => router.navigate('/account')} />
  );
  return <Banner banner tone="danger" message={t('account:suspended')} trailing={seeWhy} />;
}
