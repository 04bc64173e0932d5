import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';

/** Search copies `checked_until` into the listing and holds it against the clock, so a badge lapses by itself. */
export async function refreshBadge(trx: Trx, tradespersonId: string): Promise<void> {
  await sql`
    update profiles set checked_until = (
      select max(lapses_at) from qualifications where tradesperson_id = user_id and checked_on is not null)
    where user_id = ${tradespersonId}`.execute(trx);
}
