import type { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { Call } from '../../http/route';
import { detachJobPhoto } from '../jobs/job-content';
import { takeBackMessagePhoto } from '../messages/message-content';
import { deleteSentPhoto } from '../photos/deleted-photos';
import { detachProblemPhoto } from '../problems/problem-content';

export function deletePhoto({ db, caller, params }: Call<typeof dataRightsApi.deletePhoto>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // First, since it waits for any message or problem that is being written with this photo.
    await deleteSentPhoto(trx, { id: params.id, ownerId: caller.id });
    for (const detach of [detachJobPhoto, takeBackMessagePhoto, detachProblemPhoto])
      await detach(trx, { id: params.id, author: caller });
  });
}
