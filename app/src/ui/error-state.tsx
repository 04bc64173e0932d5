import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { useBusy } from './use-busy';

interface ErrorStateProps {
  /** Null when nothing was even tried, because the device is offline. */
  error: Error | null;
  onRetry: () => unknown;
  /** One line, to stand above content that is still shown. */
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation('ui');
  const [busy, onPress] = useBusy(onRetry);
  const retry = { label: t('retry'), busy, onPress };
  const message = error?.message ?? t('needsConnection');
  return compact ? (
    <Banner tone="danger" message={message} trailing={<Button variant="quietDanger" small {...retry} />} />
  ) : (
    <EmptyState
      icon={error ? CircleAlert : WifiOff}
      tone={error ? 'danger' : 'waiting'}
      title={t('notLoaded')}
      message={message}
      action={retry}
    />
  );
}
