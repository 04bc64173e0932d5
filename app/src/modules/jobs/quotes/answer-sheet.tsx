import { quotesApi } from '@tradesman/contract/api/quotes';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useJobChange } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Outcome } from '../../../ui/outcome';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { useJustChanged } from '../../../ui/use-just-changed';
import { LinesCard } from '../lines/lines-card';
import { hasPrice } from './job-stage';
import { QuoteVisits, ResultingTotal, type QuoteProps } from './quote-terms';
import { useQuoteWords } from './use-quote-words';

export type QuoteAnswer = 'accepted' | 'declined' | 'withdrawn';

interface SheetProps extends QuoteProps {
  onClose: () => void;
}

/** Asks before a quote is answered. On an own job, the tradesperson records what the client said. */
export function AnswerSheet({ answer, ...props }: SheetProps & { answer: QuoteAnswer }): ReactNode {
  const { job, quote, onClose } = props;
  const { t } = useTranslation('quotes');
  const { role } = useUser();
  const online = useOnline();
  const { terms } = useQuoteWords()(quote);
  const [status, setStatus] = useState(answer);
  const change = useJobChange(quotesApi.answer, {
    jobId: job.id,
    hasWorked: ({ quotes }, { body }) => quotes.find(({ id }) => id === quote.id)?.status === body.status,
  });
  const datesTaken =
    role === 'customer' && failedWith(change.error, 'slot_taken') ? change.error.message : null;
  const isSettling = useJustChanged(datesTaken);
  if (datesTaken) return <NewDatesSheet {...props} refusal={datesTaken} isSettling={isSettling} />;

  const name = job[otherParty(role)].displayName;
  const records = isOwnJob(job) && answer !== 'withdrawn';
  const subject = hasPrice(quote) ? 'quote' : 'offer';
  return (
    <ConfirmSheet
      title={records ? t('record.title', { name }) : t(`${status}.${subject}`)}
      message={status === 'accepted' || records ? undefined : terms}
      confirmLabel={records ? t('record.confirm') : t(`${status}.confirm`)}
      danger={status !== 'accepted'}
      busy={change.isPending}
      disabled={!online || failedWith(change.error, 'wrong_status')}
      error={change.error?.message}
      outcome={change.isSuccess && <Outcome label={t(`status.${status}`)} />}
      onConfirm={() => change.mutate({ params: { id: quote.id }, body: { status } })}
      onClose={onClose}
    >
      {records && (
        <SegmentedControl
          label={t('record.action')}
          options={(['accepted', 'declined'] as QuoteAnswer[]).map((value) => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      )}
      {answer === 'accepted' && (
        <>
          {hasPrice(quote) && <LinesCard priced={quote} totalsOnly />}
          <ResultingTotal job={job} {...quote} />
          <QuoteVisits job={job} quote={quote} />
          {!records && <Consequences job={job} quote={quote} />}
        </>
      )}
    </ConfirmSheet>
  );
}

function Consequences({ job, quote }: QuoteProps): ReactNode {
  const { t } = useTranslation('quotes', { keyPrefix: 'accepted' });
  const isAsking = job.enquiry?.status === 'open';
  const withoutVisits = isAsking ? 'datesLater' : 'told';
  const next = quote.visits.length > 0 ? 'books' : withoutVisits;
  return (
    <Text color="muted">
      {t(next, { name: job.tradesperson.displayName })}
      {isAsking && ` ${t(quote.lookOnly ? 'staysOpen' : 'closesOthers')}`}
    </Text>
  );
}

interface NewDatesSheetProps extends SheetProps {
  /** Why accepting has just failed. */
  refusal?: string;
  /** Its button has just taken the place of Accept. */
  isSettling?: boolean;
}

export function NewDatesSheet({ job, quote, refusal, isSettling, onClose }: NewDatesSheetProps): ReactNode {
  const { t } = useTranslation('quotes', { keyPrefix: 'newDates' });
  const online = useOnline();
  const ask = useJobChange(quotesApi.askForNewDates);
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message', { name: job.tradesperson.displayName })}
      confirmLabel={t('action')}
      busy={ask.isPending}
      disabled={!online || isSettling}
      error={ask.error?.message ?? refusal}
      outcome={ask.isSuccess && <Outcome label={t('done')} />}
      onConfirm={() => ask.mutate({ params: { id: quote.id } })}
      onClose={onClose}
    />
  );
}
