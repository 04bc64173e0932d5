import type { PlannedVisit } from '@tradesman/contract/api/diary';
import type { JobPlace } from '@tradesman/contract/rules/job-position';
import type { Db } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { readOwnDiary, type OwnDiary } from '../../diary/read-own-diary';
import { readOwnBooking, type StoredBooking } from '../bookings/read-bookings';

interface Plan {
  /** Without the booking that is being moved. */
  diary: OwnDiary;
  place: JobPlace;
  moving: StoredBooking | undefined;
}

/** What is needed to find a time for a new visit, or a new time for a booking. */
export async function readPlan(db: Db, caller: Caller, visit: PlannedVisit, now: Date): Promise<Plan> {
  const moving = visit.bookingId ? await readOwnBooking(db, visit.bookingId, caller) : undefined;
  const { lat = null, lon = null } = moving ?? visit;
  return { diary: await readOwnDiary(db, caller.id, now, moving?.id), place: { lat, lon }, moving };
}
