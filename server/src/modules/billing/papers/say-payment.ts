import type { Invoice } from '@tradesman/contract/api/invoices';
import { QR_OPTIONS } from '@tradesman/contract/look/qr-code';
import type { Formats } from '@tradesman/contract/text/formats';
import { friendlyFormatIBAN } from 'ibantools';
import { encode } from 'uqr';
import { PAPER_WORDING } from './wording';

export interface PaymentInWords {
  /** €120.00 to pay by 21 Jan 2027 */
  request: string;
  alreadyPaid: string | null;
  details: [label: string, value: string][];
  note: string | null;
  link: { label: string; url: string } | null;
  /** The squares of the transfer's QR code, with its clear border. */
  code: boolean[][] | null;
}

/** How to pay what is left, for a PDF or a job's page. Null once nothing is. */
export function sayPayment(invoice: Invoice, formats: Formats): PaymentInWords | null {
  const { number, seller, paid, due, dueDate, currency } = invoice;
  if (due === 0) return null;
  const { iban, paymentNote, paymentUrl, paymentHost, transferCode } = invoice.howToPay ?? {};
  const words = PAPER_WORDING[formats.language];
  const account: PaymentInWords['details'] = [
    [words.accountHolder, seller.legalName],
    ['IBAN', friendlyFormatIBAN(iban ?? '') ?? ''],
  ];
  return {
    request: words.payBy(formats.exactMoney(due, currency), formats.dateWithYear(dueDate)),
    alreadyPaid: paid > 0 ? words.alreadyPaid(formats.exactMoney(paid, currency)) : null,
    details: [...(iban ? account : []), [words.reference, number]],
    note: paymentNote ?? null,
    link: paymentUrl && paymentHost ? { label: words.payOnline(paymentHost), url: paymentUrl } : null,
    code: transferCode ? encode(transferCode, QR_OPTIONS).data : null,
  };
}
