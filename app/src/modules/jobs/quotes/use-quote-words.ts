import type { Quote } from '@tradesman/contract/api/jobs';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { dateOf } from '@tradesman/contract/text/local-time';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { hasPrice } from './job-stage';

interface QuoteWords {
  /** Quote, Extra work, Visit to look… */
  kind: string;
  total: string | undefined;
  /** Mon 8 Mar */
  start: string | undefined;
  /** 3 days, or 2 h within one day. */
  length: string | undefined;
  /** All of them but the kind, on one line. */
  terms: string;
}

export function countDays({ visits }: Quote): number {
  return new Set(visits.map(({ localStart }) => dateOf(localStart))).size;
}

function kindOf(quote: Quote): 'look' | 'visits' | 'extra' | 'quote' {
  if (quote.lookOnly) return 'look';
  if (!hasPrice(quote)) return 'visits';
  return quote.adds ? 'extra' : 'quote';
}

export function useQuoteWords(): (quote: Quote) => QuoteWords {
  const { t } = useTranslation('quotes');
  const formats = useFormats();
  return (quote) => {
    const { visits } = quote;
    const [kind, days] = [kindOf(quote), countDays(quote)];
    const minutes = visits.reduce((sum, visit) => sum + minutesBetween(visit.start, visit.end), 0);
    const total = hasPrice(quote) ? formats.money(quote.total, quote.currency) : undefined;
    const start = visits[0] && formats.shortDate(visits[0].localStart);
    const length = start && (days > 1 ? t('days', { days }) : formats.duration(minutes));
    return {
      kind: t(`kind.${kind}`, { count: visits.length }),
      total,
      start,
      length,
      terms: dotted(total, start, length),
    };
  };
}
