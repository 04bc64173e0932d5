import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnQualifications } from '../../data/tradespeople';
import { Notice } from '../../ui/notice';

/** For a tradesperson who is editing their name. */
export function RenameWarning(): ReactNode {
  const { t } = useTranslation('qualifications');
  const hasCheck = useOwnQualifications().data?.items.some(({ status }) => status === 'checked');
  return <Notice announce tone="waiting" message={hasCheck && t('renameClearsCheck')} />;
}
