import { sql, type Expression, type RawBuilder } from 'kysely';

type UserId = string | Expression<string>;

/** Whether either of the two has blocked the other. */
export function blockedBetween(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    or exists (select from blocks where blocker_id = ${other} and blocked_id = ${one}))`;
}
