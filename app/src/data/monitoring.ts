import type { UseQueryResult } from '@tanstack/react-query';
import {
  monitoringApi,
  type ClientError,
  type DayFigures,
  type UsageEvent,
} from '@tradesman/contract/api/monitoring';
import { useEffect, useRef } from 'react';
import { useSession } from './session';
import { usePages, useRead, type Pages } from './use-endpoint';

/** Counts one event for each `occasion`, as soon as there is one to count. The occasion stays on the device. */
export function useCountUsage(event: UsageEvent | undefined, occasion = ''): void {
  const { api } = useSession();
  const counted = useRef<string>(undefined);
  useEffect(() => {
    if (!event || counted.current === occasion) return;
    counted.current = occasion;
    api(monitoringApi.countUsage, { body: { event } }).catch(() => {});
  }, [api, event, occasion]);
}

export function useClientErrors(): Pages<ClientError> {
  return usePages(monitoringApi.listErrors, { query: {} });
}

export function useDailyFigures(): UseQueryResult<{ days: DayFigures[] }> {
  return useRead(monitoringApi.dailyFigures, {});
}
