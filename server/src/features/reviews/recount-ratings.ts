import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { refreshListings } from '../search/refresh-listings';

/**
 * Brings the rating, the spread of stars and the search listing into line with the reviews on show.
 * It counts afresh, so they cannot drift. The caller holds the tradespeople's diary locks.
 */
export async function recountRatings(trx: Trx, tradespersonIds: string[], now: Date): Promise<void> {
  const byStars = [1, 2, 3, 4, 5].map((stars) => sql`count(*) filter (where stars = ${sql.lit(stars)})`);
  await sql`
    with counted as (
      select rated.id, shown.* from unnest(${tradespersonIds}::uuid[]) as rated (id), lateral (
        select count(*) as reviews, count(distinct customer_id) as reviewers,
          coalesce(sum(stars), 0) as stars, array[${sql.join(byStars)}] as counts
        from reviews where tradesperson_id = rated.id and not hidden) shown
    ), spread as (
      insert into star_counts select id, counts from counted
      on conflict (tradesperson_id) do update set counts = excluded.counts
    )
    update profiles set rating_sum = stars, rating_count = reviews, reviewer_count = reviewers
    from counted where user_id = counted.id`.execute(trx);
  await refreshListings(trx, tradespersonIds, now);
}
