import type { RateLimit } from '@tradesman/contract/api/endpoint';
import { SECOND, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { sha256 } from './access';
import { ApiError } from './api-error';

/** Counts one use of `key` in the database that all servers share, and refuses it past the limit. */
export async function countAgainstLimit(db: Db, key: string, limit: RateLimit, now: Date): Promise<void> {
  const { rows } = await sql<{ hits: number; endsAt: Date }>`
    insert into rate_limits as counted (key_hash, hits, ends_at)
    values (${sha256(key)}, 1, ${shift(now, limit.seconds * SECOND)})
    on conflict (key_hash) do update set
      hits = case when counted.ends_at > ${now} then counted.hits + 1 else 1 end,
      ends_at = case when counted.ends_at > ${now} then counted.ends_at else excluded.ends_at end
    returning hits, ends_at`.execute(db);
  const [count] = rows;
  if (count && count.hits > limit.max) {
    const retryAfterSeconds = Math.ceil((count.endsAt.getTime() - now.getTime()) / SECOND);
    throw new ApiError('rate_limited', { retryAfterSeconds });
  }
}

export async function forgetOldCounts({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('rateLimits').where('endsAt', '<=', now).execute();
}
