import { sql, type RawBuilder } from 'kysely';
import { isBookableBy } from '../people/tradespeople/is-visible';
import { isSameDoor, readDoor, type Door } from '../places/same-door';

// The expressions here are about the query's rows of `jobs` and `work_records`.

type Site = Omit<Door, 'addressLine'> & { addressLine: string | null };

/** Null while Complete is undone or contested. */
export const LAST_COMPLETED_VISIT: RawBuilder<string | null> = sql`(
  select id from bookings where job_id = jobs.id and status = 'completed' order by slot_start desc limit 1)`;

export const IS_BOOKABLE: RawBuilder<boolean> = sql`(
  jobs.customer_id is null or ${isBookableBy(sql.ref('jobs.tradesperson_id'), sql.ref('jobs.customer_id'))})`;

/**
 * Where the same person has since had the same work booked. It is looked up, so a request costs nothing more, and one
 * that falls through stops counting. Once the service or its tradesperson has gone, anyone of the trade counts near the date.
 */
export const LATER_SITES: RawBuilder<Site[]> = sql`(
  select coalesce(json_agg(site), '[]') from (
    select distinct address_line, flat, lat, lon from jobs again
    where (again.client_id = jobs.client_id or again.customer_id = jobs.customer_id) and again.id <> jobs.id
      and (again.service_id = jobs.service_id
        or lower(again.service_name) = lower(jobs.service_name)
        or again.created_at > due_on - 90 and again.customer_id is not null and again.trades && jobs.trades
          and not (${IS_BOOKABLE} and exists (select from services where id = jobs.service_id)))
      and (select max(slot_start) from bookings where job_id = again.id and (active or status = 'completed'))
        > (select max(slot_start) from bookings where job_id = jobs.id and status = 'completed')
  ) as site)`;

/** A job that the tradesperson entered may have no address, and is then taken to be at the same one. */
export function isBookedAgain({ addressLine, laterSites, ...job }: Site & { laterSites: Site[] }): boolean {
  return laterSites.some(
    (site) =>
      !addressLine ||
      !site.addressLine ||
      isSameDoor(readDoor({ ...job, addressLine }), readDoor({ ...site, addressLine: site.addressLine })),
  );
}
