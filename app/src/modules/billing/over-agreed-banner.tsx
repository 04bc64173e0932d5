import type { Invoice } from '@tradesman/contract/api/invoices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';

export function OverAgreedBanner({
  over,
  currency,
}: {
  over: Invoice['overAgreed'];
  currency: string;
}): ReactNode {
  const { t } = useTranslation('invoices');
  const { money } = useFormats();
  if (!over) return null;
  const amounts = { invoiced: money(over.invoiced, currency), agreed: money(over.agreed, currency) };
  return <Banner tone="waiting" message={t('overAgreed', amounts)} />;
}
