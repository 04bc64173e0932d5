import type { Enquiry } from '@tradesman/contract/api/enquiries';
import type { Job } from '@tradesman/contract/api/jobs';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnquiry, useJob } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { LoadingScreen } from '../../../ui/loading-screen';
import { Screen } from '../../../ui/screen';
import { JobInvoices } from '../../billing/invoice-cards';
import { useInvoiceAction } from '../../billing/use-invoice-action';
import { AnswerTabs } from '../../jobs/enquiries/answer-tabs';
import { openQuotesOf, stageOf } from '../../jobs/quotes/job-stage';
import { OpenQuotes } from '../../jobs/quotes/open-quotes';
import { QuoteButtons } from '../../jobs/quotes/quote-buttons';
import { SettledQuotes } from '../../jobs/quotes/settled-quotes';
import { useQuoteQuestion } from '../../jobs/quotes/use-quote-question';
import { useDoorActions } from '../../jobs/use-door-actions';
import { PersonMenu } from '../../people/reporting/person-menu';
import { useSayRating } from '../../people/use-say-rating';
import { JobDetails } from '../booking-detail/job-details';
import { OtherParty } from '../booking-detail/other-party';
import { useIsHelpNow } from '../help-now/call-state';
import { OffersScreen } from '../help-now/offers-screen';
import { UrgentCallScreen } from '../help-now/urgent-call-screen';
import { BookedVisits } from './booked-visits';
import { StageBanner } from './stage-banner';
import { useJobActions } from './use-job-actions';

/** A whole job. For a customer who asked several people, it is also where their answers are compared. */
export function JobScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useJob(id);
  const enquiryId = job.data?.enquiry?.id;
  const enquiry = useEnquiry(enquiryId);
  const query: QueryState<unknown> = enquiryId ? enquiry : job;
  const isHelpNow = useIsHelpNow(enquiry.data?.jobs ?? (job.data && !enquiryId ? [job.data] : []));
  if (isHelpNow && enquiry.data) return <OffersScreen enquiry={enquiry.data} query={query} />;
  if (isHelpNow && job.data) return <UrgentCallScreen job={job.data} query={query} />;
  if (job.data && query.data)
    return <WholeJob key={id} opened={job.data} asked={enquiry.data?.jobs ?? []} query={query} />;
  return <LoadingScreen query={query} onRefresh={query.refetch} />;
}

interface WholeJobProps {
  opened: Job;
  /** Every job of its enquiry, for the customer. */
  asked: Enquiry['jobs'];
  query: QueryState<unknown>;
}

function WholeJob({ opened, asked, query }: WholeJobProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const { role } = useUser();
  const [shownId, show] = useState(opened.id);
  const sayRating = useSayRating();
  const answer = asked.find(({ id }) => id === shownId);
  const job = answer ?? opened;
  const { ask, question } = useQuoteQuestion();
  const { main, wayOut, others, sheet } = useJobActions(job, asked);
  const door = useDoorActions(job);
  const inMenu = [useInvoiceAction(job) ?? [], others, door.actions].flat();

  // A tradesperson who has yet to answer needs the place and the problem first.
  const detailsLead = role === 'tradesperson' && stageOf(job) === 'waiting';
  const toAnswer = role === 'customer' ? openQuotesOf(job)[0] : undefined;
  const footer = toAnswer ? (
    <QuoteButtons job={job} quote={toAnswer} ask={ask} />
  ) : (
    main.length > 0 && (
      <Columns gap={3} align="stretch">
        {main.map(({ icon: _, ...action }, index) => (
          <Button
            key={action.label}
            {...action}
            grow
            variant={index < main.length - 1 ? 'secondary' : 'primary'}
          />
        ))}
      </Columns>
    )
  );
  return (
    <Screen
      back
      title={job.enquiry?.status === 'open' && !job.enquiry.urgent ? t('title') : job.title}
      onRefresh={query.refetch}
      footer={footer}
      action={<PersonMenu person={job[otherParty(role)]} jobId={job.id} actions={inMenu} />}
    >
      <Loaded query={query} />
      {asked.length > 1 && <AnswerTabs jobs={asked} value={job.id} onChange={show} />}
      <OtherParty job={job} rating={answer && sayRating(answer.standing)} />
      {detailsLead && <JobDetails job={job} />}
      <StageBanner job={job} />
      <OpenQuotes job={job} inFooter={toAnswer} />
      <JobInvoices job={job} />
      <BookedVisits job={job} />
      {!detailsLead && <JobDetails job={job} />}
      <SettledQuotes job={job} />
      {wayOut && (
        <Button
          variant="quietDanger"
          label={wayOut.label}
          disabled={wayOut.disabled}
          onPress={wayOut.onPress}
        />
      )}
      {question}
      {sheet}
      {door.sheet}
    </Screen>
  );
}
