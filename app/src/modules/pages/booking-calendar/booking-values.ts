import { accountApi } from '@tradesman/contract/api/account';
import {
  bookingsApi,
  jobRequest,
  type Booking,
  type JobFacts,
  type JobRequest,
} from '@tradesman/contract/api/bookings';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import { serviceToBook } from '@tradesman/contract/rules/profile';
import { serves } from '@tradesman/contract/rules/service-area';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import type { BookingRequest } from '../../../data/bookings';
import { fold } from '../../../text/fold';
import { addressText, contactOf, hasContact, type Address } from '../../places/address';
import type { BookingWishes } from '../tradesperson/booking-wishes';

/** What a customer says of a job, with a slot or without. */
export const jobForm = jobRequest
  .omit({ addressLine: true, lat: true, lon: true, exactPosition: true })
  .extend({
    address: z.custom<Address>(Boolean),
    phone: accountApi.update.body.shape.phone,
    // A guest's are too long for the request's schema, until they are uploaded.
    photoUrls: z.array(z.string()),
  });

export type JobValues = z.output<typeof jobForm>;
export type JobControl = Control<JobValues, unknown, JobValues>;

/** react-hook-form's types do not let a form stand in for one with fewer fields. */
export function jobControlOf<Values extends JobValues>(
  control: Control<Values, unknown, Values>,
): JobControl {
  return control as unknown as JobControl;
}

export const bookingForm = jobForm.extend(
  bookingsApi.request.body.pick({ tradespersonId: true, serviceId: true, slotStart: true }).shape,
);

export type BookingValues = z.output<typeof bookingForm>;
export type BookingControl = Control<BookingValues, unknown, BookingValues>;

/** What stays the same whoever is booked. */
export interface CarriedJob {
  values: JobValues;
  serviceName: string | undefined;
}

export interface GuestBooking {
  values: BookingValues;
  /** The service on the terms that the guest agreed to. */
  seen: Service;
}

interface Known extends BookingWishes {
  earlier?: Booking;
  carried?: CarriedJob;
  /** The default first. */
  saved: Address[];
  /** The place that Home searched near. */
  searched: Address | null;
}

/** An earlier booking lends its service, address and contact and, unless its job was done, its description and photos. */
export function firstValues(tradesperson: Tradesperson, known: Known): Partial<BookingValues> {
  const { start, description, earlier } = known;
  const address = firstAddress(tradesperson, known);
  const undone = earlier?.status === 'completed' ? undefined : earlier;
  return {
    ...firstJobValues(address, undone, description),
    tradespersonId: tradesperson.id,
    serviceId: firstServiceId(tradesperson, known),
    slotStart: start ?? '',
  };
}

export function firstJobValues(
  address: Address | undefined,
  undone: JobFacts | undefined,
  description: string | undefined,
): Partial<JobValues> {
  return {
    address,
    flat: address?.flat ?? '',
    accessNotes: address?.accessNotes ?? '',
    ...contactOf(address),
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

/** Without a tradesperson, any address will do. */
export function firstAddress(
  tradesperson: Tradesperson | undefined,
  { earlier, saved, searched }: Pick<Known, 'saved' | 'searched'> & { earlier?: JobFacts },
): Address | undefined {
  const isServed = (address: Address): boolean => !tradesperson || serves(tradesperson, address);
  const served = saved.filter(isServed);
  // A saved address has its name, its pin and its door code.
  const asSaved = (door: Address): Address => served.find((own) => isSameDoor(own, door)) ?? door;
  const earlierDoor = earlier && addressOfJob(earlier);
  if (earlierDoor) {
    const door = asSaved(earlierDoor);
    // Since a finished job, the saved address may have a new tenant.
    const isDone = 'status' in earlier && earlier.status === 'completed';
    return isDone && hasContact(door) ? door : { ...door, ...contactOf(earlier) };
  }

  const [home] = saved;
  // Someone who does not serve the searched place was not found by searching there.
  if (!searched || !isServed(searched)) return home;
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

function addressOfJob(job: JobFacts): Address | undefined {
  const { addressLine: line, lat, lon, exactPosition, flat, accessNotes } = job;
  return line === null || lat === null || lon === null
    ? undefined
    : { line, city: '', lat, lon, exactPosition, flat, accessNotes };
}

export function toJobRequest<Values extends JobValues>({
  address,
  phone,
  ...job
}: Values): JobRequest & Omit<Values, 'address' | 'phone'> {
  const { lat, lon, exactPosition } = address;
  return { ...job, addressLine: addressText(address), lat, lon, exactPosition };
}

export function toRequest(
  values: BookingValues,
  { priceFrom, currency, durationMinutes }: Service,
): BookingRequest {
  return { ...toJobRequest(values), seen: { priceFrom, currency, durationMinutes } };
}
