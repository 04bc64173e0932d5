import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, shift } from '@tradesman/contract/rules/durations';
import { nearPosition } from '@tradesman/server/modules/jobs/bookings/write-bookings';
import { weekdayOf, zoneNamed } from '@tradesman/server/time/zone';
import { somewhereNear } from './cities';
import { opinionOf } from './opinions';
import type { DemoTradesperson, Scene } from './people';

const STEPS = ['requested', 'confirmed', 'in_progress', 'completed'] as const;

/** One job for each of these customers, about a fortnight apart. */
export function addReviewedJobs(scene: Scene, tradesperson: DemoTradesperson, customerIds: string[]): void {
  const clientIds = new Map<string, string>();
  for (const [nth, customerId] of customerIds.entries()) {
    const weekdaysAgo = 9 * (customerIds.length - nth) + scene.city.faker.number.int(7);
    const start = morningIn(scene, -weekdaysAgo);
    const createdAt = shift(start, -2 * DAY);
    const clientId = clientIds.get(customerId) ?? randomUUID();
    if (!clientIds.has(customerId))
      scene.rows.clients.push({
        id: clientId,
        userId: customerId,
        tradespersonId: tradesperson.id,
        createdAt,
      });
    clientIds.set(customerId, clientId);
    addReviewedJob(scene, tradesperson, { customerId, clientId, createdAt, start });
  }
}

function addReviewedJob(
  { rows, city }: Scene,
  tradesperson: DemoTradesperson,
  {
    customerId,
    clientId,
    createdAt,
    start,
  }: { customerId: string; clientId: string; createdAt: Date; start: Date },
): void {
  const { helpers, number, datatype } = city.faker;
  const {
    id: serviceId,
    name: serviceName,
    durationMinutes,
    ...service
  } = helpers.arrayElement(tradesperson.services);
  const at = {
    requested: createdAt,
    confirmed: shift(createdAt, number.int({ min: 2, max: 90 }) * MINUTE),
    in_progress: start,
    completed: shift(start, durationMinutes * MINUTE),
  };
  const [jobId, bookingId] = [randomUUID(), randomUUID()];
  const between = { customerId, tradespersonId: tradesperson.id };
  const door = somewhereNear(city, tradesperson.base, 4);
  rows.jobs.push({
    ...between,
    ...service,
    ...door,
    id: jobId,
    clientId,
    serviceId,
    serviceName,
    currency: city.currency,
    trades: [tradesperson.trade],
    timezone: city.timezone,
    addressLine: `${number.int({ min: 1, max: 90 })} ${city.street}, ${city.name}`,
    area: city.name,
    answer: 'confirmed',
    answeredAt: at.confirmed,
    createdAt,
  });
  rows.bookings.push({
    ...between,
    ...nearPosition(door),
    id: bookingId,
    jobId,
    slotStart: start,
    slotEnd: at.completed,
    slotAgreedAt: at.confirmed,
    status: 'completed',
    createdAt,
    updatedAt: at.completed,
  });
  for (const step of STEPS) {
    const actorId = step === 'requested' ? customerId : tradesperson.id;
    const kind = step === 'in_progress' ? 'started' : step;
    rows.jobEvents.push({ jobId, bookingId, kind, status: step, at: at[step], actorId });
  }

  const { reply, ...opinion } = opinionOf(city, serviceName, rows.reviews.slice(-4));
  const isAnswered = datatype.boolean(opinion.stars < 4 ? 0.8 : 0.2);
  rows.reviews.push({
    ...between,
    ...opinion,
    ...(isAnswered && { reply, firstRepliedAt: shift(at.completed, DAY) }),
    jobId,
    visitIds: [bookingId],
    serviceName,
    createdAt: shift(at.completed, 6 * HOUR),
  });
}

/** So that not everyone is next free at the same time. */
export function addBusyMornings(scene: Scene, tradespersonId: string): void {
  for (const weekdays of scene.city.faker.helpers.arrayElements([1, 2, 3, 4], { min: 0, max: 3 })) {
    const startsAt = morningIn(scene, weekdays);
    scene.rows.busyTimes.push({ tradespersonId, startsAt, endsAt: shift(startsAt, 2 * HOUR) });
  }
}

/** Nine o'clock, from when every service fits in everyone's hours. */
function morningIn({ city, now }: Scene, weekdays: number): Date {
  const zone = zoneNamed(city.timezone);
  let day = zone.dayOf(now.getTime());
  for (let left = Math.abs(weekdays); left > 0;) {
    day += Math.sign(weekdays);
    if (weekdayOf(day) >= 1 && weekdayOf(day) <= 5) left--;
  }
  return new Date(zone.instantOf(day, 9 * 60));
}
