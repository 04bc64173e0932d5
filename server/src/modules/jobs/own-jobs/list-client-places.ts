import { NO_SITE, type ClientPlaces, type JobSite, type ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { MAX_ADDRESS_QUERY_LENGTH } from '@tradesman/contract/api/places';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Position } from '@tradesman/contract/rules/distance';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import { serves } from '@tradesman/contract/rules/service-area';
import { anyOf } from '../../../db/expressions';
import type { Call } from '../../../http/route';
import { CLIENT_NAME, requireClient } from '../../people/clients/clients';
import { geocode } from '../../places/geocode';
import { selectBookings } from '../bookings/read-bookings';
import { showJob } from '../show-job';

type PlacesCall = Call<typeof ownJobsApi.clientPlaces>;

const LATEST_VISITS = 40;
const MAX_PLACES = 8;

export async function listClientPlaces(call: PlacesCall): Promise<ClientPlaces> {
  const { db, caller, params, now } = call;
  await requireClient(db, caller.id, params.id);
  const jobCount = db
    .selectFrom('jobs')
    .innerJoin('bookings', 'jobId', 'jobs.id')
    .select(({ fn }) => fn.count<number>('jobs.id').distinct().as('count'))
    .where('clientId', '=', params.id)
    .where('status', '=', anyOf(DIARY_STATUSES));
  const { noted, ...client } = await db
    .selectFrom('clients')
    .select([CLIENT_NAME.as('name'), 'addressLine as noted', jobCount.$asScalar().as('jobCount')])
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow();
  const visits = await selectBookings(db)
    .where('clientId', '=', params.id)
    .orderBy('jobs.seq', 'desc')
    .limit(LATEST_VISITS)
    .execute();

  const places = new Map<string, JobSite>();
  for (const visit of visits) {
    const { addressLine, flat, accessNotes, lat, lon, exactPosition } = showJob(
      visit,
      [visit],
      caller.role,
      now,
    );
    if (!addressLine || places.has(addressLine) || places.size === MAX_PLACES) continue;
    // A customer's door code was given for their booking, and an own job would keep it for good.
    places.set(addressLine, {
      addressLine,
      flat,
      accessNotes: isOwnJob(visit) ? accessNotes : null,
      lat,
      lon,
      exactPosition,
    });
  }
  if (noted && !places.has(noted))
    places.set(noted, { ...NO_SITE, addressLine: noted, ...(await findStreet(call, noted)) });
  return { ...client, places: [...places.values()] };
}

/** A noted address is only text. Its street is near enough for travel times, if it lies in the service area. */
async function findStreet(call: PlacesCall, addressLine: string): Promise<Position | undefined> {
  const area = await call.db
    .selectFrom('profiles')
    .select(['baseLat', 'baseLon', 'serviceRadiusKm'])
    .where('userId', '=', call.caller.id)
    .executeTakeFirst();
  if (!area || addressLine.length > MAX_ADDRESS_QUERY_LENGTH) return undefined;
  const query = { q: addressLine, limit: 1, lat: area.baseLat, lon: area.baseLon };
  const [best] = (await geocode({ ...call, query })).features;
  if (!best?.properties.street) return undefined;
  const [lon, lat] = best.geometry.coordinates;
  return serves(area, { lat, lon }) ? { lat, lon } : undefined;
}
