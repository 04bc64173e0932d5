import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../data/connection';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/tokens';
import { CoveredEdge } from './covered-edge';

export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <>
      {!online && (
        <View style={{ paddingTop: top, backgroundColor: colors.waitingTint }}>
          <Notice banner tone="waiting" icon={WifiOff} message={t('offline')} />
        </View>
      )}
      <CoveredEdge edge={online ? undefined : 'top'}>{children}</CoveredEdge>
    </>
  );
}
