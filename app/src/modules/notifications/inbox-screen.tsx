import { notificationsApi } from '@tradesman/contract/api/notifications';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchFromTop } from '../../data/cached-lists';
import { useNotifications } from '../../data/notifications';
import { keyOf } from '../../data/use-endpoint';
import { EmptyState } from '../../ui/empty-state';
import { itemsOf, PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { AlertsBanner } from './alerts-banner';
import { DayHeading } from './day-heading';
import { NotificationCard } from './notification-card';
import { useReadOnSight } from './use-read-on-sight';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const refresh = useRefetchFromTop(keyOf(notificationsApi.list));
  const newIds = useReadOnSight(itemsOf(query.data));
  return (
    <Screen title={t('title')} scroll={false}>
      <AlertsBanner />
      <PagedList
        query={query}
        onRefresh={refresh}
        gap={2}
        renderItem={(notification, index, all) => (
          <>
            <DayHeading of={notification} after={all[index - 1]} />
            <NotificationCard notification={notification} isNew={newIds.has(notification.id)} />
          </>
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.body')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/bookings') }}
          />
        }
      />
    </Screen>
  );
}
