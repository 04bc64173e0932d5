import { busyTimeApi } from '@tradesman/contract/api/busy-time';
import { weekdayOf } from '@tradesman/server/time/zone';
import { visitFrom } from '../trade-habits';
import { at, nthOf, type Stage, type Story } from './stage';
import { addOwnJob, book, review, someDoor, work } from './steps';

type Entry = (stage: Stage, day: number) => Story;

const SMALL_JOBS = [
  'Fit an outside tap',
  'Bleed the radiators',
  'Descale the water heater',
  'Plumb in a dishwasher',
  'Replace a cistern',
];
const LONG_JOBS = ['Refit the shower room', 'Replace the lead pipes', 'Move the kitchen sink'];

/** Long enough ago to lie low in the inbox. */
const arrangedAt = ({ today }: Stage, day: number, hour: number): Date => at(Math.min(day, today) - 5, hour);

const booked = (hour: number): Entry =>
  async function* (stage, day) {
    const { plumber: tradesperson, neighbour } = stage;
    const nth = 7 * day + Math.floor(hour);
    const customer = neighbour(nth);
    yield arrangedAt(stage, day, hour);
    const wish = { customer, tradesperson, service: nth, door: someDoor(nth), day, hour, lastDay: day };
    const booking = yield* book(stage, wish);
    yield* work(tradesperson, booking);
    if (hour < 12) return;
    yield at(day, 19.5);
    await review(customer, booking);
  };

const own = (hour: number, hours: number, days = 1): Entry =>
  async function* (stage, day) {
    const title = nthOf(days > 1 ? LONG_JOBS : SMALL_JOBS, day);
    const visits = Array.from({ length: days }, (_, later) => visitFrom(at(day + later, hour), hours));
    const job = await addOwnJob(stage, { client: day, title, visits }, arrangedAt(stage, day, hour));
    for (const visit of job.bookings) yield* work(stage.plumber, visit);
  };

const busy = (hour: number, hours: number, note: string): Entry =>
  async function* (stage, day) {
    const enteredAt = arrangedAt(stage, day, hour);
    yield enteredAt;
    await stage.plumber.send(
      busyTimeApi.add,
      { body: { ...visitFrom(at(day, hour), hours), note } },
      enteredAt,
    );
  };

/** From Sunday. Each working day keeps some time free to book. */
const WEEK: Entry[][] = [
  [busy(12, 3, 'Family lunch')],
  [booked(9), own(11.25, 0.75), booked(14)],
  [own(8, 4, 3), booked(14)],
  [busy(13, 1, 'Collect parts'), booked(14.5)],
  [booked(14)],
  [booked(9), own(11.25, 0.75), busy(16.5, 1.5, 'School run')],
  [own(9.5, 1.5)],
];

/** What fills one day of the plumber's diary. */
export function diaryDay(stage: Stage, day: number): Story[] {
  return nthOf(WEEK, weekdayOf(day)).map((entry) => entry(stage, day));
}

/** From this week's Monday to a week from today. */
export function daysToFill({ today }: Stage): number[] {
  const monday = today - weekdayOf(today - 1);
  return Array.from({ length: today + 8 - monday }, (_, later) => monday + later);
}
