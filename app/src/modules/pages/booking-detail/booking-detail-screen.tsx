import type { Booking } from '@tradesman/contract/api/bookings';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useBooking } from '../../../data/bookings';
import { useNow, useUser } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { LoadingScreen } from '../../../ui/loading-screen';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { BookingInvoices } from '../../billing/invoice-cards';
import { useInvoiceAction } from '../../billing/use-invoice-action';
import { ClashBanner } from '../../diary/request-clash';
import { MAX_BUTTONS } from '../../jobs/bookings/action-button';
import { promptFor } from '../../jobs/bookings/offers';
import { RequestFacts } from '../../jobs/bookings/request-facts';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { OpenProposal } from '../../jobs/proposals/open-proposal';
import { openQuotesOf } from '../../jobs/quotes/job-stage';
import { SettledQuotes } from '../../jobs/quotes/settled-quotes';
import { useQuotedJob } from '../../jobs/quotes/use-quoted-job';
import { JobVisits } from '../../jobs/visits/job-visits';
import { ArrivalBanners } from '../../jobs/working-day/arrival';
import { CorrectTimesOffer, useCorrections } from '../../jobs/working-day/correct-times-offer';
import { dangerLast, PersonMenu } from '../../people/reporting/person-menu';
import { SafetyAdvice } from '../../places/safety/safety-advice';
import { BookingProblem } from '../../problems/problem-rows';
import { useProblemActions } from '../../problems/use-problem-actions';
import { BookingReview } from '../../reviews/booking-review';
import { AfterWork } from './after-work';
import { BookingQuotes } from './booking-quotes';
import { DisputedBanner, PromptCard, ReasonBanner } from './disagreement';
import { Headline } from './headline';
import { JobDetails } from './job-details';
import { useMainAction } from './main-action';
import { OtherParty } from './other-party';
import { Timeline } from './timeline';
import { useOtherActions } from './use-other-actions';

export function BookingDetailScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <BookingDetail key={query.data.id} booking={query.data} query={query} />;
  return <LoadingScreen title={t('detail.title')} query={query} onRefresh={query.refetch} />;
}

function BookingDetail({ booking, query }: { booking: Booking; query: QueryState<Booking> }): ReactNode {
  const { t } = useTranslation('bookings');
  const user = useUser();
  const actions = useBookingActions(booking);
  const quotedJob = useQuotedJob(booking);
  const hasOpenQuote = !!quotedJob && openQuotesOf(quotedJob).length > 0;
  const prompt = promptFor(booking, user.role, useNow());
  const { footer, buttonCount } = useMainAction(booking, actions, { prompt, hasOpenQuote });
  const invoice = useInvoiceAction(booking);
  const corrections = useCorrections(booking);
  const { others, menuOnly, sheet } = useOtherActions(booking, actions, { prompt, hasOpenQuote });
  const problem = useProblemActions(booking);

  // Cancel and the reports are at the foot of the page, and their result is at its top.
  const page = useRef<ScrollView>(null);
  const ownSteps = booking.statusHistory.filter(({ by }) => by === user.id).length;
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [ownSteps]);

  const answers = prompt?.answers.filter((event) => actions.open[event]) ?? [];
  const toAccept = booking.openProposals.filter(({ proposedBy }) => proposedBy !== user.id);
  const placed = buttonCount + answers.length + toAccept.length + Math.min(1, corrections.delays.length);
  const roomForQuotes = Math.max(0, MAX_BUTTONS - placed);
  const room = hasOpenQuote ? 0 : roomForQuotes;
  const visits = booking.series && <JobVisits booking={booking} series={booking.series} />;
  const menu = (
    <PersonMenu
      person={booking[otherParty(user.role)]}
      bookingId={booking.id}
      actions={[...(invoice ? [invoice] : []), ...others.slice(room), ...menuOnly, ...problem.actions]}
    />
  );
  return (
    <Screen
      back
      title={t('detail.title')}
      onRefresh={query.refetch}
      footer={footer}
      action={menu}
      scrollRef={page}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Headline booking={booking} />
            {booking.earlierJobs !== undefined && <RequestFacts request={booking} />}
            <BookingProblem booking={booking} />
            <ReasonBanner booking={booking} />
            <DisputedBanner booking={booking} />
            <ClashBanner booking={booking} />
            <ArrivalBanners booking={booking} />
            <CorrectTimesOffer booking={booking} {...corrections} />
            {prompt && <PromptCard booking={booking} prompt={prompt} actions={actions} />}
            <OpenProposal booking={booking} compact={placed > MAX_BUTTONS} />
            {quotedJob && <BookingQuotes job={quotedJob} room={roomForQuotes} />}
            <BookingInvoices booking={booking} />
            <WhatNext booking={booking} />
            <AfterWork booking={booking} />
            {user.role === 'customer' && visits}
            {user.role === 'customer' && <Timeline booking={booking} />}
            <OtherParty job={booking} />
            <JobDetails job={booking} />
            {user.role === 'tradesperson' && visits}
            {quotedJob && <SettledQuotes job={quotedJob} />}
            {user.role === 'tradesperson' && <Timeline booking={booking} />}
            <BookingReview booking={booking} />
            <Stack gap={2}>
              {dangerLast(others.slice(0, room)).map(({ icon: _, danger, ...action }) => (
                <Button key={action.label} {...action} variant={danger ? 'quietDanger' : 'secondary'} />
              ))}
            </Stack>
            {actions.question}
            {sheet}
            {problem.sheet}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** For a customer who can only wait for the answer. On the form, the keyboard may have hidden the safety advice. */
function WhatNext({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'next' });
  const { status, openProposal, tradesperson, description } = booking;
  if (useUser().role !== 'customer' || status !== 'requested' || openProposal) return null;
  return (
    <>
      <SafetyAdvice text={description} position={positionOf(booking)} />
      <Banner
        title={t('title')}
        message={`${t('answer', { name: tradesperson.displayName })} ${t('otherwise')}`}
      />
    </>
  );
}
