import type { clientsApi } from '@tradesman/contract/api/clients';
import { changeDiary } from '../../../db/change-diary';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { requireClient } from '../../people/clients/clients';
import { mergeRecords } from '../../people/clients/merge-records';

/** The jobs stay the tradesperson's own, so a customer whose record takes them in is shown nothing of them. */
export function mergeClient(call: Call<typeof clientsApi.merge>): Promise<void> {
  const { caller, params, body } = call;
  return changeDiary(call, caller.id, async (trx) => {
    await lockCaller(trx, caller);
    await requireClient(trx, caller.id, params.id);
    await requireClient(trx, caller.id, body.intoId);
    await trx
      .updateTable('jobs')
      .set({ clientId: body.intoId })
      .where((is) => is.and({ clientId: params.id, customerId: null }))
      .execute();
    await mergeRecords(trx, params.id, body.intoId);
    for (const follow of call.afterClientMerge) await follow(trx, params.id, body.intoId);
  });
}
