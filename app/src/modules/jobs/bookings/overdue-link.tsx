import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverdueBookings } from '../../../data/open-bookings';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { itemsOf } from '../../../ui/paged-list';

/** One row, however many bookings nobody has closed, so that they never crowd out what is to come. */
export function OverdueLink(): ReactNode {
  const { t } = useTranslation('actions', { keyPrefix: 'overdue' });
  const { data, hasNextPage } = useOverdueBookings({ unseen: true });
  const count = itemsOf(data).length;
  if (count === 0) return null;
  return (
    <Card divided>
      <ListRow
        leading={<Icon icon={CircleQuestionMark} size="large" color="waiting" />}
        title={hasNextPage ? t('many', { shown: count }) : t('count', { count })}
        detail={t('invitation')}
        onPress={() => router.push('/overdue')}
      />
    </Card>
  );
}
