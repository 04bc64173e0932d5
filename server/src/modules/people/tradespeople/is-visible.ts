import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../../db/expressions';
import { blockedBetween } from '../blocks/blocks';

/** Whether customers can find and book this tradesperson. */
export function isVisible(tradespersonId: IdOrColumn): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from profiles shown join users account on account.id = shown.user_id
    where shown.user_id = ${tradespersonId} and shown.active
      and account.deletion_requested_at is null and account.suspension_reason is null
      and exists (select from services where services.tradesperson_id = shown.user_id))`;
}

/** A guest has no `customerId`, and so no blocks. */
export function isBookableBy(
  tradespersonId: IdOrColumn,
  customerId: IdOrColumn | undefined,
): RawBuilder<boolean> {
  if (!customerId) return isVisible(tradespersonId);
  return sql<boolean>`(${isVisible(tradespersonId)} and not ${blockedBetween(tradespersonId, customerId)})`;
}
