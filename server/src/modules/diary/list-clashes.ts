import type { availabilityApi, Clash } from '@tradesman/contract/api/availability';
import type { Page } from '@tradesman/contract/api/paging';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { CLIENT_NAME } from '../people/clients/clients';
import { causeOfClash } from './cause-of-clash';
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
    .innerJoin('clients', 'clients.id', 'clientId')
    .select([
      'bookings.id as bookingId',
      'serviceName',
      'jobs.customerId',
      CLIENT_NAME.as('customerName'),
      'slotStart',
      'slotEnd',
      'jobs.lat',
      'jobs.lon',
    ])
    .where((is) => is.and({ 'bookings.tradespersonId': caller.id, active: true }))
    .where('slotEnd', '>', now)
    .orderBy('slotStart')
    .execute();

  const diary = toDiary(stored);
  const clashing = coming.flatMap(({ slotStart, slotEnd, lat, lon, ...booking }) => {
    const slot = { start: slotStart.getTime(), end: slotEnd.getTime() };
    const cause = slot.start > after && causeOfClash(diary, { ...slot, lat, lon });
    // They put it there themselves.
    if (cause === 'outside_hours' && booking.customerId === null) return [];
    return cause ? [{ ...booking, ...slot, cause }] : [];
  });
  return toPage(
    clashing,
    query.limit,
    (job) => job.start,
    (job) => ({ ...job, ...toSlot(diary.zone, job.start, job.end) }),
  );
}
