import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { diaryApi, type DiaryPages } from '@tradesman/contract/api/diary';
import { addDays, dateOf, todayAt } from '@tradesman/contract/text/local-time';
import { useEffect } from 'react';
import { onDeviceClock } from '../text/device-clock';
import { useFormats } from '../text/formats';
import { lastDayOf, startOfWeek } from '../ui/month-days';
import { cachedDay, forgetWeeksBefore } from './cached-weeks';
import { useNow, useUser } from './session';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

/** A tradesperson's week that holds this date. This week and the next are stored on the device. */
export function useWeek(date: string): UseQueryResult<DiaryPages> {
  const from = startOfWeek(date, useFormats().firstWeekday);
  const thisWeek = useStartOfThisWeek();
  const isKept = from === thisWeek || from === addDays(thisWeek, 7);
  return useRead(
    diaryApi.list,
    { query: { from, to: addDays(from, 6) } },
    { ...(isKept && KEPT_OFFLINE), enabled: useUser().role === 'tradesperson' },
  );
}

export function useMonth(month: string): UseQueryResult<DiaryPages> {
  return useRead(diaryApi.list, {
    query: { from: `${month}-01`, to: lastDayOf(month) },
  });
}

export function useWeeksKeptOffline(): void {
  const client = useQueryClient();
  const thisWeek = useStartOfThisWeek();
  const { isSuccess } = useWeek(thisWeek);
  useWeek(addDays(thisWeek, 7));
  useEffect(() => {
    if (isSuccess) forgetWeeksBefore(client, addDays(thisWeek, -7));
  }, [client, thisWeek, isSuccess]);
}

/** In the tradesperson's zone, once that is known. */
export function useOwnToday(): string {
  const now = useNow();
  const onDevice = dateOf(onDeviceClock(now));
  const day = cachedDay(useQueryClient(), onDevice);
  return day ? todayAt(day.localStart, now) : onDevice;
}

function useStartOfThisWeek(): string {
  return startOfWeek(useOwnToday(), useFormats().firstWeekday);
}
