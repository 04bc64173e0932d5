import type { UseQueryResult } from '@tanstack/react-query';
import type { Slot } from '@tradesman/contract/api/availability';
import type { BestTime, BestTimes } from '@tradesman/contract/api/diary';
import type { Position } from '@tradesman/contract/rules/distance';
import { useState } from 'react';
import { useBestTimes, useTimeChecks } from '../../../data/planning';
import { dateAndTimeOf, type DateAndTime } from '../../diary/any-time-picker';
import { byStart, useCheckedVisits, type CheckedVisits } from '../../diary/use-checked-visits';
import type { VisitTime } from '../../diary/visit-sheet';

/** The visits of a job that is being added: one of the best times, or any number picked by hand. */
export interface VisitPlan extends CheckedVisits {
  durationMinutes: number;
  position: Position | undefined;
  best: UseQueryResult<BestTimes>;
  chosenBest: BestTime | undefined;
  chooseBest: (time: BestTime) => void;
  /** In order. While there are none, the best times are offered. */
  picked: VisitTime[];
  setPicked: (visits: VisitTime[]) => void;
}

interface JobSoFar {
  /** No time is asked for until then. */
  isReady: boolean;
  durationMinutes: number;
  position: Position | undefined;
  /** The start of a gap that was tapped in the week. */
  gap: DateAndTime | undefined;
}

export function useVisitPlan({ isReady, durationMinutes, position, gap }: JobSoFar): VisitPlan {
  const [bestStart, setBestStart] = useState<string>();
  const [byHand, setByHand] = useState<{ visits: VisitTime[]; usualMinutes: number }>();

  const inGap = isReady && gap && !byHand ? [{ ...gap, durationMinutes }] : [];
  const reachable = useTimeChecks(inGap.map((visit) => ({ ...position, ...visit })))[0]?.data?.reachableFrom;
  const picked = byHand
    ? // A visit follows the job's length, unless it was given one of its own.
      byHand.visits.map((visit) =>
        visit.durationMinutes === byHand.usualMinutes ? { ...visit, durationMinutes } : visit,
      )
    : inGap.map((visit) => (reachable ? { ...dateAndTimeOf(reachable), durationMinutes } : visit));
  const checked = useCheckedVisits(picked, position);

  const best = useBestTimes({ ...position, durationMinutes }, isReady && picked.length === 0);
  const chosenBest = best.data?.items.find(({ start }) => !bestStart || start === bestStart);

  function slots(): Slot[] {
    if (!isReady) return [];
    if (picked.length === 0) return chosenBest ? [chosenBest] : [];
    return checked.slots;
  }

  return {
    ...checked,
    durationMinutes,
    position,
    best,
    chosenBest,
    chooseBest: ({ start }) => setBestStart(start),
    picked,
    setPicked: (visits) => setByHand({ visits: [...visits].sort(byStart), usualMinutes: durationMinutes }),
    slots: slots(),
  };
}
