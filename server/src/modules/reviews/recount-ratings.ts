import { sql } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { saveRatings } from '../people/tradespeople/ratings';

const BY_STARS = [1, 2, 3, 4, 5].map((stars) => sql`count(*) filter (where stars = ${sql.lit(stars)})`);

/** Counts the reviews on show afresh, so that a rating cannot drift from them. Call it inside `changeDiary`. */
export async function recountRatings(trx: Trx, tradespersonIds: string[]): Promise<void> {
  if (tradespersonIds.length === 0) return;
  const ratings = await trx
    .selectFrom('users')
    .leftJoin('reviews', (join) => join.onRef('tradespersonId', '=', 'users.id').on('hidden', '=', false))
    .select(({ fn }) => [
      'users.id',
      fn.count<number>('stars').as('reviews'),
      fn.count<number>('customerId').distinct().as('reviewers'),
      fn.coalesce(fn.sum<number>('stars'), sql.lit(0)).as('stars'),
      sql<number[]>`array[${sql.join(BY_STARS)}]::int[]`.as('counts'),
    ])
    .where('users.id', '=', anyOf(tradespersonIds))
    .groupBy('users.id')
    .execute();
  await saveRatings(trx, ratings);
  await trx
    .insertInto('starCounts')
    .values(ratings.map(({ id, counts }) => ({ tradespersonId: id, counts })))
    .onConflict((conflict) =>
      conflict.column('tradespersonId').doUpdateSet((eb) => ({ counts: eb.ref('excluded.counts') })),
    )
    .execute();
}
