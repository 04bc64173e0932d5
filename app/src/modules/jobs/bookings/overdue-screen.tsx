import type { Booking } from '@tradesman/contract/api/bookings';
import { isActive } from '@tradesman/contract/rules/booking-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverdueBookings, useSteadyBookings } from '../../../data/open-bookings';
import { EmptyState } from '../../../ui/empty-state';
import { itemsOf, PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { Answers } from './answers';
import { BookingCard } from './booking-card';
import { WHAT_HAPPENED } from './offers';
import { useBookingActions } from './use-booking-actions';

export function OverdueScreen(): ReactNode {
  const { t } = useTranslation('actions', { keyPrefix: 'overdue' });
  const bookings = useSteadyBookings(useOverdueBookings());
  return (
    <Screen back scroll={false} title={t('title')}>
      <PagedList
        query={bookings}
        header={itemsOf(bookings.data).length > 0 && <Text color="muted">{t('hint')}</Text>}
        renderItem={(booking) => <OverdueCard booking={booking} />}
        empty={<EmptyState icon={CircleCheck} tone="good" title={t('none')} />}
      />
    </Screen>
  );
}

function OverdueCard({ booking }: { booking: Booking }): ReactNode {
  const actions = useBookingActions(booking);
  return (
    <BookingCard booking={booking}>
      {isActive(booking.status) && (
        <Answers booking={booking} actions={actions} answers={WHAT_HAPPENED} inList />
      )}
      {actions.question}
    </BookingCard>
  );
}
