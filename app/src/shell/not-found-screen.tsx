import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        namesScreen
        icon={Signpost}
        title={t('notFound.title')}
        message={t('notFound.body')}
        action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
