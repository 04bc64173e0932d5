import type { proposalsApi, TimeCheck } from '@tradesman/contract/api/proposals';
import { minuteOfDay } from '@tradesman/contract/rules/working-hours';
import type { Call } from '../../../http/route';
import { dayOfDate, zoneNamed } from '../../../time/zone';
import { causeOfClash } from '../../diary/cause-of-clash';
import { readDiary, toDiary } from '../../diary/read-diary';
import { toSlot } from '../../diary/to-slot';
import { refusalOfChosenTime } from '../bookings/chosen-times';
import { readOwnBooking } from '../bookings/read-bookings';
import { movedTo } from './check-terms';

export async function checkTime({
  db,
  caller,
  params,
  query,
  now,
}: Call<typeof proposalsApi.checkTime>): Promise<TimeCheck> {
  const booking = await readOwnBooking(db, params.id, caller);
  const zone = zoneNamed(booking.timezone);
  const start = zone.instantOf(dayOfDate(query.date), minuteOfDay(query.startTime));
  const moved = { ...booking, ...movedTo(booking, start) };
  const end = moved.slotEnd.getTime();

  const refusal = await refusalOfChosenTime(db, moved, now);
  const diary = await readDiary(db, caller.id, now, booking.id);
  const clash = diary && causeOfClash(toDiary(diary), { start, end, lat: booking.lat, lon: booking.lon });
  return {
    ...toSlot(zone, start, end),
    refusal: refusal?.details.message?.[booking.tradesperson.language] ?? null,
    clash: clash ?? null,
  };
}
