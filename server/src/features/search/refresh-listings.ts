import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { isVisible } from '../tradespeople/is-visible';

/** Rewrites what search knows of these tradespeople. Call it after the change, holding their diary locks. */
export async function refreshListings(trx: Trx, tradespersonIds: string[], now: Date): Promise<void> {
  await sql`
    with settled as (delete from newly_booked where tradesperson_id = any(${tradespersonIds}))
    delete from listings where tradesperson_id = any(${tradespersonIds})`.execute(trx);
  await sql`
    insert into listings
    select user_id, base_lat, base_lon, service_radius_km, rating_sum::float8 / greatest(rating_count, 1),
      rating_count, trades, ${now}
    from profiles
    where user_id = any(${tradespersonIds}) and ${isVisible(sql.ref('profiles.user_id'))}`.execute(trx);
}
