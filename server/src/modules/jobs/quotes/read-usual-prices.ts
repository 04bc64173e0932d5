import type { quotesApi, UsualPrices } from '@tradesman/contract/api/quotes';
import { sql } from 'kysely';
import type { Call } from '../../../http/route';

const QUOTES_READ = 50;
const LINES_GIVEN = 200;
const HAS_WORDS = /[\p{L}\p{N}]/u;

export async function readUsualPrices({
  db,
  caller,
}: Call<typeof quotesApi.usualPrices>): Promise<UsualPrices> {
  const quotes = await db
    .selectFrom('quotes')
    .leftJoin('enquiries', 'enquiries.jobId', 'quotes.jobId')
    .select(['currency', 'pricesIncludeTax', 'lines'])
    .where('quotes.tradespersonId', '=', caller.id)
    .where(sql<boolean>`lines <> '[]'`)
    // An urgent call has prices of its own.
    .where('urgent', 'is not', true)
    .orderBy('quotes.seq', 'desc')
    .limit(QUOTES_READ)
    .execute();

  const lines = new Map<string, UsualPrices['lines'][number]>();
  for (const quote of quotes)
    for (const line of quote.lines) {
      const name = line.description.toLowerCase();
      // A purge or a removal leaves only a dash.
      if (HAS_WORDS.test(name) && !lines.has(name)) lines.set(name, { ...line, currency: quote.currency });
    }

  const [latest] = quotes;
  const taxRate = latest?.lines.find((line) => line.taxRate > 0)?.taxRate ?? 0;
  return {
    latest: latest ? { currency: latest.currency, pricesIncludeTax: latest.pricesIncludeTax, taxRate } : null,
    lines: [...lines.values()].slice(0, LINES_GIVEN),
  };
}
