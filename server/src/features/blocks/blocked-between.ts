import { sql, type Expression, type RawBuilder } from 'kysely';

type UserId = string | Expression<string>;

export function hasBlocked(blocker: UserId, blocked: UserId): RawBuilder<boolean> {
  return sql`exists (select from blocks where blocker_id = ${blocker} and blocked_id = ${blocked})`;
}

/** Whether either of the two has blocked the other. */
export function blockedBetween(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
}
