import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { EmptyState } from '../../../ui/empty-state';

/** `onShowAll` is given while a trade is hiding bookings. */
export function NoBookings({ onShowAll }: { onShowAll?: () => void }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'list' });
  if (useUser().role === 'tradesperson') {
    const action = { label: t('checkHours'), onPress: () => router.push('/pro/availability') };
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('emptyForPro')}
        message={t('emptyForProHint')}
        action={action}
      />
    );
  }
  return onShowAll ? (
    <EmptyState
      icon={CalendarDays}
      title={t('emptyForTrade')}
      action={{ label: t('showAll'), onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon={CalendarDays}
      title={t('empty')}
      action={{ label: t('find'), onPress: () => router.navigate('/') }}
    />
  );
}
