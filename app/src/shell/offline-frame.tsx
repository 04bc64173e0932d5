import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../data/connection';
import { Banner } from '../ui/banner';
import { TopBar } from '../ui/top-bar';

export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <TopBar
      tone="waiting"
      content={!online && <Banner banner tone="waiting" icon={WifiOff} message={t('offline')} />}
    >
      {children}
    </TopBar>
  );
}
