import type { authApi } from '@tradesman/contract/api/auth';
import type { bookingsApi } from '@tradesman/contract/api/bookings';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import type { logbookApi } from '@tradesman/contract/api/logbook';
import type { monitoringApi } from '@tradesman/contract/api/monitoring';

/** The client needs no more than these two, which the compiler checks against the contract. */
function withoutSchemas<E extends Endpoint>(method: E['method'], path: E['path']): E {
  return { method, path } as E;
}

/** For code in the web app's entry. The contract's own objects would bring in zod and every schema beside them. */
export const entryApi = {
  signOut: withoutSchemas<typeof authApi.signOut>('POST', '/auth/signout'),
  finishSignOut: withoutSchemas<typeof authApi.finishSignOut>('POST', '/auth/signout/finish'),
  getBooking: withoutSchemas<typeof bookingsApi.get>('GET', '/bookings/:id'),
  listBookings: withoutSchemas<typeof bookingsApi.list>('GET', '/bookings'),
  listPastJobs: withoutSchemas<typeof logbookApi.list>('GET', '/me/logbook'),
  countUsage: withoutSchemas<typeof monitoringApi.countUsage>('POST', '/monitoring/events'),
  reportError: withoutSchemas<typeof monitoringApi.reportError>('POST', '/monitoring/errors'),
};
