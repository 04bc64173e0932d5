import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { dotted } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { openQuotesOf } from '../../jobs/quotes/job-stage';
import { OpenQuotes } from '../../jobs/quotes/open-quotes';
import { useQuoteWords } from '../../jobs/quotes/use-quote-words';

/** The job's open quotes in full if the booking has room for their buttons, and otherwise as rows that open the job. */
export function BookingQuotes({ job, room }: { job: Job; room: number }): ReactNode {
  const { t } = useTranslation(['quotes', 'enquiries']);
  const isCustomer = useUser().role === 'customer';
  const say = useQuoteWords();
  const quotes = openQuotesOf(job);
  // Each has two, and a third to ask for new dates or to record an own client's answer.
  const withThree = quotes.filter(({ visits }) => (isCustomer ? visits.length > 0 : isOwnJob(job)));
  if (2 * quotes.length + withThree.length <= room) return <OpenQuotes job={job} />;

  function standing({ datesTaken, newDatesAsked }: Quote): string {
    const name = job.customer.displayName;
    if (isCustomer) return t('enquiries:list.toAnswer');
    if (newDatesAsked) return t('newDates.asked.tradesperson', { name });
    return datesTaken ? t('newDates.taken') : t('waitingFor', { name });
  }
  return (
    <Card divided>
      {quotes.map((quote) => (
        <ListRow
          key={quote.id}
          leading={<Icon icon={Clock} color="waiting" />}
          title={dotted(say(quote).kind, say(quote).terms)}
          detail={standing(quote)}
          onPress={() => router.navigate(`/job/${job.id}`)}
        />
      ))}
    </Card>
  );
}
