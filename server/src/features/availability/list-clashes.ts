import type { availabilityApi, Clash } from '@tradesman/contract/api/availability';
import type { Page } from '@tradesman/contract/api/paging';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { windowsOn, type Diary } from './free-starts';
import { storedDiary, toDiary, type StoredDiary } from './read-diary';
import { toSlot } from './to-slot';

type Job = Interval & Pick<Clash, 'bookingId' | 'serviceName' | 'customerName'>;

/** Changing hours cancels nothing, so the tradesperson is shown what they still have to settle. */
export async function listClashes({
  db,
  caller,
  query,
  now,
}: Call<typeof availabilityApi.clashes>): Promise<Page<Clash>> {
  const after = readCursor(query.cursor, z.number()) ?? -Infinity;
  const { rows } = await sql<{ stored: StoredDiary | null; jobs: Job[] }>`
    select ${storedDiary(caller.id, now)} as stored,
      to_json(array(
        select json_build_object(
          'bookingId', bookings.id, 'serviceName', service_name, 'customerName', display_name,
          'start', date_part('epoch', slot_start) * 1000, 'end', date_part('epoch', slot_end) * 1000)
        from bookings join users on users.id = customer_id
        where tradesperson_id = ${caller.id} and active and slot_end > ${now}
        order by slot_start)) as jobs`.execute(db);
  const [found] = rows;
  if (!found?.stored) return { items: [], nextCursor: null };

  const diary = toDiary(found.stored);
  const clashing = found.jobs.flatMap((job) => {
    const cause = job.start > after && causeOfClash(diary, job);
    return cause ? [{ ...job, cause }] : [];
  });
  return toPage(
    clashing,
    query.limit,
    (job) => job.start,
    (job) => ({ ...job, ...toSlot(diary.zone, job.start, job.end) }),
  );
}

function causeOfClash(diary: Diary, { start, end }: Interval): Clash['cause'] | undefined {
  const day = diary.zone.dayOf(start);
  if (diary.blockedDays.has(day)) return 'blocked_date';
  if (diary.busyTimes.some((busy) => busy.start < end && start < busy.end)) return 'busy_time';
  const fits = windowsOn(diary, day).some((window) => window.start <= start && end <= window.end);
  return fits ? undefined : 'outside_hours';
}
