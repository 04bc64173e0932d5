import { availability, type Availability, type OwnAvailability } from '@tradesman/contract/api/availability';
import { addDays } from '@tradesman/contract/text/local-time';
import { inOrder, USUAL_DAY, withPeriodsOn } from './periods';

// Without its default, so that the question is asked.
export const availabilityForm = availability.extend({ travelKmh: availability.shape.travelKmh.unwrap() });

export function firstAvailability(
  { neverSaved, ...saved }: OwnAvailability,
  today: string,
): Partial<Availability> {
  // Past dates would use up the allowance. Yesterday stays, as it may be today in the tradesperson's zone.
  const yesterday = addDays(today, -1);
  const blockedDates = [...new Set(saved.blockedDates)].filter((date) => date >= yesterday).sort();
  const extraHours = inOrder(saved.extraHours.filter(({ date }) => date >= yesterday));
  if (!neverSaved) return { ...saved, blockedDates, extraHours };
  const rules = withPeriodsOn([1, 2, 3, 4, 5], [USUAL_DAY], []);
  return { ...saved, blockedDates, rules, travelKmh: undefined };
}
