import type { Trx } from '../../db/schema';
import type { StoredProblem } from '../problems/read-problems';

/** A problem has a report while it is with the operators. Whoever sent it there, it is the customer's complaint. */
export async function queueProblem(trx: Trx, problem: StoredProblem, now: Date): Promise<void> {
  const target = { kind: 'problem', targetId: problem.id } as const;
  if (problem.status !== 'referred') {
    await trx
      .deleteFrom('reports')
      .where((is) => is.and(target))
      .execute();
    return;
  }
  await trx
    .insertInto('reports')
    .values({
      ...target,
      reporterId: problem.customerId,
      subjectId: problem.tradespersonId,
      otherPartyId: problem.customerId,
      reason: 'other',
      excerpt: problem.description,
      photoIds: problem.photoIds,
      createdAt: now,
    })
    .execute();
}
