import type { Profile } from '@tradesman/contract/api/tradespeople';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { usePageChange } from '../../../data/tradespeople';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { showToast } from '../../../ui/toast';
import { useOpenLink } from '../../../ui/use-open-link';
import { useShare } from '../../../ui/use-share';

/** The ways to pass one's link on. Each ends the set-up checklist. */
export function useOwnLink({
  pageUrl,
  linkShared,
}: Profile): Record<'share' | 'copy' | 'print', () => Promise<void>> {
  const { t } = useTranslation('sharing');
  const share = useShare();
  const openLink = useOpenLink();
  // A failure only leaves the step open, which is not worth an error.
  const update = usePageChange(SHOWS_OWN_ERRORS);

  function noteShared(): void {
    if (!linkShared) update.mutate({ body: { linkShared: true } });
  }

  return {
    async share() {
      if (await share({ text: t('invitation'), url: pageUrl })) noteShared();
    },
    async copy() {
      if (!(await setStringAsync(pageUrl))) return showToast('error', t('failed'), { detail: pageUrl });
      showToast('success', t('copied'));
      noteShared();
    },
    async print() {
      noteShared();
      await openLink(pageUrl.replace('/p/', '/cards/'));
    },
  };
}
