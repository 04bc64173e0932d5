import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SendQuoteOffer } from '../links/send-quote-offer';
import { localExpiryOf, openQuotesOf } from './job-stage';
import { QuoteButtons } from './quote-buttons';
import { QuoteTerms, type QuoteProps } from './quote-terms';
import { useQuotePdf } from './use-quote-pdf';
import { useQuoteQuestion, type Ask } from './use-quote-question';
import { useQuoteWords } from './use-quote-words';

interface OpenQuotesProps {
  job: Job;
  /** One whose buttons the screen has in its footer. */
  inFooter?: Quote;
  /** A booking has no room for one more labelled button. */
  onBooking?: boolean;
}

/** The quote and the offer of visits that wait for an answer, each in full and with its buttons. */
export function OpenQuotes({ job, inFooter, onBooking }: OpenQuotesProps): ReactNode {
  const { ask, question } = useQuoteQuestion();
  return (
    <>
      <SendQuoteOffer job={job} />
      {openQuotesOf(job).map((quote) => (
        <OpenQuote key={quote.id} job={job} quote={quote} ask={ask} onBooking={onBooking}>
          {quote !== inFooter && <QuoteButtons job={job} quote={quote} ask={ask} />}
        </OpenQuote>
      ))}
      {question}
    </>
  );
}

type OpenQuoteProps = QuoteProps & Pick<OpenQuotesProps, 'onBooking'> & { ask: Ask; children: ReactNode };

function OpenQuote({ job, quote, ask, onBooking, children }: OpenQuoteProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formats = useFormats();
  const { role } = useUser();
  const online = useOnline();
  const { kind } = useQuoteWords()(quote);
  const pdf = useQuotePdf(quote, onBooking ? 'icon' : 'link');
  const { visits, datesTaken, newDatesAsked } = quote;
  const name = job[otherParty(role)].displayName;

  const standsForMinutes = job.enquiry?.urgent && job.enquiry.status === 'open';
  const until = standsForMinutes
    ? formats.dateAndTime(localExpiryOf(quote))
    : formats.dateWithYear(quote.validUntil);
  const awaitsAnswer = role === 'tradesperson' && !isOwnJob(job) && !datesTaken && !newDatesAsked;
  return (
    <Section title={dotted(kind, quote.title)} hint={awaitsAnswer ? t('waitingFor', { name }) : undefined}>
      <Banner
        tone="waiting"
        message={newDatesAsked ? t(`newDates.asked.${role}`, { name }) : datesTaken && t('newDates.taken')}
      />
      <QuoteTerms job={job} quote={quote} />
      <Row wrap gap={0} justify="between">
        <Text variant="small" color="muted">
          {t('validUntil', { until })}
        </Text>
        {pdf}
        {role === 'customer' && visits.length > 0 && !datesTaken && !newDatesAsked && (
          <Button
            small
            variant="quiet"
            label={t('newDates.action')}
            disabled={!online}
            onPress={() => ask({ job, quote, answer: 'newDates' })}
          />
        )}
      </Row>
      {children}
    </Section>
  );
}
