import type { UseQueryResult } from '@tanstack/react-query';
import type { Slot } from '@tradesman/contract/api/availability';
import type { BestTime, BestTimes, TimeCheck } from '@tradesman/contract/api/diary';
import type { Position } from '@tradesman/contract/rules/distance';
import { useState } from 'react';
import { useBestTimes, useTimeChecks } from '../../../data/planning';
import { dateAndTimeOf, type DateAndTime } from '../../diary/any-time-picker';
import type { VisitTime } from '../../diary/visit-sheet';

/** The visits of a job that is being added: one of the best times, or any number picked by hand. */
export interface VisitPlan {
  durationMinutes: number;
  position: Position | undefined;
  best: UseQueryResult<BestTimes>;
  chosenBest: BestTime | undefined;
  chooseBest: (time: BestTime) => void;
  /** In order. While there are none, the best times are offered. */
  picked: VisitTime[];
  checks: UseQueryResult<TimeCheck>[];
  setPicked: (visits: VisitTime[]) => void;
  overlapsEarlier: (index: number) => boolean;
  /** What can be sent. It is empty until every visit has passed its check. */
  slots: Slot[];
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
  const checks = useTimeChecks(picked.map((visit) => ({ ...position, ...visit })));

  const best = useBestTimes({ ...position, durationMinutes }, isReady && picked.length === 0);
  const chosenBest = best.data?.items.find(({ start }) => !bestStart || start === bestStart);

  function overlapsEarlier(index: number): boolean {
    const start = checks[index]?.data?.start;
    return !!start && checks.slice(0, index).some(({ data }) => !!data && start < data.end);
  }

  function slots(): Slot[] {
    if (!isReady) return [];
    if (picked.length === 0) return chosenBest ? [chosenBest] : [];
    const passed = checks.flatMap(({ data }, index) =>
      data && !data.refusal && !overlapsEarlier(index) ? data : [],
    );
    return passed.length === picked.length ? passed : [];
  }

  return {
    durationMinutes,
    position,
    best,
    chosenBest,
    chooseBest: ({ start }) => setBestStart(start),
    picked,
    checks,
    setPicked: (visits) => setByHand({ visits: [...visits].sort(byStart), usualMinutes: durationMinutes }),
    overlapsEarlier,
    slots: slots(),
  };
}

function byStart(one: DateAndTime, other: DateAndTime): number {
  return one.date.localeCompare(other.date) || one.startTime.localeCompare(other.startTime);
}
