import type { quotesApi, UsualPrices } from '@tradesman/contract/api/quotes';
import type { PricedLines } from '@tradesman/contract/rules/totals';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import type { Call } from '../../../http/route';
import { WAS_PROPOSED } from './read-quotes';

const READ_OF_EACH_KIND = 50;
const LINES_GIVEN = 200;
const HAS_WORDS = /[\p{L}\p{N}]/u;

interface Paper extends PricedLines {
  createdAt: Date;
  /** The job's price then decided whether its prices include tax, and not a habit. */
  startedFromPrice?: boolean;
}

export async function readUsualPrices({
  db,
  caller,
}: Call<typeof quotesApi.usualPrices>): Promise<UsualPrices> {
  const papers = [...(await latestInvoices(db, caller.id)), ...(await latestQuotes(db, caller.id))].sort(
    (a, b) => b.createdAt.getTime() - a.createdAt.getTime(),
  );

  const lines = new Map<string, UsualPrices['lines'][number]>();
  for (const paper of papers)
    for (const line of paper.lines) {
      const name = line.description.toLowerCase();
      // A purge or a removal leaves only a dash.
      if (HAS_WORDS.test(name) && !lines.has(name)) lines.set(name, { ...line, currency: paper.currency });
    }

  const [latest] = papers;
  if (!latest) return { latest: null, lines: [] };
  const taxRate = latest.lines.find((line) => line.taxRate > 0)?.taxRate ?? 0;
  const { pricesIncludeTax } = papers.find(({ startedFromPrice }) => !startedFromPrice) ?? latest;
  return {
    latest: { currency: latest.currency, pricesIncludeTax, taxRate },
    lines: [...lines.values()].slice(0, LINES_GIVEN),
  };
}

function latestQuotes(db: Db, tradespersonId: string): Promise<Paper[]> {
  return db
    .selectFrom('quotes')
    .leftJoin('enquiries', 'enquiries.jobId', 'quotes.jobId')
    .select(['currency', 'pricesIncludeTax', 'lines', 'quotes.createdAt'])
    .where('quotes.tradespersonId', '=', tradespersonId)
    .where(sql<boolean>`lines <> '[]' and not ${WAS_PROPOSED}`)
    // An urgent call has prices of its own.
    .where('urgent', 'is not', true)
    .orderBy('quotes.seq', 'desc')
    .limit(READ_OF_EACH_KIND)
    .execute();
}

/** Without deposits and the lines that deduct them, which suit no other job. */
async function latestInvoices(db: Db, tradespersonId: string): Promise<Paper[]> {
  const invoices = await db
    .selectFrom('invoices')
    .innerJoin('jobs', 'jobs.id', 'invoices.jobId')
    .select(['invoices.currency', 'pricesIncludeTax', 'lines', 'invoices.createdAt'])
    .select(sql<boolean>`coalesce(agreed_price, price_from) is not null`.as('startedFromPrice'))
    .where('invoices.tradespersonId', '=', tradespersonId)
    .where('invoices.kind', '=', 'invoice')
    .where('deposit', '=', false)
    .orderBy('invoices.seq', 'desc')
    .limit(READ_OF_EACH_KIND)
    .execute();
  return invoices.map((invoice) => ({
    ...invoice,
    lines: invoice.lines.filter(({ unitPrice }) => unitPrice >= 0),
  }));
}
