import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Stack } from '../../../ui/stack';
import { openQuotesOf } from '../../jobs/quotes/job-stage';
import { OpenQuotes } from '../../jobs/quotes/open-quotes';
import { useQuoteQuestion } from '../../jobs/quotes/use-quote-question';
import { useQuoteWords } from '../../jobs/quotes/use-quote-words';

/** The job's open quotes in full if the booking has room for their buttons, and otherwise as rows that open the job. */
export function BookingQuotes({ job, room }: { job: Job; room: number }): ReactNode {
  const { t } = useTranslation('quotes');
  const isCustomer = useUser().role === 'customer';
  const online = useOnline();
  const { ask, question } = useQuoteQuestion();
  const quotes = openQuotesOf(job);
  // Each has two, and a third to ask for new dates or to record an own client's answer.
  const withThree = quotes.filter(({ visits }) => (isCustomer ? visits.length > 0 : isOwnJob(job)));
  const allFit = 2 * quotes.length + withThree.length <= room;

  const inBrief = (quote: Quote): ReactNode => (
    <Stack key={quote.id} gap={2}>
      <QuoteRow job={job} quote={quote} />
      {isOwnJob(job) && quotes.length <= room && (
        <Button
          variant="secondary"
          label={t('record.action')}
          disabled={!online}
          onPress={() => ask({ job, quote, answer: 'accepted' })}
        />
      )}
    </Stack>
  );
  return (
    <>
      {allFit ? <OpenQuotes job={job} onBooking /> : quotes.map(inBrief)}
      {question}
    </>
  );
}

function QuoteRow({ job, quote }: { job: Job; quote: Quote }): ReactNode {
  const { t } = useTranslation(['quotes', 'enquiries']);
  const { role } = useUser();
  const { kind, terms } = useQuoteWords()(quote);
  const name = job.customer.displayName;

  function standing(): string {
    if (role === 'customer') return t('enquiries:list.toAnswer');
    if (quote.newDatesAsked) return t('newDates.asked.tradesperson', { name });
    return quote.datesTaken ? t('newDates.taken') : t('waitingFor', { name });
  }
  return (
    <Card divided>
      <ListRow
        leading={<Icon icon={Clock} color="waiting" />}
        title={dotted(kind, terms)}
        detail={standing()}
        onPress={() => router.navigate(`/job/${job.id}`)}
      />
    </Card>
  );
}
