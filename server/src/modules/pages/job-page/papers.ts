import { HTML } from '@tradesman/contract/api/endpoint';
import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { jobLinksApi } from '@tradesman/contract/api/job-links';
import { renderDeadLink } from '../../../html/dead-link';
import { html, type Html } from '../../../html/html';
import { icon } from '../../../html/icon';
import { asDownload } from '../../../http/download';
import type { Call } from '../../../http/route';
import { invoicePaper } from '../../billing/papers/invoice-paper';
import type { Paper } from '../../billing/papers/paper';
import { print } from '../../billing/papers/print';
import { quotePaper } from '../../billing/papers/quote-paper';
import { readInvoice } from '../../billing/read-invoices';
import { showInvoiceSummary } from '../../jobs/invoice-summaries';
import { openLink, type OpenLink } from '../../jobs/links/open-link';
import type { View } from './link-handler';
import { WORDING } from './wording';

type PaperCall = Call<typeof jobLinksApi.invoicePdf>;

export function invoicesBehind({ job, isForClient }: OpenLink, now: Date): InvoiceSummary[] {
  return isForClient ? job.invoices.map((invoice) => showInvoiceSummary(invoice, now)) : [];
}

export function pdfLink(kind: 'invoices' | 'quotes', id: string, { path, words }: View): Html {
  return html`<a class="link pdf" href="${path}/${kind}/${id}/pdf">${icon('document')}${words.download}</a>`;
}

export const serveLinkedInvoice = paperHandler(async ({ db, params, now }, link) => {
  if (!invoicesBehind(link, now).some(({ id }) => id === params.id)) return undefined;
  return invoicePaper(await readInvoice(db, params.id, link.job.tradesperson.id, now));
});

export const serveLinkedQuote = paperHandler((call, { job }) =>
  quotePaper(call, job, call.params.id, 'customer'),
);

/** A link may be passed on, so its papers leave the client's street out. */
function paperHandler(
  find: (call: PaperCall, link: OpenLink) => Promise<Paper | undefined>,
): (call: PaperCall) => Promise<Buffer | void> {
  return async (call) => {
    const { db, params, reply, language, now } = call;
    const link = await openLink(db, params.token, now);
    const paper = link?.isForClient && (await find(call, link));
    if (!paper) return reply.type(HTML).send(renderDeadLink(reply, language, WORDING[language].ended));

    const { area, tradesperson } = link.job;
    const client = { ...paper.client, address: area };
    reply.headers({ 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex' });
    return asDownload(reply, await print({ ...paper, client }, `the links of ${tradesperson.id}`));
  };
}
