import type { LogEntry } from '@tradesman/contract/api/moderation';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../ui/toast';

/** A decision takes its card off the screen, so a toast says what was done, in the log's words. */
export function useSayDone(action: LogEntry['action']): () => void {
  const { t } = useTranslation('moderation');
  return () => showToast('success', t(`log.actions.${action}`));
}
