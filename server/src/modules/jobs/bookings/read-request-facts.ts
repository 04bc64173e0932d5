import type { bookingsApi } from '@tradesman/contract/api/bookings';
import type { ServiceArea } from '@tradesman/contract/rules/service-area';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../../db/schema';
import type { Call } from '../../../http/route';
import { confirmsAtOnce } from '../../diary/confirms-at-once';
import { diaryForSlots, type StoredDiary } from '../../diary/read-diary';
import { addressLabelOf } from '../../people/account/address-label';
import { isBookableBy } from '../../people/tradespeople/is-visible';
import { areaOf } from '../../places/nearest';
import { selectProposedMoves } from '../proposals/lapse-proposals';
import { storedParty, type JobDetails, type StoredParty } from '../read-jobs';

/** A service, with what a job needs of its tradesperson. */
export interface Offer
  extends
    ServiceArea,
    Pick<JobDetails, 'serviceId' | 'serviceName' | 'priceFrom' | 'currency' | 'trades' | 'timezone'> {
  durationMinutes: number;
}

interface RequestFacts {
  customer: StoredParty;
  tradesperson: StoredParty;
  /** Null at their first job together. */
  clientId: string | null;
  /** The booking that the same idempotency key has already made. */
  repeatOf: string | null;
  /** The customer's coming bookings that no person has agreed to. */
  openRequests: number;
  bookable: boolean;
  confirmsAtOnce: boolean;
  offer: Offer | null;
  diary: StoredDiary | null;
  /** A booking in that diary with a proposed time, which this request may take. */
  proposedMove: string | null;
  area: string | null;
  addressLabel: string | null;
}

const WAS_CONFIRMED_AT_ONCE = sql<boolean>`'confirmed_at_once' in (
  select kind from job_events where job_events.job_id = bookings.job_id and booking_id = bookings.id)`;

/** All that decides a request, in one round trip. */
export function readRequestFacts(
  db: Db,
  { caller, headers, body, now }: Call<typeof bookingsApi.request>,
): Promise<RequestFacts> {
  const { tradespersonId, serviceId } = body;
  const repeatOf = db
    .selectFrom('jobs')
    .innerJoin('bookings', 'jobId', 'jobs.id')
    .select('bookings.id')
    .where('jobs.customerId', '=', caller.id)
    .where('idempotencyKey', '=', headers['idempotency-key'] ?? null);
  const openRequests = db
    .selectFrom('bookings')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((is) =>
      is.and([
        is('customerId', '=', caller.id),
        is.ref('active'),
        is('status', '=', 'requested').or(WAS_CONFIRMED_AT_ONCE),
      ]),
    )
    .where('slotStart', '>', now);
  const offer = db
    .selectFrom('services')
    .innerJoin('profiles', 'userId', 'tradespersonId')
    .select(['id as serviceId', 'name as serviceName', 'priceFrom', 'currency', 'durationMinutes'])
    .select(['trades', 'timezone', 'serviceRadiusKm', 'baseLat', 'baseLon'])
    .where((is) => is.and({ id: serviceId, tradespersonId }));
  const client = db
    .selectFrom('clients')
    .select('id')
    .where((is) => is.and({ userId: caller.id, tradespersonId }));

  return db
    .selectNoFrom([
      repeatOf.as('repeatOf'),
      openRequests.$asScalar().as('openRequests'),
      isBookableBy(tradespersonId, caller.id).as('bookable'),
      confirmsAtOnce(tradespersonId, caller.id).as('confirmsAtOnce'),
      jsonObjectFrom(offer).as('offer'),
      client.as('clientId'),
      storedParty(caller.id).as('customer'),
      storedParty(tradespersonId).as('tradesperson'),
      diaryForSlots(tradespersonId, now).as('diary'),
      selectProposedMoves(db, [tradespersonId], now).limit(1).as('proposedMove'),
      areaOf(body).as('area'),
      addressLabelOf(caller.id, body).as('addressLabel'),
    ])
    .executeTakeFirstOrThrow();
}
