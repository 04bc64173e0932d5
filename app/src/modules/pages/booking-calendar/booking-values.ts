import { accountApi } from '@tradesman/contract/api/account';
import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import { serviceToBook } from '@tradesman/contract/rules/profile';
import { serves } from '@tradesman/contract/rules/service-area';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import type { BookingRequest } from '../../../data/bookings';
import { fold } from '../../../text/fold';
import { addressText, type Address } from '../../places/address';
import type { BookingWishes } from '../tradesperson/booking-wishes';

export const bookingForm = bookingsApi.request.body
  .omit({ addressLine: true, lat: true, lon: true, exactPosition: true, seen: true })
  .extend({
    address: z.custom<Address>(Boolean),
    phone: accountApi.update.body.shape.phone,
    // A guest's are too long for the request's schema, until they are uploaded.
    photoUrls: z.array(z.string()),
  });

export type BookingValues = z.output<typeof bookingForm>;
export type BookingControl = Control<BookingValues, unknown, BookingValues>;

/** What stays the same whoever is booked. */
export interface CarriedJob {
  values: Omit<BookingValues, 'tradespersonId' | 'serviceId' | 'slotStart'>;
  serviceName: string | undefined;
}

interface Known extends BookingWishes {
  earlier?: Booking;
  carried?: CarriedJob;
  /** The default first. */
  saved: Address[];
  /** The place that Home searched near. */
  searched: Address | null;
}

/** An earlier booking lends its service and address and, unless its job was done, its description and photos. */
export function firstValues(tradesperson: Tradesperson, known: Known): Partial<BookingValues> {
  const { start, description, earlier } = known;
  const address = firstAddress(tradesperson, known);
  const undone = earlier?.status === 'completed' ? undefined : earlier;
  return {
    tradespersonId: tradesperson.id,
    serviceId: firstServiceId(tradesperson, known),
    slotStart: start ?? '',
    address,
    flat: address?.flat ?? '',
    accessNotes: address?.accessNotes ?? '',
    description: undone?.description ?? description ?? '',
    photoUrls: undone?.photoUrls ?? [],
    phone: '',
  };
}

/** No other service stands in for one that has gone, or for a job that fits none. The form then asks. */
function firstServiceId(
  { id, services }: Tradesperson,
  { serviceId, earlier, carried }: Known,
): string | undefined {
  if (serviceId) return serviceId;
  const job = carried ?? earlier;
  if (!job) return serviceToBook(services)?.id;
  const same =
    services.find((service) => service.id === earlier?.serviceId) ??
    services.find((service) => service.name === job.serviceName);
  return same?.id ?? (earlier?.tradespersonId === id ? (earlier.serviceId ?? undefined) : undefined);
}

function firstAddress(tradesperson: Tradesperson, { earlier, saved, searched }: Known): Address | undefined {
  const served = saved.filter((own) => serves(tradesperson, own));
  // A saved address has its name, its pin and its door code.
  const asSaved = (door: Address): Address => served.find((own) => isSameDoor(own, door)) ?? door;
  const earlierDoor = earlier && addressOfJob(earlier);
  if (earlierDoor) return asSaved(earlierDoor);

  const [home] = saved;
  // Someone who does not serve the searched place was not found by searching there.
  if (!searched || !serves(tradesperson, searched)) return home;
  if (!searched.isTown) return searched.id ? searched : asSaved(searched);
  return served.find((own) => fold(own.city) === fold(searched.city));
}

/** Whether `own` is that door, with whatever flat and access notes were given for it. */
function isSameDoor(own: Address, door: Address): boolean {
  return (
    addressText(own) === addressText(door) &&
    (!door.flat || door.flat === own.flat) &&
    (!door.accessNotes || door.accessNotes === own.accessNotes)
  );
}

function addressOfJob(job: Booking): Address | undefined {
  const { addressLine: line, lat, lon, exactPosition, flat, accessNotes } = job;
  return line === null || lat === null || lon === null
    ? undefined
    : { line, city: '', lat, lon, exactPosition, flat, accessNotes };
}

export function toRequest(
  { address, phone, ...job }: BookingValues,
  { priceFrom, currency, durationMinutes }: Service,
): BookingRequest {
  const seen = { priceFrom, currency, durationMinutes };
  const { lat, lon, exactPosition } = address;
  return { ...job, addressLine: addressText(address), lat, lon, exactPosition, seen };
}
