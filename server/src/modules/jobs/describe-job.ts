import type { JobRequest } from '@tradesman/contract/api/bookings';
import type { DoorContact } from '@tradesman/contract/api/fields';
import type { Db } from '../../db/schema';
import { claimPhotos } from '../photos/claim-photos';
import type { JobDetails } from './read-jobs';

type Description = Pick<JobDetails, Exclude<keyof JobRequest, 'photoUrls'> | 'photoIds'>;

/** What a customer has said of a job, as it is stored. Their photos are claimed for it. */
export async function describeJob(
  db: Db,
  customerId: string,
  request: JobRequest,
  now: Date,
): Promise<Description> {
  const photos = {
    ownerId: customerId,
    urls: request.photoUrls ?? [],
    use: 'job',
    field: 'photoUrls',
  } as const;
  return {
    addressLine: request.addressLine,
    flat: request.flat || null,
    accessNotes: request.accessNotes || null,
    ...storedContact(request),
    lat: request.lat,
    lon: request.lon,
    exactPosition: request.exactPosition ?? false,
    description: request.description,
    photoIds: await claimPhotos(db, photos, now),
  };
}

export function storedContact({
  contactName,
  contactPhone,
}: DoorContact): Pick<JobDetails, keyof DoorContact> {
  return { contactName: contactName || null, contactPhone: contactPhone || null };
}
