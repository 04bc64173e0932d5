import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoiceChange } from '../../../data/invoices';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';

interface CreditSheetProps {
  invoice: Invoice;
  /** To cancel it, or to issue a corrected one next. */
  purpose: 'credit' | 'correct';
  onIssued: () => void;
  onClose: () => void;
}

export function CreditSheet({ invoice, purpose, onIssued, onClose }: CreditSheetProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { money } = useFormats();
  const credit = useInvoiceChange(invoicesApi.credit, SHOWS_OWN_ERRORS);
  const { id, number, paid, total, currency } = invoice;
  return (
    <RemoveSheet
      title={t(`${purpose}.question`, { number })}
      message={t(`${purpose}.consequence`, { total: money(total, currency) })}
      confirmLabel={t(`${purpose}.confirm`)}
      removal={credit}
      onConfirm={() => credit.mutate({ params: { id } }, { onSuccess: onIssued })}
      onClose={onClose}
    >
      <Banner
        tone="waiting"
        message={paid > 0 && t(`${purpose}.hasPayments`, { paid: money(paid, currency) })}
      />
    </RemoveSheet>
  );
}
