import { NO_SITE, type OwnJobDetails } from '@tradesman/contract/api/own-jobs';
import type { JobDetails } from '../read-jobs';

type Details = Pick<JobDetails, keyof typeof NO_DETAILS>;

export const NO_DETAILS = {
  serviceName: '',
  description: '',
  ...NO_SITE,
};

/** What is left out stays as it is, except that the old position would lead to the wrong door of a new address. */
export function withDetails(before: Details, changes: Partial<OwnJobDetails>): Details {
  const { title, description, addressLine, flat, accessNotes } = {
    title: before.serviceName,
    ...before,
    ...changes,
  };
  const isSameAddress = (addressLine || null) === before.addressLine;
  const place = changes.lat === undefined && isSameAddress ? before : changes;
  return {
    serviceName: title,
    description: description ?? '',
    addressLine: addressLine || null,
    flat: flat || null,
    accessNotes: accessNotes || null,
    lat: place.lat ?? null,
    lon: place.lon ?? null,
    exactPosition: place.exactPosition ?? false,
  };
}
