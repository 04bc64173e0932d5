import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { dateOf } from '@tradesman/contract/text/local-time';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { LinesCard } from '../lines/lines-card';
import { hasPrice } from './job-stage';

export interface QuoteProps {
  job: Job;
  quote: Quote;
}

/** What a quote says: its lines, its visits and its note. */
export function QuoteTerms({ job, quote }: QuoteProps): ReactNode {
  return (
    <>
      {hasPrice(quote) && <LinesCard priced={quote} />}
      {quote.status === 'open' && <ResultingTotal job={job} {...quote} />}
      <QuoteVisits job={job} quote={quote} />
      {!!quote.note && (
        <Card>
          <Text>{quote.note}</Text>
        </Card>
      )}
    </>
  );
}

export function QuoteVisits({ job, quote }: QuoteProps): ReactNode {
  const formats = useFormats();
  if (quote.visits.length === 0) return null;
  return (
    <Card divided>
      {quote.visits.map(({ localStart, localEnd }) => (
        <ListRow
          key={localStart}
          strong
          icon={Calendar}
          title={formats.shortDate(localStart)}
          detail={formats.zoneNote(localStart, job.timezone)}
          aside={
            <Text variant="small" color="muted" align="right">
              {formats.time(localStart)}–
              {dateOf(localStart) === dateOf(localEnd)
                ? formats.time(localEnd)
                : formats.dateAndTime(localEnd)}
            </Text>
          }
        />
      ))}
    </Card>
  );
}

/** What accepting does to a price that has been agreed already. */
export function ResultingTotal(
  props: { job: Job } & Pick<Quote, 'adds' | 'agreedTotal' | 'currency'>,
): ReactNode {
  const { job, adds, agreedTotal, currency } = props;
  const { t } = useTranslation('quotes', { keyPrefix: 'result' });
  const formats = useFormats();
  if (job.agreedPrice === null || agreedTotal === null) return null;
  return (
    <Banner
      title={t('total', { total: formats.money(agreedTotal, currency) })}
      message={t(adds ? 'adds' : 'replaces', { agreed: formats.money(job.agreedPrice, job.currency) })}
    />
  );
}
