import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Db } from '../../db/schema';
import { evidenceOf } from './make-report';
import { readAllReviews } from './read-content';

const SUSPECT_IN_A_WEEK = 5;
const SUSPECT_FOR_ONE_TRADESPERSON = 10;

/** Reports the author of a new review if they have left too many since an operator last looked at them. */
export async function reportReviewPattern(
  db: Db,
  { customerId, tradespersonId }: { customerId: string; tradespersonId: string },
  now: Date,
): Promise<void> {
  const lastLook = await db
    .selectFrom('operatorActions')
    .select('createdAt')
    .where((where) => where.and({ subjectId: customerId, targetId: customerId, reporterId: null }))
    .where('action', 'in', ['report_upheld', 'report_dismissed'])
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  const { thisWeek, forThisOne } = await db
    .selectFrom('reviews')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('createdAt', '>', shift(now, -7 * DAY))
        .as('thisWeek'),
      fn.countAll<number>().filterWhere('tradespersonId', '=', tradespersonId).as('forThisOne'),
    ])
    .where((where) => where.and({ customerId, hidden: false }))
    .where('createdAt', '>', lastLook?.createdAt ?? new Date(0))
    .executeTakeFirstOrThrow();
  if (thisWeek < SUSPECT_IN_A_WEEK && forThisOne < SUSPECT_FOR_ONE_TRADESPERSON) return;

  const content = await readAllReviews(db, { targetId: customerId, viewerId: tradespersonId }, now);
  if (!content) return;
  const evidence = evidenceOf(content);
  await db
    .insertInto('reports')
    .values({ ...evidence, kind: 'review_pattern', targetId: customerId, reason: 'fraud', createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'targetId']).where('reporterId', 'is', null).doUpdateSet(evidence),
    )
    .execute();
}
