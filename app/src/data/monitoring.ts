import type { UseQueryResult } from '@tanstack/react-query';
import { monitoringApi, type ClientError, type DayFigures } from '@tradesman/contract/api/monitoring';
import { usePages, useRead, type Pages } from './use-endpoint';

export function useClientErrors(): Pages<ClientError> {
  return usePages(monitoringApi.listErrors, { query: {} });
}

export function useDailyFigures(): UseQueryResult<{ days: DayFigures[] }> {
  return useRead(monitoringApi.dailyFigures, {});
}
