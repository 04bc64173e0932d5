import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../db/expressions';

/** Whether the tradesperson has agreed beforehand to this customer's requests. A guest has no id. */
export function confirmsAtOnce(
  tradespersonId: IdOrColumn,
  customerId: string | undefined,
): RawBuilder<boolean> {
  return sql`exists (
    select from availability hours
    where hours.tradesperson_id = ${tradespersonId} and (auto_confirm = 'everyone' or auto_confirm = 'trusted' and (
      select trusted from clients
      where clients.tradesperson_id = hours.tradesperson_id and clients.user_id = ${customerId ?? null})))`;
}
