import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { serves } from '@tradesman/contract/rules/service-area';
import * as z from 'zod';
import type { BookingRequest } from '../../data/bookings';
import { addressText, type Address } from '../places/address';

export const bookingForm = bookingsApi.request.body
  .omit({ addressLine: true, lat: true, lon: true })
  .extend({ address: z.custom<Address>(Boolean) });

export type BookingValues = z.output<typeof bookingForm>;

interface Wishes {
  serviceId?: string;
  start?: string;
  earlier?: Booking;
  home?: Address;
  /** The place that Home searched near. */
  searched: Address | null;
}

/** An earlier booking lends its service and address and, unless its job was done, its description and photos. */
export function firstValues(
  tradesperson: Tradesperson,
  { serviceId, start, earlier, home, searched }: Wishes,
): Partial<BookingValues> {
  const { id, services } = tradesperson;
  const service =
    services.find((offered) => offered.id === (serviceId ?? earlier?.serviceId)) ??
    services.find((offered) => offered.name === earlier?.serviceName) ??
    services[0];
  const served = [home, searched].find((place) => place && !place.isTown && serves(tradesperson, place));
  const address = (earlier && addressOfJob(earlier)) ?? served ?? home;
  const undone = earlier?.status === 'completed' ? undefined : earlier;
  return {
    tradespersonId: id,
    serviceId: service?.id,
    slotStart: start ?? '',
    address,
    flat: address?.flat ?? '',
    accessNotes: address?.accessNotes ?? '',
    description: undone?.description ?? '',
    photoUrls: undone?.photoUrls ?? [],
  };
}

export function toRequest({ address, ...job }: BookingValues): BookingRequest {
  const { lat, lon, exactPosition } = address;
  return { ...job, addressLine: addressText(address), lat, lon, exactPosition };
}

function addressOfJob(job: Booking): Address | undefined {
  const { addressLine: line, lat, lon, exactPosition, flat, accessNotes } = job;
  return line === null || lat === null || lon === null
    ? undefined
    : { line, city: '', lat, lon, exactPosition, flat, accessNotes };
}
