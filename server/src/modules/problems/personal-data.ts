import { sql } from 'kysely';
import { emptyRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { removeOrphanedMessagePhotos } from '../photos/message-photos';
import { photoUrl } from '../photos/photo-url';
import { CUSTOMER_REMAINS, selectProblems, selectProblemsOf } from './read-problems';

/** One problem's at a time, since photos are slow to delete. */
const erasePhotos: EraseStep = async (trx, userId) => {
  const problem = await selectProblems(trx)
    .where((is) => is.or({ customerId: userId, tradespersonId: userId }))
    .where(sql<boolean>`photo_ids <> '{}'`)
    .limit(1)
    .executeTakeFirst();
  if (!problem) return undefined;
  await trx.updateTable('problems').set({ photoIds: [] }).where('id', '=', problem.id).execute();
  await removeOrphanedMessagePhotos(trx, problem.photoIds);
  return 'more';
};

export const personalData: Feature['personalData'] = {
  problems: {
    export: (db, id) =>
      rowsInPages(
        [
          selectProblemsOf(db, { id, role: 'customer' }),
          selectProblemsOf(db, { id, role: 'tradesperson' }).where(CUSTOMER_REMAINS),
        ],
        {
          show: ({ jobId, description, photoIds, status, steps, operatorNote }) => ({
            jobId,
            description,
            photoUrls: photoIds.map(photoUrl),
            status,
            steps,
            operatorNote,
          }),
        },
      ),
    // The words and photos may tell of either party. The other keeps the bare steps.
    erase: [
      erasePhotos,
      emptyRows('problems', ['customerId', 'tradespersonId'], { description: '', operatorNote: null }),
    ],
  },
};
