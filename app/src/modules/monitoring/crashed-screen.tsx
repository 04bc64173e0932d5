import { onlineManager, QueryClientContext } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { ReportErrorContext } from './error-reporting';

export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation(['common', 'ui']);
  const queries = use(QueryClientContext);
  const report = useEffectEvent(use(ReportErrorContext));
  useEffect(() => void report('crashed_screen', error), [error]);

  async function startAfresh(): Promise<void> {
    // A stored answer that breaks the screen would break it again before it could be refetched, for good.
    if (queries && onlineManager.isOnline()) {
      await queries.resetQueries({ type: 'inactive' });
      void queries.invalidateQueries();
    }
    await retry();
  }

  async function goHome(): Promise<void> {
    await startAfresh();
    router.dismissTo('/');
  }

  return (
    <Screen footer={<Button label={t('goHome')} onPress={goHome} />}>
      <Stack grow justify="center">
        <EmptyState
          namesScreen
          icon={CircleAlert}
          tone="danger"
          title={t('crashed.title')}
          message={t('crashed.body')}
          action={{ label: t('ui:retry'), onPress: startAfresh }}
        />
      </Stack>
    </Screen>
  );
}
