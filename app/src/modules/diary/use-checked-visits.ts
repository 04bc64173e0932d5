import type { UseQueryResult } from '@tanstack/react-query';
import type { Slot } from '@tradesman/contract/api/availability';
import type { TimeCheck } from '@tradesman/contract/api/diary';
import type { Position } from '@tradesman/contract/rules/distance';
import { useTimeChecks } from '../../data/planning';
import type { DateAndTime } from './any-time-picker';
import type { VisitTime } from './visit-sheet';

export interface CheckedVisits {
  checks: UseQueryResult<TimeCheck>[];
  overlapsEarlier: (index: number) => boolean;
  /** What can be sent. It is empty until every visit has passed its check. */
  slots: Slot[];
}

/** Checks visits that were picked by hand against the diary and each other. They must be in order. */
export function useCheckedVisits(picked: VisitTime[], position: Position | undefined): CheckedVisits {
  const checks = useTimeChecks(picked.map((visit) => ({ ...position, ...visit })));
  function overlapsEarlier(index: number): boolean {
    const start = checks[index]?.data?.start;
    return !!start && checks.slice(0, index).some(({ data }) => !!data && start < data.end);
  }
  const passed = checks.flatMap(({ data }, index) =>
    data && !data.refusal && !overlapsEarlier(index) ? data : [],
  );
  return { checks, overlapsEarlier, slots: passed.length === picked.length ? passed : [] };
}

export function byStart(one: DateAndTime, other: DateAndTime): number {
  return one.date.localeCompare(other.date) || one.startTime.localeCompare(other.startTime);
}
