import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { availabilityApi, type ClashCause } from '@tradesman/contract/api/availability';
import type { Booking } from '@tradesman/contract/api/bookings';
import { SECOND } from '@tradesman/contract/rules/durations';
import type { Api } from './client';
import { useSession, useUser } from './session';
import { keyOf } from './use-endpoint';
import { useInFront } from './use-in-front';

interface RequestClash {
  cause: ClashCause | undefined;
  /** The cause as it is now, since another device may have changed the diary. */
  check: () => Promise<ClashCause | undefined>;
}

/** What a request that the user has to answer runs into. Every request shares one read. */
export function useRequestClash({ id, status }: Booking): RequestClash {
  const { api } = useSession();
  const client = useQueryClient();
  const enabled = useUser().role === 'tradesperson' && status === 'requested';
  const causes = queryOptions({
    queryKey: [...keyOf(availabilityApi.clashes), 'causes'],
    queryFn: () => readCauses(api),
    staleTime: 15 * SECOND,
    // A check that waited for the network would confirm later, when the user no longer expects it.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const { data } = useQuery({ ...causes, enabled, subscribed: useInFront(), select: (all) => all[id] });
  return { cause: enabled ? data : undefined, check: async () => (await client.fetchQuery(causes))[id] };
}

async function readCauses(api: Api): Promise<Record<string, ClashCause>> {
  const byBooking: Record<string, ClashCause> = {};
  let cursor: string | undefined;
  do {
    const page = await api(availabilityApi.clashes, { query: { limit: 100, cursor } });
    for (const { bookingId, cause } of page.items) byBooking[bookingId] = cause;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return byBooking;
}
