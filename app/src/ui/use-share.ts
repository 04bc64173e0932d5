import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import type { SharedLink } from '../device/share';
import { showToast } from './toast';

/** Answers whether the link went out. Call it straight from a press: a browser refuses to share after a wait. */
export function useShare(): (link: SharedLink) => Promise<boolean> {
  const { t } = useTranslation('sharing');
  const { share } = useDevice();
  return async (link) => {
    try {
      const outcome = await share(link);
      if (outcome === 'copied') showToast('success', t('copied'));
      return outcome !== 'cancelled';
    } catch {
      showToast('error', t('failed'), { detail: link.url });
      return false;
    }
  };
}
