import { sql, type Expression, type Selectable } from 'kysely';
import type { Db, Tables } from '../../../db/schema';

// prettier-ignore
export const QUOTE_COLUMNS = [
  'id', 'jobId', 'title', 'note', 'currency', 'pricesIncludeTax', 'lines', 'visits', 'lookOnly', 'adds', 'agreedTotal',
  'status', 'newDatesAsked', 'awaitsDates', 'streetShared', 'expiresAt', 'createdAt', 'updatedAt',
] as const;

export interface StoredQuote extends Pick<Selectable<Tables['quotes']>, (typeof QUOTE_COLUMNS)[number]> {
  /** It is open, and an active booking has taken part of one of its visits. */
  overlaps: boolean;
  proposed?: boolean;
}

/** Of the query's row of `quotes`. A proposed price that outlives its visit keeps its id. */
export const WAS_PROPOSED = sql<boolean>`(select count(*) > 0 from proposals where proposals.id = quotes.id)`;

const OVERLAPS = sql<boolean>`quotes.status = 'open' and exists (
  select from jsonb_to_recordset(visits) as visit (start timestamptz, "end" timestamptz), bookings
  where bookings.tradesperson_id = quotes.tradesperson_id and bookings.active
    and tstzrange(slot_start, slot_end) && tstzrange(visit.start, visit."end"))`;

export async function readQuotes(db: Db, jobIds: Expression<string>, now: Date): Promise<StoredQuote[]> {
  const quotes = await db
    .selectFrom('quotes')
    .select([...QUOTE_COLUMNS, OVERLAPS.as('overlaps'), WAS_PROPOSED.as('proposed')])
    .where('jobId', '=', jobIds)
    .orderBy('seq')
    .execute();
  return quotes.map((quote) =>
    quote.status === 'open' && quote.expiresAt <= now ? { ...quote, status: 'expired' } : quote,
  );
}
