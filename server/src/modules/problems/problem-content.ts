import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { photoItems, textItems, type DetachPhoto, type Item, type RemoveItem } from '../../user-content';
import { holdsPhoto } from '../photos/held-photos';
import { CUSTOMER_REMAINS, selectProblemsOf } from './read-problems';

/** The customer's words and photos in a job's problems, if this viewer is its tradesperson. */
export async function readProblemItems(db: Db, jobId: string, viewerId: string): Promise<Item[]> {
  const problems = await selectProblemsOf(db, { id: viewerId, role: 'tradesperson' })
    .where('jobId', '=', jobId)
    .where(CUSTOMER_REMAINS)
    .orderBy('seq', 'desc')
    .execute();
  const photoIds = new Set(problems.flatMap((problem) => problem.photoIds));
  return [
    ...problems.flatMap(({ id, description }) => textItems('problem', id, description)),
    ...photoItems('problem_photo', ...photoIds),
  ];
}

export const removeProblemText: RemoveItem = (trx, { id }) =>
  trx.updateTable('problems').set({ description: '' }).where('id', '=', id).execute();

export const detachProblemPhoto: DetachPhoto = (trx, { id, author }) =>
  trx
    .updateTable('problems')
    .set({ photoIds: sql`array_remove(photo_ids, ${id})` })
    .where('customerId', '=', author.id)
    .where(holdsPhoto('problems', id))
    .execute();
