import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import { qrOutline } from '@tradesman/contract/look/qr-code';
import type { Db } from '../../../db/schema';
import { html, type Content, type Html } from '../../../html/html';
import { kindInWords } from '../../billing/papers/invoice-paper';
import { sayPayment, type PaymentInWords } from '../../billing/papers/say-payment';
import { PAPER_WORDING } from '../../billing/papers/wording';
import { readInvoice } from '../../billing/read-invoices';
import { badge } from './badge';
import type { View } from './link-handler';
import { invoicesBehind, pdfLink } from './papers';

const TONES = { unpaid: 'waiting', overdue: 'danger', paid: 'good', credited: 'muted' } as const;

// Keeps the page light. Any others say how to pay in their PDFs.
const MOST_WITH_WAYS_TO_PAY = 3;

/** Those with something to pay, the earliest due first, and the rest, latest first. */
export async function invoiceSections(db: Db, view: View): Promise<Record<'unpaid' | 'settled', Content>> {
  const { job, now, formats } = view;
  const invoices = invoicesBehind(view, now);
  const owing = invoices.filter(({ due }) => due > 0).sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const unpaid: Html[] = [];
  for (const invoice of owing) {
    const whole =
      unpaid.length < MOST_WITH_WAYS_TO_PAY && (await readInvoice(db, invoice.id, job.tradesperson.id, now));
    unpaid.push(invoiceSection(invoice, whole ? sayPayment(whole, formats) : null, view));
  }
  const settled = invoices.filter(({ due }) => due === 0).reverse();
  return { unpaid, settled: settled.map((invoice) => invoiceSection(invoice, null, view)) };
}

function invoiceSection(invoice: InvoiceSummary, payment: PaymentInWords | null, view: View): Html {
  const { id, kind, number, status, total, currency, issuedOn } = invoice;
  const { words, formats } = view;
  return html`<section>
    <div class="row wrap between">
      <h2>${kindInWords(invoice, formats.language)} ${number}</h2>
      ${kind === 'invoice' && badge(TONES[status], words.invoiceStatus[status])}
    </div>
    <div class="card divided">
      <p class="row wrap between">
        <span class="title">${formats.exactMoney(total, currency)}</span>
        <span class="small">${formats.dateWithYear(issuedOn)}</span>
      </p>
      ${payment && howToPay(payment, view)}
    </div>
    ${pdfLink('invoices', id, view)}
  </section>`;
}

function howToPay({ request, alreadyPaid, details, note, link, code }: PaymentInWords, view: View): Html {
  return html`<div class="stack">
    <b>${request}</b>
    ${[
      alreadyPaid && html`<p class="small">${alreadyPaid}</p>`,
      link && html`<a class="button" href="${link.url}" rel="noreferrer nofollow">${link.label}</a>`,
      details.map(
        ([label, value]) =>
          html`<dl>
            <dt class="small">${label}</dt>
            <dd class="to-copy">${value}</dd>
          </dl>`,
      ),
      note && html`<p class="lines" dir="auto">${note.trim()}</p>`,
      code && transferCode(code, view),
    ]}
  </div>`;
}

function transferCode(code: boolean[][], { formats }: View): Html {
  const { viewBox, path } = qrOutline(code);
  return html`<figure class="stack">
    <svg class="code" viewBox="${viewBox}" aria-hidden="true"><path d="${path}" /></svg>
    <figcaption class="small">${PAPER_WORDING[formats.language].scan}</figcaption>
  </figure>`;
}
