import { logbookApi, MAX_LOGBOOK_SEARCH } from '@tradesman/contract/api/logbook';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchFromTop } from '../../../data/cached-lists';
import { useJobList } from '../../../data/jobs';
import { useDueAgain, useLogbook, useWholeLogbook, type LogbookFilters } from '../../../data/logbook';
import { useUser } from '../../../data/session';
import { keyOf } from '../../../data/use-endpoint';
import { EmptyState } from '../../../ui/empty-state';
import { PagedList } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { SearchField } from '../../../ui/search-field';
import { useDebounced } from '../../../ui/use-debounced';
import { NoBookings } from '../../jobs/bookings/no-bookings';
import { EndedEnquiries } from '../../jobs/enquiries/ended-enquiries';
import { DueStrips } from './due-strips';
import { FilterChips } from './filter-chips';
import { PastJobCard } from './past-job-card';
import { UsedTradespeople } from './used-tradespeople';
import { YearHeading } from './year-heading';

/** The History tab. */
export function Logbook(): ReactNode {
  const { t } = useTranslation('logbook');
  const isCustomer = useUser().role === 'customer';
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<LogbookFilters>({});
  const q = useDebounced(typed.trim()) || undefined;
  const filters = { ...chosen, q };
  const pastJobs = useLogbook(filters);
  const due = useDueAgain(filters);
  const enquiries = useJobList('ended');
  const refresh = useRefetchFromTop(keyOf(logbookApi.list));
  const whole = useWholeLogbook().data?.pages[0];
  const years = pastJobs.data?.pages[0]?.years ?? [];
  const addresses = whole?.addresses ?? [];
  const namesAddress = addresses.length > 1 && !chosen.addressId;
  const isBlank = whole?.items.length === 0 && !typed && !chosen.trade;

  function showAll(): void {
    setTyped('');
    setChosen({});
  }

  const header = (
    <>
      {!isBlank && (
        <SearchField
          label={t('search')}
          hideLabel
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_LOGBOOK_SEARCH}
          clearable
        />
      )}
      {isCustomer && !isBlank ? (
        <Row wrap>
          <FilterChips addresses={addresses} chosen={chosen} onChange={setChosen} />
          <UsedTradespeople trade={chosen.trade} />
          <EndedEnquiries />
        </Row>
      ) : (
        <EndedEnquiries />
      )}
      {!q && <DueStrips query={due} namesAddress={namesAddress} />}
    </>
  );
  const empty =
    q || chosen.addressId ? (
      <EmptyState icon={Search} title={t('noMatch')} action={{ label: t('showAll'), onPress: showAll }} />
    ) : (
      <NoBookings onShowAll={chosen.trade && showAll} />
    );
  return (
    <PagedList
      query={pastJobs}
      onRefresh={() => Promise.all([refresh(), due.refetch(), enquiries.refetch()])}
      header={header}
      renderItem={(job, index, jobs) => (
        <>
          {job.entry.year !== jobs[index - 1]?.entry.year && (
            <YearHeading year={job.entry.year} years={years} />
          )}
          <PastJobCard job={job} namesAddress={namesAddress} />
        </>
      )}
      empty={empty}
    />
  );
}
