import type { QuoteStatus } from '@tradesman/contract/rules/quotes';
import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Tables, Trx } from '../../../db/schema';
import type { StoredJob } from '../read-jobs';
import type { StoredQuote } from './read-quotes';
import { bytesOf } from './room-for-quotes';

export const WORDLESS_QUOTE = {
  title: sql<string | null>`case when title is not null then '—' end`,
  note: null,
  lines: sql<string>`to_jsonb(array(select line || '{"description": "—"}' from jsonb_array_elements(lines) line))`,
};

export async function addQuote(trx: Trx, job: StoredJob, quote: StoredQuote, now: Date): Promise<void> {
  const { overlaps, proposed, lines, visits, ...columns } = quote;
  await replaceOpenQuotes(trx, job.jobId, { price: lines.length > 0, visits: visits.length > 0 }, now);
  await trx
    .insertInto('quotes')
    .values({
      ...columns,
      bytes: bytesOf(quote),
      customerId: job.customer.id,
      tradespersonId: job.tradesperson.id,
      lines: JSON.stringify(lines),
      visits: JSON.stringify(visits),
    })
    .execute();
}

/** A new price replaces the open quote, and new visits an open offer of visits alone. */
export async function replaceOpenQuotes(
  trx: Trx,
  jobId: string,
  newTerms: { price: boolean; visits: boolean },
  now: Date,
): Promise<void> {
  await endOpenQuotes(trx, jobId, 'replaced', now)
    .where(sql<boolean>`case when lines = '[]' then ${newTerms.visits}::boolean else ${newTerms.price} end`)
    .execute();
}

export async function closeQuotes(trx: Trx, jobId: string, now: Date): Promise<void> {
  await endOpenQuotes(trx, jobId, 'closed', now).execute();
  await stopAwaitingDates(trx, jobId);
}

export async function stopAwaitingDates(trx: Trx, jobId: string): Promise<void> {
  await trx
    .updateTable('quotes')
    .set({ awaitsDates: false })
    .where((is) => is.and({ jobId, awaitsDates: true }))
    .execute();
}

function endOpenQuotes(
  trx: Trx,
  jobId: string,
  status: QuoteStatus,
  now: Date,
): UpdateQueryBuilder<Tables, 'quotes', 'quotes', UpdateResult> {
  return trx
    .updateTable('quotes')
    .set({ status: sql`case when expires_at > ${now} then ${status} else 'expired' end`, updatedAt: now })
    .where((is) => is.and({ jobId, status: 'open' }));
}
