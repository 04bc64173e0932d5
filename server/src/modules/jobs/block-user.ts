import type { blocksApi } from '@tradesman/contract/api/blocks';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { changeDiary } from '../../db/change-diary';
import type { Call } from '../../http/route';
import { addBlock } from '../people/blocks/blocks';
import { callOffWork } from './call-off-work';
import { PARTY_COLUMN } from './read-jobs';

/** Lifting the block lets the two book again, but brings back nothing that it did to their jobs. */
export function blockUser(call: Call<typeof blocksApi.block>): Promise<void> {
  const { caller, now } = call;
  const otherId = call.params.userId;
  return changeDiary(call, caller.id, async (trx, alsoChange) => {
    await callOffWork(trx, alsoChange, { cause: 'block', user: caller, otherId }, now);
    await addBlock(trx, caller.id, otherId, now);
    await trx
      .updateTable('jobs')
      .set({ contactEnded: true })
      .where(PARTY_COLUMN[caller.role], '=', caller.id)
      .where(PARTY_COLUMN[otherParty(caller.role)], '=', otherId)
      .where('contactEnded', '=', false)
      .execute();
  });
}
