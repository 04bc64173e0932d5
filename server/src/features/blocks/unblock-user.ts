import type { blocksApi } from '@tradesman/contract/api/blocks';
import { sql } from 'kysely';
import type { Call } from '../../http/route';

/** The two can book again, but the addresses and phone numbers of their earlier jobs stay hidden. */
export async function unblockUser({ db, caller, params }: Call<typeof blocksApi.unblock>): Promise<void> {
  const [customerId, tradespersonId] =
    caller.role === 'customer' ? [caller.id, params.userId] : [params.userId, caller.id];
  await sql`
    with lifted as (
      delete from blocks where blocker_id = ${caller.id} and blocked_id = ${params.userId} returning seq)
    update bookings set was_blocked = true
    where customer_id = ${customerId} and tradesperson_id = ${tradespersonId}
      and not was_blocked and exists (select from lifted)`.execute(db);
}
