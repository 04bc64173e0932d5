import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import {
  availabilityApi,
  type Availability,
  type Clash,
  type FreeSlots,
  type Slot,
} from '@tradesman/contract/api/availability';
import { busyTimeApi, type BusyTime } from '@tradesman/contract/api/busy-time';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import type { Position } from '@tradesman/contract/rules/distance';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import { useNow } from './session';
import { KEPT_OFFLINE, usePages, useRead, type Pages } from './use-endpoint';

/** Every slot that can be booked from now on, or the `first` few, for this service at this door. */
export function useFreeSlots(
  tradespersonId: string,
  serviceId: string | undefined,
  door: Position | undefined,
  first?: number,
): UseQueryResult<FreeSlots> {
  // A day either side, since the tradesperson's date may not be UTC's.
  const today = dateOf(useNow().toISOString());
  const days = { from: addDays(today, -1), to: addDays(today, BOOKABLE_DAYS_AHEAD + 1) };
  return useRead(
    availabilityApi.slots,
    { params: { id: tradespersonId }, query: { ...days, serviceId, lat: door?.lat, lon: door?.lon, first } },
    { placeholderData: keepPreviousData },
  );
}

export function useOwnAvailability({ enabled = true } = {}): UseQueryResult<Availability> {
  return useRead(availabilityApi.get, {}, { ...KEPT_OFFLINE, enabled });
}

export function useOtherTimes(bookingId: string): UseQueryResult<{ slots: Slot[] }> {
  return useRead(proposalsApi.otherTimes, { params: { id: bookingId } }, { gcTime: 0 });
}

export function useClashes(): Pages<Clash> {
  return usePages(availabilityApi.clashes, { query: {} });
}

export function useBusyTimes(): Pages<BusyTime> {
  return usePages(busyTimeApi.list, { query: {} }, KEPT_OFFLINE);
}
