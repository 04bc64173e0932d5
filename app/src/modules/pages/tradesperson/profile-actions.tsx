import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/icon-button';
import { useShare } from '../../../ui/use-share';
import { PersonMenu } from '../../people/reporting/person-menu';

export function ProfileActions({ tradesperson }: { tradesperson: Tradesperson }): ReactNode {
  const { t } = useTranslation('sharing');
  const share = useShare();
  return (
    <>
      <IconButton icon={Share2} label={t('share')} onPress={() => share({ url: tradesperson.pageUrl })} />
      <PersonMenu person={tradesperson} />
    </>
  );
}
