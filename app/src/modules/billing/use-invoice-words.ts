import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';

interface InvoiceWords {
  /** Its kind and its number. */
  name: string;
  /** Its total or, if it is part paid, what is left. */
  amount: string;
  /** When that is due or, once nothing is, when it was issued. */
  standing: string;
}

export function useInvoiceWords(invoice: InvoiceSummary): InvoiceWords {
  const { t } = useTranslation('invoices');
  const { money, dateWithYear } = useFormats();
  const { kind, deposit, number, total, paid, due, currency, dueDate, issuedOn } = invoice;
  const paper = kind === 'invoice' && deposit ? 'deposit' : kind;
  return {
    name: t(`name.${paper}`, { number }),
    amount: money(due || total, currency),
    standing:
      due > 0
        ? dotted(
            paid > 0 && t('leftOf', { total: money(total, currency) }),
            t('dueOn', { date: dateWithYear(dueDate) }),
          )
        : t('issuedOn', { date: dateWithYear(issuedOn) }),
  };
}
