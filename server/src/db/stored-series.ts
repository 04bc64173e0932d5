import type { Series } from '@tradesman/contract/api/series';

/** The `series` column of `bookings`. */
export interface StoredSeries extends Series {
  /** The job has a visit on the day before, or earlier that day. */
  followsOn: boolean;
  isFirstOpen: boolean;
  /** No visit is open, and this one stands for the job in History. */
  closesJob: boolean;
}
