import type { Job } from '@tradesman/contract/api/jobs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { hasPrice } from './job-stage';
import { QuoteTerms, type QuoteProps } from './quote-terms';
import { useQuotePdf } from './use-quote-pdf';
import { useQuoteWords } from './use-quote-words';

/** A row for each quote that is no longer open, latest first. Visits that were accepted show as bookings instead. */
export function SettledQuotes({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('quotes');
  const settled = job.quotes
    .filter(({ status }) => status !== 'open')
    .filter((quote) => hasPrice(quote) || !['accepted', 'replaced'].includes(quote.status))
    .reverse();
  if (settled.length === 0) return null;
  return (
    <Section title={t('settled')}>
      <Card divided>
        {settled.map((quote) => (
          <SettledQuote key={quote.id} job={job} quote={quote} />
        ))}
      </Card>
    </Section>
  );
}

function SettledQuote({ job, quote }: QuoteProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formats = useFormats();
  const { kind, total, start } = useQuoteWords()(quote);
  const pdf = useQuotePdf(quote);
  const [reading, setReading] = useState(false);
  const { status, validUntil, localUpdatedAt } = quote;
  const fate = dotted(
    t(`status.${status}`),
    formats.dateWithYear(status === 'expired' ? validUntil : localUpdatedAt),
  );
  return (
    <>
      <ListRow
        leading={
          status === 'accepted' ? <Icon icon={CircleCheck} color="good" /> : <Icon icon={ReceiptText} />
        }
        title={dotted(kind, total ?? start)}
        detail={fate}
        onPress={() => setReading(true)}
      />
      {reading && (
        <Sheet title={dotted(kind, quote.title)} onClose={() => setReading(false)}>
          <Row justify="between">
            <Text color="muted">{fate}</Text>
            {pdf}
          </Row>
          <QuoteTerms job={job} quote={quote} />
        </Sheet>
      )}
    </>
  );
}
