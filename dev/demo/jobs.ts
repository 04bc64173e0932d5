import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { nearPosition } from '@tradesman/server/modules/jobs/bookings/write-bookings';
import { firstReminderAt } from '@tradesman/server/modules/jobs/reminders/reminder-times';
import { weekdayOf, zoneNamed } from '@tradesman/server/time/zone';
import { VERDICTS } from './catalogue';
import { somewhereNear } from './cities';
import type { DemoTradesperson, Scene } from './people';

const STEPS = ['requested', 'confirmed', 'in_progress', 'completed'] as const;

interface DemoJob {
  customerId: string;
  tradesperson: DemoTradesperson;
  /** Weekdays from today, and never 0. */
  inWeekdays: number;
  /** Every service fits from these two in everyone's hours, with time to travel between them. */
  hour: 9 | 14;
  status: 'requested' | 'confirmed' | 'completed';
  reviewed?: boolean;
}

export function addJob(scene: Scene, job: DemoJob): void {
  const { rows, city, now } = scene;
  const { helpers, number } = city.faker;
  const { customerId, tradesperson, status, reviewed = false } = job;
  const {
    id: serviceId,
    name: serviceName,
    durationMinutes,
    ...service
  } = helpers.arrayElement(tradesperson.services);

  const start = startOf(scene, job);
  const end = start + durationMinutes * MINUTE;
  const requested = Math.min(start - 2 * DAY, now.getTime() - 2 * HOUR);
  const at = {
    requested: new Date(requested),
    confirmed: new Date(requested + number.int({ min: 2, max: 90 }) * MINUTE),
    in_progress: new Date(start),
    completed: new Date(end),
  };
  const [jobId, bookingId] = [randomUUID(), randomUUID()];
  const between = { customerId, tradespersonId: tradesperson.id };
  const confirmedAt = status === 'requested' ? null : at.confirmed;
  const door = somewhereNear(city, tradesperson.base, 4);
  rows.jobs.push({
    ...between,
    ...service,
    ...door,
    id: jobId,
    clientId: clientIdFor(scene, customerId, tradesperson.id),
    serviceId,
    serviceName,
    currency: city.currency,
    trades: [tradesperson.trade],
    timezone: city.timezone,
    addressLine: `${number.int({ min: 1, max: 90 })} ${city.street}, ${city.name}`,
    area: city.name,
    answer: confirmedAt && 'confirmed',
    answeredAt: confirmedAt,
    createdAt: at.requested,
  });
  rows.bookings.push({
    ...between,
    ...nearPosition(door),
    id: bookingId,
    jobId,
    slotStart: at.in_progress,
    slotEnd: at.completed,
    slotAgreedAt: confirmedAt,
    dueAt: firstReminderAt({ status, slotStart: at.in_progress, slotEnd: at.completed }, now),
    status,
    createdAt: at.requested,
    updatedAt: at[status],
  });
  for (const step of STEPS.slice(0, STEPS.indexOf(status) + 1)) {
    const actorId = step === 'requested' ? customerId : tradesperson.id;
    const kind = step === 'in_progress' ? 'started' : step;
    rows.jobEvents.push({ jobId, bookingId, kind, status: step, at: at[step], actorId });
  }
  if (reviewed)
    rows.reviews.push({
      ...between,
      ...helpers.weightedArrayElement(VERDICTS),
      jobId,
      visitIds: [bookingId],
      serviceName,
      createdAt: at.completed,
    });
}

export function clientIdFor({ rows, now }: Scene, userId: string, tradespersonId: string): string {
  const known = rows.clients.find(
    (client) => client.userId === userId && client.tradespersonId === tradespersonId,
  );
  const id = known?.id ?? randomUUID();
  if (!known) rows.clients.push({ id, userId, tradespersonId, createdAt: now });
  return id;
}

export function startOf(
  { city, now }: Scene,
  { inWeekdays, hour }: { inWeekdays: number; hour: number },
): number {
  const zone = zoneNamed(city.timezone);
  let day = zone.dayOf(now.getTime());
  for (let left = Math.abs(inWeekdays); left > 0;) {
    day += Math.sign(inWeekdays);
    if (weekdayOf(day) >= 1 && weekdayOf(day) <= 5) left--;
  }
  return zone.instantOf(day, hour * 60);
}
