import { availabilityApi } from '@tradesman/contract/api/availability';
import { bookingsApi, type Booking, type JobRequest } from '@tradesman/contract/api/bookings';
import { clientsApi } from '@tradesman/contract/api/clients';
import type { Job } from '@tradesman/contract/api/jobs';
import { ownJobsApi, type Visit } from '@tradesman/contract/api/own-jobs';
import { reviewsApi } from '@tradesman/contract/api/reviews';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import { listServices } from '@tradesman/server/modules/people/tradespeople/services';
import { dateOfDay } from '@tradesman/server/time/zone';
import type { Actor } from '../actor';
import { CATALOGUE } from '../catalogue';
import { PARIS } from '../cities';
import { opinionOf } from '../opinions';
import { at, earlier, nthOf, type Stage, type Story } from './stage';

export type Door = Omit<JobRequest, 'description'>;

const STREETS = ['Rue Exemple', 'Avenue Saint-Exemple', 'Quai de l’Exemple', 'Cour Exemple'];
const CLIENTS = ['Mme Patel', 'Café Exemple', 'M. Okoro', 'Mme Lefort', 'Hôtel Imaginaire', 'M. Nguyen'];
const OFFERS = Object.values(CATALOGUE).flatMap(({ offers }) => offers);

/** Within about 2 km of the centre. */
export function someDoor(nth: number): Door {
  return {
    lat: PARIS.centre.lat + 0.015 * Math.sin(nth),
    lon: PARIS.centre.lon + 0.02 * Math.cos(2 * nth),
    addressLine: `${20 + (nth % 60)} ${nthOf(STREETS, nth)}, ${PARIS.name}`,
  };
}

interface Wish {
  customer: Actor;
  tradesperson: Actor;
  /** Its place among the tradesperson's. */
  service: number;
  door: Door;
  /** It takes the first free slot from this day and hour. */
  day: number;
  hour?: number;
  lastDay?: number;
}

export async function request({ db }: Stage, wish: Wish): Promise<Booking> {
  const { customer, tradesperson, door, day, hour = 9, lastDay = day + 14 } = wish;
  const { id: serviceId, name } = nthOf(await listServices(db, tradesperson.id), wish.service);
  const query = { ...door, serviceId, from: dateOfDay(day), to: dateOfDay(lastDay), first: 30 };
  const { slots } = await customer.send(availabilityApi.slots, { params: tradesperson, query });
  const lateEnough = slots.filter(({ start }) => new Date(start) >= at(day, hour));
  const trouble = OFFERS.find((offer) => offer.name === name)?.description ?? `${name}.`;
  return customer.send(bookingsApi.request, {
    body: {
      ...door,
      serviceId,
      tradespersonId: tradesperson.id,
      slotStart: nthOf(lateEnough, 0).start,
      description: `${trouble} This job is made up.`,
    },
  });
}

export async function* book(stage: Stage, wish: Wish): Story<Booking> {
  const booking = await request(stage, wish);
  yield earlier(shift(stage.clock.now(), 12 * MINUTE), stage.now);
  return wish.tradesperson.send(bookingsApi.changeStatus, { params: booking, body: { status: 'confirmed' } });
}

export async function* work(
  tradesperson: Actor,
  visit: Pick<Booking, 'id' | 'status'> & Record<'slotStart' | 'slotEnd', Date | string>,
): Story {
  if (visit.status === 'confirmed') {
    yield new Date(visit.slotStart);
    await tradesperson.send(bookingsApi.changeStatus, { params: visit, body: { status: 'in_progress' } });
  }
  yield new Date(visit.slotEnd);
  await tradesperson.send(bookingsApi.changeStatus, { params: visit, body: { status: 'completed' } });
}

export async function review(customer: Actor, booking: Booking): Promise<void> {
  const params = booking.tradesperson;
  const { items } = await customer.send(reviewsApi.list, { params, query: { limit: 4 } });
  const opinion = opinionOf(PARIS, booking.serviceName, items);
  await customer.send(reviewsApi.create, { body: { ...opinion, bookingId: booking.id } });
}

/** A job that the plumber took by phone, for a client with no account. */
export async function addOwnJob(
  { db, plumber }: Stage,
  { client, ...job }: { client: number; title: string; visits: Visit[] },
  enteredAt: Date,
): Promise<Job> {
  const nth = client % CLIENTS.length;
  const door = someDoor(nth);
  const name = nthOf(CLIENTS, nth);
  const details = {
    ...door,
    name,
    phone: PARIS.phone.slice(0, -2) + nth + nth,
    note: 'This client is made up.',
  };
  const known = await db
    .selectFrom('clients')
    .select('id')
    .where((is) => is.and({ tradespersonId: plumber.id, name, removedAfterJob: null }))
    .executeTakeFirst();
  const { id: clientId } = known ?? (await plumber.send(clientsApi.add, { body: details }, enteredAt));
  const body = { ...job, ...door, clientId, description: 'A made-up job, taken by phone.' };
  return plumber.send(ownJobsApi.add, { body }, enteredAt);
}
