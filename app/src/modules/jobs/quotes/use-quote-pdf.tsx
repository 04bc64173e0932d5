import type { Quote } from '@tradesman/contract/api/jobs';
import { dateOf } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { usePdfButton } from '../lines/use-pdf-button';
import { hasPrice } from './job-stage';

/** Call it outside any sheet, whose content does not outlast a visit to the business details. */
export function useQuotePdf(quote: Quote): ReactNode {
  const { t } = useTranslation('invoices');
  const pdf = usePdfButton('quote', quote.id, t('file.quote', { date: dateOf(quote.createdAt) }));
  return hasPrice(quote) && <Button {...pdf} />;
}
