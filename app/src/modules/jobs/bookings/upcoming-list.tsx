import { bookingsApi } from '@tradesman/contract/api/bookings';
import { isOverdue } from '@tradesman/contract/rules/booking-state';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingJobsOfTrade } from '../../../data/bookings';
import { useRefetchFromTop } from '../../../data/cached-lists';
import { useJobList } from '../../../data/jobs';
import { useNow, useUser } from '../../../data/session';
import { keyOf } from '../../../data/use-endpoint';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { OpenJobs } from '../enquiries/open-jobs';
import { BookingCard } from './booking-card';
import { NoBookings } from './no-bookings';
import { OverdueLink } from './overdue-link';
import { TradeFilter } from './trade-filter';

export function UpcomingList(): ReactNode {
  const { t } = useTranslation(['bookings', 'enquiries']);
  const now = useNow();
  const isCustomer = useUser().role === 'customer';
  const [trade, setTrade] = useState<Trade>();
  const bookings = useUpcomingJobsOfTrade(trade);
  const shown = itemsOf(bookings.data).filter((booking) => !isOverdue(booking, now));
  const refresh = useRefetchFromTop(keyOf(bookingsApi.list, { query: { tab: 'upcoming' } }));
  const jobs = useJobList('open');
  const hasOpenJobs = itemsOf(jobs.data).length > 0;
  const isBlank = !trade && !hasOpenJobs && shown.length === 0;

  const header = (
    <>
      <OverdueLink />
      {isCustomer && !isBlank && (
        <Row>
          <TradeFilter value={trade} onChange={setTrade} />
        </Row>
      )}
      <OpenJobs trade={trade} />
      {hasOpenJobs && shown.length > 0 && <Section title={t('enquiries:list.booked')} />}
    </>
  );
  return (
    <PagedList
      query={withItems(bookings, shown)}
      onRefresh={() => Promise.all([refresh(), jobs.refetch()])}
      header={header}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={(!hasOpenJobs || trade) && <NoBookings onShowAll={trade && (() => setTrade(undefined))} />}
    />
  );
}
