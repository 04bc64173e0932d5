import { keyWordsOf } from '@tradesman/contract/rules/logbook-search';
import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import { TRADE_NAMES } from '@tradesman/contract/text/trade-names';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { notFound } from '../../../http/api-error';
import { wordsOf } from '../../places/text/words';
import { homeOf, type Home } from './read-homes';

type Condition = RawBuilder<boolean>;

/** For a query whose rows have `job_id` and `trades`. */
export function isAtAddressAndOfTrade(
  { addressId, trade }: { addressId?: string; trade?: Trade },
  homes: Home[],
): Condition {
  const home = addressId && homeOf(homes, addressId);
  if (addressId && !home) throw notFound();
  const isThere = home ? sql`job_id = any(${home.jobIds})` : sql`true`;
  return sql`${isThere} and ${trade ? sql`${trade} = any(trades)` : sql`true`}`;
}

/** Whether each key word begins a word of the query's `entry`, among those that this viewer can see. */
export async function hasTypedWords(
  db: Db,
  typed: string | undefined,
  { role }: Caller,
): Promise<Condition[]> {
  if (!typed) return [];
  const { rows } = await sql<{ word: string }>`
    select distinct word from string_to_table(plain_words(${keyWordsOf(typed)}), ' ') as word`.execute(db);
  return rows.map(({ word }) => (role === 'customer' ? customerSees(word) : tradespersonSees(word)));
}

function customerSees(word: string): Condition {
  const start = `% ${word}%`;
  return sql`(words like ${start} or trades && ${tradesNamed(word)} or (
    select display_words like ${start} from users where id = entry.tradesperson_id and deletion_requested_at is null))`;
}

/** Not their trade, which every one of their jobs has. */
function tradespersonSees(word: string): Condition {
  const start = `% ${word}%`;
  return sql`(words like ${start} or client_words like ${start})`;
}

function tradesNamed(start: string): Trade[] {
  return TRADES.filter((trade) =>
    Object.values(TRADE_NAMES).some((names) => wordsOf(names[trade]).some((word) => word.startsWith(start))),
  );
}
