import { DAY, shift } from '@tradesman/contract/rules/durations';
import { anyOf } from '../../db/expressions';
import type { Db } from '../../db/schema';
import { isSameDoor, readDoor, type ReadDoor } from '../places/same-door';
import { WORK_COLUMNS, type DueWork, type JobOfWork } from './due-again';

type LaterJob = JobOfWork & { slotStart: Date; createdAt: Date };

const NEAR_THE_DATE = 90 * DAY;

/** It is looked up and not noted, so a request costs nothing more, and one that falls through stops counting. */
export async function notBookedAgain<Due extends DueWork>(db: Db, dueWork: Due[]): Promise<Due[]> {
  if (dueWork.length === 0) return [];
  const laterJobs = (await readLaterJobs(db, dueWork)).map((job) => ({ job, door: doorOf(job) }));
  return dueWork.filter((due) => {
    const dueAt = doorOf(due);
    // A job that the tradesperson entered may have no address, and is then taken to be at the same one.
    return !laterJobs.some(
      ({ job, door }) => (!door || !dueAt || isSameDoor(door, dueAt)) && repeats(job, due),
    );
  });
}

function readLaterJobs(db: Db, dueWork: DueWork[]): Promise<LaterJob[]> {
  const ownClients = dueWork.filter(({ customerId }) => !customerId).map(({ clientId }) => clientId);
  const customers = dueWork.flatMap(({ customerId }) => customerId ?? []);
  return db
    .selectFrom('clients')
    .innerJoin('jobs', 'clientId', 'clients.id')
    .innerJoin('bookings', 'jobId', 'jobs.id')
    .select([...WORK_COLUMNS, 'slotStart', 'jobs.createdAt'])
    .where((is) => is('clients.id', '=', anyOf(ownClients)).or('userId', '=', anyOf(customers)))
    .where((is) => is('active', '=', true).or('status', '=', 'completed'))
    .where('slotStart', '>', new Date(Math.min(...dueWork.map(({ doneAt }) => doneAt.getTime()))))
    .execute();
}

function repeats(job: LaterJob, due: DueWork): boolean {
  const isSameCustomer = !!job.customerId && job.customerId === due.customerId;
  if (!isSameCustomer && job.clientId !== due.clientId) return false;
  if (job.id === due.id || job.slotStart <= due.doneAt) return false;
  if (job.serviceId && job.serviceId === due.serviceId) return true;
  if (job.serviceName.toLowerCase() === due.serviceName.toLowerCase()) return true;
  return isSameCustomer && standsIn(job, due);
}

/** Once the service or its tradesperson has gone, any job of the trade counts, if it was asked for near the date. */
function standsIn({ trades, createdAt }: LaterJob, due: DueWork): boolean {
  if (due.bookable && due.hasService) return false;
  return (
    createdAt >= shift(new Date(due.dueOn), -NEAR_THE_DATE) &&
    trades.some((trade) => due.trades.includes(trade))
  );
}

function doorOf({ addressLine, flat, lat, lon }: JobOfWork): ReadDoor | undefined {
  return addressLine ? readDoor({ addressLine, flat, lat, lon }) : undefined;
}
