import { shift } from '@tradesman/contract/rules/durations';
import { anyOf } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import type { SharedPhones } from '../../people/clients/client-phone';
import { BOOKINGS_PER_STATEMENT, selectBookings } from '../bookings/read-bookings';
import { SHARED_AFTERWARDS, showJob } from '../show-job';

/** `people` lies below this module, so it is handed the way to ask what a client's bookings show. */
export function withSharedPhones<Call extends { now: Date }, Answer>(
  handle: (call: Call & SharedPhones) => Promise<Answer>,
): (call: Call) => Promise<Answer> {
  return (call) => handle({ ...call, findSharedPhones: (db, ids) => findSharedPhones(db, ids, call.now) });
}

async function findSharedPhones(db: Db, clientIds: string[], now: Date): Promise<Map<string, string>> {
  if (clientIds.length === 0) return new Map();
  const bookings = await selectBookings(db)
    .where('clientId', '=', anyOf(clientIds))
    .where('jobs.customerId', 'is not', null)
    .where('slotEnd', '>', shift(now, -SHARED_AFTERWARDS))
    .orderBy('slotEnd', 'desc')
    .limit(BOOKINGS_PER_STATEMENT)
    .execute();
  return new Map(
    bookings.flatMap((booking) => {
      const { phone } = showJob(booking, [booking], 'tradesperson', now).customer;
      return phone ? [[booking.clientId, phone]] : [];
    }),
  );
}
