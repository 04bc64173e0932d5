import type { Trade } from '@tradesman/contract/rules/trades';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import { isBookableBy } from '../people/tradespeople/is-visible';

/** Who had what done, and where. */
export const WORK_COLUMNS = [
  'jobs.id',
  'jobs.customerId',
  'clientId',
  'serviceId',
  'serviceName',
  'trades',
  'jobs.addressLine',
  'flat',
  'lat',
  'lon',
] as const;

export interface JobOfWork {
  id: string;
  customerId: string | null;
  clientId: string;
  serviceId: string | null;
  serviceName: string;
  trades: Trade[];
  addressLine: string | null;
  flat: string | null;
  lat: number | null;
  lon: number | null;
}

export interface DueWork extends JobOfWork {
  dueOn: string;
  reminderOn: boolean;
  /** Its last completed visit, and when that began. */
  visitId: string;
  doneAt: Date;
  bookable: boolean;
  hasService: boolean;
}

/** Of the query's row of `jobs`. Null while Complete is undone or contested. */
export function lastCompletedVisit<Value>(column: 'id' | 'slotStart'): RawBuilder<Value> {
  return sql`(
    select ${sql.ref(column)} from bookings where job_id = jobs.id and status = 'completed'
    order by slot_start desc limit 1)`;
}

/** The completed jobs that have a date. */
export function selectDueWork(db: Db): SelectQueryBuilder<Tables, 'workRecords' | 'jobs', DueWork> {
  const takesCustomer = isBookableBy(sql.ref('jobs.tradespersonId'), sql.ref('jobs.customerId'));
  return db
    .selectFrom('workRecords')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select([...WORK_COLUMNS, 'dueOn', 'reminderOn'])
    .select([
      lastCompletedVisit<string>('id').as('visitId'),
      lastCompletedVisit<Date>('slotStart').as('doneAt'),
      sql<boolean>`jobs.customer_id is null or ${takesCustomer}`.as('bookable'),
      sql<boolean>`exists (select from services where id = jobs.service_id)`.as('hasService'),
    ])
    .where('dueOn', 'is not', null)
    .where(lastCompletedVisit('id'), 'is not', null)
    .$narrowType<{ dueOn: string }>();
}
