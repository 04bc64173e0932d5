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
import { useFormats } from '../../../text/formats';
import { ChoiceChips } from '../../../ui/choice-chips';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { Section } from '../../../ui/section';
import { tradeChoices } from '../../people/trade-choices';
import { OpenJobs } from '../enquiries/open-jobs';
import { BookingCard } from './booking-card';
import { NoBookings } from './no-bookings';
import { OverdueLink } from './overdue-link';

export function UpcomingList(): ReactNode {
  const { t } = useTranslation(['bookings', 'enquiries']);
  const formats = useFormats();
  const now = useNow();
  const isCustomer = useUser().role === 'customer';
  const [trade, setTrade] = useState<Trade>();
  const bookings = useUpcomingJobsOfTrade(trade);
  const shown = itemsOf(bookings.data).filter((booking) => !isOverdue(booking, now));
  const refresh = useRefetchFromTop(keyOf(bookingsApi.list, { query: { tab: 'upcoming' } }));
  const jobs = useJobList('open');
  const hasOpenJobs = itemsOf(jobs.data).length > 0;

  const header = (
    <>
      <OverdueLink />
      {isCustomer && (
        <ChoiceChips
          label={t('list.trade')}
          hideLabel
          layout="scroll"
          options={[{ value: null, label: t('list.allTrades') }, ...tradeChoices(formats)]}
          value={trade ?? null}
          onChange={(value) => setTrade(value ?? undefined)}
        />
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
