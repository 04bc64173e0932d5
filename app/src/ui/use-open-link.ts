import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from './toast';

/** A phone refuses a link that none of its apps can open. The toast then shows `detail`, for the user to copy down. */
export function useOpenLink(): (url: string, detail?: string) => Promise<void> {
  const { t } = useTranslation('ui');
  return (url, detail) => Linking.openURL(url).catch(() => showToast('error', t('cannotOpen'), { detail }));
}
