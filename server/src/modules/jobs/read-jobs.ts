import type { Position } from '@tradesman/contract/rules/distance';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Language } from '@tradesman/contract/text/language';
import { expressionBuilder, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { IdOrColumn } from '../../db/expressions';
import type { Db, Tables } from '../../db/schema';
import { addressLabelOf } from '../people/account/address-label';
import { blockedBetween } from '../people/blocks/blocks';
import { CLIENT_NAME } from '../people/clients/clients';

// Named one by one: a prepared `select *` fails on running servers once a migration adds a column.
// prettier-ignore
const JOB_COLUMNS = [
  'serviceId', 'serviceName', 'priceFrom', 'agreedPrice', 'currency', 'trades', 'timezone', 'addressLine', 'flat',
  'accessNotes', 'area', 'lat', 'lon', 'exactPosition', 'description', 'photoIds', 'contactEnded', 'urgentRates', 'contactName',
  'contactPhone',
] as const;

/** What the job is, where, and at what price. */
export type JobDetails = Pick<Selectable<Tables['jobs']>, (typeof JOB_COLUMNS)[number]>;

export interface StoredParty<Id = string> {
  id: Id;
  displayName: string;
  photoId: string | null;
  phone: string | null;
  language: Language;
  notificationsOn: boolean;
  deleted: boolean;
  suspended: boolean;
}

/** All that is known of a job. Only `show-job.ts` decides how much of it leaves the server. */
export interface StoredJob extends JobDetails {
  jobId: string;
  clientId: string;
  /** For an own job this is the client, with no id. */
  customer: StoredParty<string | null>;
  tradesperson: StoredParty;
  base: Position | null;
  addressLabel: string | null;
  reviewed: boolean;
  quoted: boolean;
  /** Oldest first. */
  problems: Pick<Selectable<Tables['problems']>, 'id' | 'status' | 'shared'>[];
  /** After a block or a suspension, what was not cancelled can be finished, but not moved, repriced or discussed. */
  frozen: boolean;
}

export const PARTY_COLUMN = { customer: 'customerId', tradesperson: 'tradespersonId' } as const;

const row = expressionBuilder<Tables, 'jobs'>();
const [customerId, tradespersonId] = [row.ref('jobs.customerId').$notNull(), row.ref('jobs.tradespersonId')];

const BASE = row
  .selectFrom('profiles')
  .select(['baseLat as lat', 'baseLon as lon'])
  .where('userId', '=', tradespersonId);
const REVIEW = row.selectFrom('reviews').select('id').whereRef('reviews.jobId', '=', 'jobs.id');
const QUOTES = row.selectFrom('quotes').select('id').whereRef('quotes.jobId', '=', 'jobs.id');
const PROBLEMS = row
  .selectFrom('problems')
  .select(['id', 'status', 'shared'])
  .whereRef('problems.jobId', '=', 'jobs.id')
  .orderBy('problems.seq');
const SUSPENDED_PARTIES = row
  .selectFrom('users')
  .select('id')
  .where('users.id', 'in', [customerId, tradespersonId])
  .where('suspensionReason', 'is not', null);

const JOB_FACTS = [
  row.fn.coalesce(storedParty(customerId), clientAsParty(row.ref('jobs.clientId'))).as('customer'),
  storedParty(tradespersonId).as('tradesperson'),
  jsonObjectFrom(BASE).as('base'),
  addressLabelOf(customerId, {
    addressLine: row.ref('jobs.addressLine'),
    flat: row.ref('jobs.flat'),
    lat: row.ref('jobs.lat'),
    lon: row.ref('jobs.lon'),
  }).as('addressLabel'),
  row.exists(REVIEW).$castTo<boolean>().as('reviewed'),
  row.exists(QUOTES).$castTo<boolean>().as('quoted'),
  jsonArrayFrom(PROBLEMS).as('problems'),
  row
    .or([blockedBetween(customerId, tradespersonId), row.exists(SUSPENDED_PARTIES)])
    .$castTo<boolean>()
    .as('frozen'),
] as const;

export function selectJobs(db: Db): SelectQueryBuilder<Tables, 'jobs', StoredJob> {
  return db.selectFrom('jobs').select([...JOB_COLUMNS, 'jobs.id as jobId', 'clientId', ...JOB_FACTS]);
}

export function storedParty(userId: IdOrColumn): RawBuilder<StoredParty> {
  const party = expressionBuilder<Tables>()
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'phone', 'language', 'notificationsOn'])
    .select((is) => [
      is('deletionRequestedAt', 'is not', null).$castTo<boolean>().as('deleted'),
      is('suspensionReason', 'is not', null).$castTo<boolean>().as('suspended'),
    ])
    .where('users.id', '=', userId);
  return jsonObjectFrom(party).$notNull();
}

export function clientAsParty(clientId: IdOrColumn): RawBuilder<StoredParty<null>> {
  const party = expressionBuilder<Tables>()
    .selectFrom('clients')
    .innerJoin('users as keeper', 'keeper.id', 'clients.tradespersonId')
    .select([CLIENT_NAME.as('displayName'), 'clients.phone', 'keeper.language'])
    .select((eb) => [
      eb.lit(null).as('id'),
      eb.lit(null).as('photoId'),
      eb.lit(false).as('notificationsOn'),
      eb.lit(false).as('deleted'),
      eb.lit(false).as('suspended'),
    ])
    .where('clients.id', '=', clientId);
  return jsonObjectFrom(party).$notNull();
}

export function roleIn(job: StoredJob, userId: string): Role {
  return job.tradesperson.id === userId ? 'tradesperson' : 'customer';
}
