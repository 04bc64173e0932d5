import { addDays } from '@tradesman/contract/text/local-time';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnToday } from '../../../data/diary';
import { weekdayOf } from '../../../ui/month-days';
import type { VisitTime } from '../../diary/visit-sheet';

/** Where the picker starts for a job's next visit: the same time on the next working day. */
export function useNextVisit(): (last: VisitTime) => VisitTime {
  const today = useOwnToday();
  const { rules = [], blockedDates = [] } = useOwnAvailability().data ?? {};
  const isWorked = (date: string): boolean =>
    rules.some(({ weekday }) => weekday === weekdayOf(date)) && !blockedDates.includes(date);
  return (last) => {
    const dayAfter = addDays(last.date < today ? today : last.date, 1);
    const week = Array.from({ length: 7 }, (_, days) => addDays(dayAfter, days));
    return { ...last, date: week.find(isWorked) ?? dayAfter };
  };
}
