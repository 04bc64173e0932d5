import { Readable } from 'node:stream';
import type { papersApi } from '@tradesman/contract/api/papers';
import { makeZip } from 'client-zip';
import { rowsInPages } from '../../../db/in-pages';
import { asDownload } from '../../../http/download';
import type { Call } from '../../../http/route';
import { PARTY_COLUMN } from '../../jobs/read-jobs';
import { readInvoice } from '../read-invoices';
import { invoicePaper } from './invoice-paper';
import { print } from './print';
import { PAPER_WORDING } from './wording';

type ZipCall = Call<typeof papersApi.allInvoices>;

/** Each PDF is drawn only as the one before it is sent, so a slow reader holds next to nothing. */
export function zipInvoices(call: ZipCall): Readable {
  const content = Readable.from(makeZip(filesOf(call)), { objectMode: false });
  return asDownload(call.reply, { filename: PAPER_WORDING[call.language].archive, content });
}

async function* filesOf({
  db,
  caller,
  now,
}: ZipCall): AsyncIterable<{ name: string; input: Uint8Array; lastModified: string }> {
  const own = db.selectFrom('invoices').select('id').where(PARTY_COLUMN[caller.role], '=', caller.id);
  const uses = new Map<string, number>();
  for await (const id of rowsInPages([own], { show: (row) => row.id })) {
    const invoice = await readInvoice(db, String(id), caller.id, now);
    const { filename, content } = await print(invoicePaper(invoice), caller.id);
    // Two tradespeople can share a name and a number, and many file systems ignore capitals.
    const use = (uses.get(filename.toLowerCase()) ?? 0) + 1;
    uses.set(filename.toLowerCase(), use);
    const name = use === 1 ? filename : filename.replace('.', `_${use}.`);
    yield { name, input: content, lastModified: invoice.createdAt };
  }
}
