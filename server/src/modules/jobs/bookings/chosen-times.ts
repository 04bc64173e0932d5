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
interface Chooser {
  id?: string;
  customer: { id: string | null };
  tradesperson: { id: string };
  timezone: string;
  enquiry?: { urgent: boolean; status: EnquiryStatus };
}

type ChosenTime = Chooser & Slot;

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

export async function refusalOfChosenTime(
  db: Db,
  visit: ChosenTime,
  now: Date,
): Promise<ApiError | undefined> {
  return (await refusalsOfChosenTimes(db, visit, [visit], now))[0];
}

/**
 * A time that the tradesperson chooses may lie anywhere in the next year, but never over an active booking, nor over
 * one that comes before it in the list.
 */
export async function refusalsOfChosenTimes(
  db: Db,
  chooser: Chooser,
  slots: Slot[],
  now: Date,
): Promise<(ApiError | undefined)[]> {
  const zone = zoneNamed(chooser.timezone);
  const booked = await readBookedAmong(db, chooser, slots);
  return slots.map(({ slotStart, slotEnd }, index) => {
    if (hasPassed({ ...chooser, slotStart, slotEnd }, now))
      return new ApiError('slot_not_offered', { message: TIME_HAS_PASSED });
    if (zone.dayOf(slotStart.getTime()) > zone.dayOf(now.getTime()) + CHOOSABLE_DAYS_AHEAD)
      return new ApiError('slot_not_offered', { message: TOO_FAR_AHEAD });
    const taken = [...booked, ...slots.slice(0, index)];
    const overlaps = taken.some((other) => other.slotStart < slotEnd && other.slotEnd > slotStart);
    return overlaps ? new ApiError('slot_taken', { message: OVERLAPS }) : undefined;
  });
}

export async function overlapsAnother(db: Db, visit: ChosenTime): Promise<boolean> {
  return (await readBookedAmong(db, visit, [visit])).length > 0;
}

/** The active bookings that take any of the time from the first of these slots to the last. */
async function readBookedAmong(db: Db, { id, tradesperson }: Chooser, slots: Slot[]): Promise<Slot[]> {
  if (slots.length === 0) return [];
  return db
    .selectFrom('bookings')
    .select(['slotStart', 'slotEnd'])
    .where((is) => is.and([is('tradespersonId', '=', tradesperson.id), is.ref('active')]))
    .where('id', 'is distinct from', id ?? null)
    .where('slotStart', '<', new Date(Math.max(...slots.map(({ slotEnd }) => slotEnd.getTime()))))
    .where('slotEnd', '>', new Date(Math.min(...slots.map(({ slotStart }) => slotStart.getTime()))))
    .execute();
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
