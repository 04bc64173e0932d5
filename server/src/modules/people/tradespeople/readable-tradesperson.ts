import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../../http/access';

/** A table that holds the tradesperson if the caller may see their profile, and is empty otherwise. */
export function readableTradesperson(
  tradespersonId: string,
  caller: Caller | null,
): RawBuilder<{ id: string }> {
  const seesSuspended = caller?.isOperator || caller?.id === tradespersonId;
  return sql`(
    select id, display_name, photo_id from users
    where id = ${tradespersonId} and role = 'tradesperson' and deletion_requested_at is null
      and (suspension_reason is null or ${seesSuspended}))`;
}
