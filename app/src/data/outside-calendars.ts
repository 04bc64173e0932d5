import type { UseQueryResult } from '@tanstack/react-query';
import { outsideCalendarsApi, type OutsideCalendar } from '@tradesman/contract/api/outside-calendars';
import type { Page } from '@tradesman/contract/api/paging';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { useRead } from './use-endpoint';

/** One page holds them all. The server reads them again without saying so. */
export function useOutsideCalendars(): UseQueryResult<Page<OutsideCalendar>> {
  return useRead(outsideCalendarsApi.list, { query: {} }, { refetchInterval: MINUTE });
}
