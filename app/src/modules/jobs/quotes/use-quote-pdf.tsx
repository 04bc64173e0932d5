import type { Quote } from '@tradesman/contract/api/jobs';
import { dateOf } from '@tradesman/contract/text/local-time';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { usePdfButton } from '../lines/use-pdf-button';
import { hasPrice } from './job-stage';

/** Call it outside any sheet, whose content does not outlast a visit to the business details. */
export function useQuotePdf(quote: Quote, look: 'link' | 'icon' = 'link'): ReactNode {
  const { t } = useTranslation('invoices');
  const pdf = usePdfButton('quote', quote.id, t('file.quote', { date: dateOf(quote.createdAt) }));
  if (!hasPrice(quote)) return null;
  if (look === 'link') return <Button {...pdf} />;
  const { label, busy, disabled, onPress } = pdf;
  return (
    <IconButton
      variant="tinted"
      icon={FileDown}
      label={label}
      disabled={busy || disabled}
      onPress={onPress}
    />
  );
}
