import type { availabilityApi, Clash } from '@tradesman/contract/api/availability';
import type { Page } from '@tradesman/contract/api/paging';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { windowsOn, type Diary } from './free-starts';
import { readDiary, toDiary } from './read-diary';
import { toSlot } from './to-slot';

/** Changing hours cancels nothing, so the tradesperson is shown what they still have to settle. */
export async function listClashes({
  db,
  caller,
  query,
  now,
}: Call<typeof availabilityApi.clashes>): Promise<Page<Clash>> {
  const after = readCursor(query.cursor, z.number()) ?? -Infinity;
  const stored = await readDiary(db, caller.id, now);
  if (!stored) return { items: [], nextCursor: null };
  const coming = await db
    .selectFrom('bookings')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .innerJoin('users', 'users.id', 'jobs.customerId')
    .select([
      'bookings.id as bookingId',
      'serviceName',
      'displayName as customerName',
      'slotStart',
      'slotEnd',
    ])
    .where((is) => is.and({ 'bookings.tradespersonId': caller.id, active: true }))
    .where('slotEnd', '>', now)
    .orderBy('slotStart')
    .execute();

  const diary = toDiary(stored);
  const clashing = coming.flatMap(({ slotStart, slotEnd, ...booking }) => {
    const slot = { start: slotStart.getTime(), end: slotEnd.getTime() };
    const cause = slot.start > after && causeOfClash(diary, slot);
    return cause ? [{ ...booking, ...slot, cause }] : [];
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
