import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';

/** Of the query's row of `profiles`. Null without reviews. */
export const MEAN_RATING = sql<number | null>`rating_sum::float8 / nullif(rating_count, 0)`;

/** As the reviews module has counted them. */
export async function saveRatings(
  trx: Trx,
  ratings: { id: string; stars: number; reviews: number; reviewers: number }[],
): Promise<void> {
  await sql`
    update profiles set rating_sum = stars, rating_count = reviews, reviewer_count = reviewers
    from json_to_recordset(${JSON.stringify(ratings)}) as rating (id uuid, stars int, reviews int, reviewers int)
    where user_id = rating.id`.execute(trx);
}
