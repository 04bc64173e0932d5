import type { LogbookAddress } from '@tradesman/contract/api/logbook';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { addressLabelOf } from '../../people/account/address-label';
import { isSameDoor, readDoor, type Door, type ReadDoor } from '../../places/same-door';

/** One door, however it was typed. Its id is its first job's. */
export interface Home extends LogbookAddress {
  jobIds: string[];
  hasPastJob: boolean;
}

type Spelling = Door & Pick<Home, 'label' | 'jobIds' | 'hasPastJob'>;

/** Where a customer's jobs are, the earliest first. A tradesperson has none, since most are hidden from them. */
export async function readHomes(db: Db, { id, role }: Caller): Promise<Home[]> {
  if (role !== 'customer') return [];
  const label = addressLabelOf(id, {
    addressLine: sql`typed.address_line`,
    flat: sql`typed.flat`,
    lat: sql`typed.lat`,
    lon: sql`typed.lon`,
  });
  const { rows } = await sql<Spelling>`
    select address_line, flat, lat, lon, job_ids, has_past_job, ${label} as label from (
      select address_line, flat, lat, lon, array_agg(id order by jobs.seq) as job_ids, min(jobs.seq) as first,
        count((select job_id from logbook_entries where job_id = jobs.id)) > 0 as has_past_job
      from jobs where customer_id = ${id} and address_line is not null
      group by address_line, flat, lat, lon) as typed
    order by first`.execute(db);

  const homes: (Home & ReadDoor)[] = [];
  for (const spelling of rows.map((row) => readDoor(row))) {
    const home = homes.find((known) => isSameDoor(known, spelling));
    if (!home) {
      homes.push({ ...spelling, id: spelling.jobIds[0] ?? '' });
      continue;
    }
    home.jobIds.push(...spelling.jobIds);
    home.hasPastJob ||= spelling.hasPastJob;
    home.label ??= spelling.label;
    // Once it has a flat, it takes no other.
    if (!home.unit) [home.flat, home.unit] = [spelling.flat, spelling.unit];
  }
  return homes;
}

export function homeOf(homes: Home[], jobId: string): Home | undefined {
  return homes.find(({ jobIds }) => jobIds.includes(jobId));
}
