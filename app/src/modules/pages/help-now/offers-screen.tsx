import type { Enquiry } from '@tradesman/contract/api/enquiries';
import type { Job } from '@tradesman/contract/api/jobs';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useJustUncovered } from '../../../ui/use-just-uncovered';
import { CloseEnquirySheet } from '../../jobs/enquiries/close-enquiry-sheet';
import { headlineOf } from '../../jobs/quotes/job-stage';
import type { QuoteProps } from '../../jobs/quotes/quote-terms';
import { SafetyAdvice } from '../../places/safety/safety-advice';
import { AcceptOfferSheet } from './accept-offer-sheet';
import { agreedVisitOf, isOver, lastOfferOf, stateOfCall, type CallState } from './call-state';
import { Meanwhile } from './meanwhile';
import { OfferCard } from './offer-card';
import { useDescribedTrade } from './use-described-trade';

const LAST = Number.MAX_SAFE_INTEGER;
const timeOf = (instant: string | undefined): number => (instant ? Date.parse(instant) : LAST);
const firstOfferedAt = (job: Job): number => timeOf(job.quotes[0]?.createdAt);
const arrivesAt = (job: Job): number => timeOf(lastOfferOf(job)?.visits[0]?.start);

/** The customer's side of an urgent call. Offers are listed in the order in which they came, so none moves another. */
export function OffersScreen({
  enquiry: { id, jobs },
  query,
}: {
  enquiry: Enquiry;
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation('helpNow');
  const formats = useFormats();
  const now = useNow();
  const online = useOnline();
  const isSettling = useJustUncovered();
  // As it was at the tap, so that nobody confirms terms that arrived afterwards.
  const [accepting, setAccepting] = useState<QuoteProps>();
  const [closing, setClosing] = useState(false);

  const job = jobs[0] as Job;
  const { description, localCreatedAt } = job;
  const position = positionOf(job);
  const sharedTrades = job.trades.filter((each) => jobs.every(({ trades }) => trades.includes(each)));
  const trade = useDescribedTrade(sharedTrades.length === 1 ? '' : description, position) ?? sharedTrades[0];

  const states = jobs.map((each) => stateOfCall(each, now));
  const offers = jobs
    .filter((_, index) => states[index] === 'offered')
    .sort((a, b) => arrivesAt(a) - arrivesAt(b));
  const phase = phaseOf(states);
  const headline =
    offers.length > 0 ? t('offers.canCome', { count: offers.length }) : t(`offers.phase.${phase}`);
  useAnnouncement(headline);

  const visit = agreedVisitOf(jobs);
  const lapse = jobs.find(({ takesQuotes }) => takesQuotes)?.enquiry?.localLapsesAt;
  const footer =
    phase === 'waiting' ? (
      <Button
        variant="quietDanger"
        label={t('offers.stop')}
        disabled={!online || isSettling}
        onPress={() => setClosing(true)}
      />
    ) : (
      phase !== 'agreed' && (
        <Button
          label={t('offers.findOthers')}
          onPress={() => router.replace({ pathname: '/help', params: { from: id, trade } })}
        />
      )
    );

  return (
    <Screen back title={t('title')} onRefresh={query.refetch} footer={footer}>
      <Loaded query={query} />
      {phase !== 'closed' && <SafetyAdvice text={description} position={position} />}
      <Stack gap={0.5} role="status">
        <Text variant="title" level={2}>
          {headline}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {headlineOf(job)}
        </Text>
        <Text variant="small" color="muted">
          {dotted(
            job.addressLine,
            t('offers.asked', { when: formats.dateAndTime(localCreatedAt, now) }),
            formats.zoneNote(localCreatedAt, job.timezone),
          )}
        </Text>
      </Stack>
      <Stack>
        {[...jobs]
          .sort((a, b) => firstOfferedAt(a) - firstOfferedAt(b))
          .map((each) => (
            <OfferCard key={each.id} job={each} isSoonest={each === offers[0]} onAccept={setAccepting} />
          ))}
      </Stack>
      {phase === 'waiting' && offers.length === 0 && !!lapse && (
        <Text variant="small" color="muted">
          {t('offers.whatNext', { time: formats.time(lapse) })}
        </Text>
      )}
      {phase === 'waiting' && <Meanwhile trade={trade} description={description} />}
      {accepting && <AcceptOfferSheet {...accepting} onClose={() => setAccepting(undefined)} />}
      {closing && (
        <CloseEnquirySheet urgent id={id} isOpen={phase === 'waiting'} onClose={() => setClosing(false)} />
      )}
      {visit && !accepting && <Redirect href={`/booking/${visit.id}`} />}
    </Screen>
  );
}

function phaseOf(states: CallState[]): 'waiting' | 'agreed' | 'closed' | 'lapsed' | 'declined' {
  if (!states.every(isOver)) return 'waiting';
  return (['agreed', 'lapsed', 'closed'] as const).find((state) => states.includes(state)) ?? 'declined';
}
