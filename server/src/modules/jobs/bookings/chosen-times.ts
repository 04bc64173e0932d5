import type { Visit } from '@tradesman/contract/api/own-jobs';
import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import { isUrgentCall, type EnquiryStatus } from '@tradesman/contract/rules/enquiries';
import { AN_URGENT_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db } from '../../../db/schema';
import { ApiError, invalidField } from '../../../http/api-error';
import { zoneNamed } from '../../../time/zone';
import type { StoredJob } from '../read-jobs';
import type { Slot } from './write-bookings';

const MAX_VISITS_OF_A_JOB = 200;
const MAX_OPEN_VISITS = 3000;

export const TIME_HAS_PASSED: Translated = {
  en: 'That time has passed. Choose a later one.',
  fr: 'Cette heure est passée. Choisissez-en une plus tardive.',
};
const TOO_FAR_AHEAD: Translated = {
  en: 'Choose a time within the next year.',
  fr: 'Choisissez une date dans les douze prochains mois.',
};
const OVERLAPS: Translated = {
  en: 'Another booking takes up part of that time.',
  fr: 'Une autre réservation occupe une partie de ce créneau.',
};

const JOB_IS_FULL: Translated = {
  en: `A job holds ${MAX_VISITS_OF_A_JOB} visits at most. Start a new job.`,
  fr: `Une intervention compte ${MAX_VISITS_OF_A_JOB} rendez-vous au plus. Créez-en une autre.`,
};
const DIARY_IS_FULL: Translated = {
  en: `A diary holds ${MAX_OPEN_VISITS} open visits at most. Complete or cancel some first.`,
  fr: `Un agenda compte ${MAX_OPEN_VISITS} rendez-vous ouverts au plus. Terminez-en ou annulez-en d’abord.`,
};

/** A booking that is being moved has an id, so that it does not clash with itself. */
interface ChosenTime extends Slot {
  id?: string;
  customer: { id: string | null };
  tradesperson: { id: string };
  timezone: string;
  enquiry?: { urgent: boolean; status: EnquiryStatus };
}

export function slotOf({ start, end }: Visit): Slot {
  const toMinute = (instant: string): Date => new Date(Math.floor(Date.parse(instant) / MINUTE) * MINUTE);
  return { slotStart: toMinute(start), slotEnd: toMinute(end) };
}

/** An own job can be entered while it is under way, and an urgent call accepted just after the arrival it offered. */
export function hasPassed(visit: ChosenTime, now: Date): boolean {
  // The extra minute is for the seconds that its start has lost.
  const hasJustBegun = now < shift(visit.slotStart, AN_URGENT_QUOTE_STANDS + MINUTE);
  return (isOwnJob(visit) || (isUrgentCall(visit) && hasJustBegun) ? visit.slotEnd : visit.slotStart) <= now;
}

export async function requireChosenTime(db: Db, visit: ChosenTime, now: Date): Promise<void> {
  const refusal = await refusalOfChosenTime(db, visit, now);
  if (refusal) throw refusal;
}

/** A time that the tradesperson chooses may lie anywhere in the next year, but never over an active booking. */
export async function refusalOfChosenTime(
  db: Db,
  visit: ChosenTime,
  now: Date,
): Promise<ApiError | undefined> {
  const zone = zoneNamed(visit.timezone);
  if (hasPassed(visit, now)) return new ApiError('slot_not_offered', { message: TIME_HAS_PASSED });
  if (zone.dayOf(visit.slotStart.getTime()) > zone.dayOf(now.getTime()) + CHOOSABLE_DAYS_AHEAD)
    return new ApiError('slot_not_offered', { message: TOO_FAR_AHEAD });
  return (await overlapsAnother(db, visit)) ? new ApiError('slot_taken', { message: OVERLAPS }) : undefined;
}

export async function overlapsAnother(
  db: Db,
  { id, tradesperson, slotStart, slotEnd }: ChosenTime,
): Promise<boolean> {
  const other = await db
    .selectFrom('bookings')
    .select('id')
    .where((is) => is.and({ tradespersonId: tradesperson.id, active: true }))
    .where('id', 'is distinct from', id ?? null)
    .where('slotStart', '<', slotEnd)
    .where('slotEnd', '>', slotStart)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

export async function requireRoomForVisits(db: Db, job: StoredJob, more: number): Promise<void> {
  const visits = db.selectFrom('bookings').select(({ fn }) => fn.countAll<number>().as('count'));
  const open = visits.where((is) =>
    is.and([is('tradespersonId', '=', job.tradesperson.id), is.ref('active')]),
  );
  const { ofJob, ofDiary } = await db
    .selectNoFrom([
      visits.where('jobId', '=', job.jobId).$asScalar().as('ofJob'),
      open.$asScalar().as('ofDiary'),
    ])
    .executeTakeFirstOrThrow();
  if (ofJob + more > MAX_VISITS_OF_A_JOB) throw invalidField('visits', JOB_IS_FULL);
  if (ofDiary + more > MAX_OPEN_VISITS) throw invalidField('visits', DIARY_IS_FULL);
}
