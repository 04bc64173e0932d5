import type { Endpoint, RateLimit } from '@tradesman/contract/api/endpoint';
import { SECOND, shift } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { ApiError } from './api-error';

export interface Count {
  hits: number;
  endsAt: Date;
}

const ONE_READER: RateLimit = { max: 600, seconds: 60 };
const ALLOWANCES_PER_NETWORK = 5;

/** What callers without a token may ask from one address. A mobile network puts many guests behind each. */
export function networkLimitOf({ access, rateLimit }: Endpoint): RateLimit | undefined {
  if (access !== 'guest') return rateLimit;
  const { max, seconds } = rateLimit ?? ONE_READER;
  return { max: max * ALLOWANCES_PER_NETWORK, seconds };
}

/** Counts one use of `key` in the database that all servers share, and refuses it past the limit. */
export async function countAgainstLimit(db: Db, key: string, limit: RateLimit, now: Date): Promise<void> {
  const { rows } = await countUse(sql`select ${key}::text`, limit, now).execute(db);
  for (const count of rows) refusePastLimit(count, limit, now);
}

/** Counts one use if the limit has room for it, and says whether it had. */
export async function takeUse(db: Db, key: string, limit: RateLimit, now: Date): Promise<boolean> {
  const hasRoom = sql`counted.hits < ${limit.max} or counted.ends_at <= ${now}`;
  const { rows } = await countUse(sql`select ${key}::text`, limit, now, hasRoom).execute(db);
  return rows.length > 0;
}

export async function giveUseBack(db: Db, key: string): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('keyHash', '=', hashOf(key))
    .where('hits', '>', 0)
    .execute();
}

/** Zero if the limit has room for one more use. */
export async function secondsUntilRoom(db: Db, key: string, limit: RateLimit, now: Date): Promise<number> {
  const full = await db
    .selectFrom('rateLimits')
    .select('endsAt')
    .where('keyHash', '=', hashOf(key))
    .where('hits', '>=', limit.max)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  return full ? secondsUntil(full.endsAt, now) : 0;
}

export async function forgetCount(db: Db, key: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('keyHash', '=', hashOf(key)).execute();
}

const hashOf = (key: string): RawBuilder<Buffer> => sql`sha256(convert_to(${key}, 'UTF8'))`;

/** The statement that counts, for the key that a query selects. It can ride along in another, and save a round trip. */
export function countUse(
  keyQuery: RawBuilder<unknown>,
  limit: RateLimit,
  now: Date,
  condition = sql`true`,
): RawBuilder<Count> {
  return sql`
    insert into rate_limits as counted (key_hash, hits, ends_at)
    select sha256(convert_to(key, 'UTF8')), 1, ${shift(now, limit.seconds * SECOND)} from (${keyQuery}) as used (key)
    on conflict (key_hash) do update set
      hits = case when counted.ends_at > ${now} then counted.hits + 1 else 1 end,
      ends_at = case when counted.ends_at > ${now} then counted.ends_at else excluded.ends_at end
    where ${condition}
    returning hits, ends_at`;
}

export function refusePastLimit({ hits, endsAt }: Count, limit: RateLimit, now: Date): void {
  if (hits <= limit.max) return;
  throw new ApiError('rate_limited', { retryAfterSeconds: secondsUntil(endsAt, now) });
}

const secondsUntil = (end: Date, now: Date): number => Math.ceil((end.getTime() - now.getTime()) / SECOND);

export async function forgetOldCounts({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('rateLimits').where('endsAt', '<=', now).execute();
}
