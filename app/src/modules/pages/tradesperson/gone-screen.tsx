import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

/** For a tradesperson who has been suspended, or has deleted their account. */
export function GoneScreen(): ReactNode {
  const { t } = useTranslation(['tradespeople', 'common']);
  return (
    <Screen back>
      <EmptyState
        namesScreen
        icon={UserX}
        title={t('gone')}
        action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
