import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { Button } from './button';

/** The way to allow what was refused, since the system will not ask again. A browser has none. */
export function SettingsButton(): ReactNode {
  const { t } = useTranslation('ui');
  const { openSettings } = useDevice();
  return openSettings && <Button small variant="quiet" label={t('openSettings')} onPress={openSettings} />;
}
