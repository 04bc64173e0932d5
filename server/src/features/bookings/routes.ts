import { bookingsApi } from '@tradesman/contract/api/bookings';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { changeStatus } from './change-status';
import { expireRequests } from './expire-requests';
import { listBookings } from './list-bookings';
import { listUsedTradespeople } from './list-used-tradespeople';
import { personalData } from './personal-data';
import { readOwnBooking } from './read-bookings';
import { requestBooking } from './request-booking';
import { showBooking } from './show-booking';

export const bookings: Feature = {
  routes: [
    route(bookingsApi.request, requestBooking),
    route(bookingsApi.list, listBookings),
    route(bookingsApi.get, async ({ db, caller, params, now }) =>
      showBooking(await readOwnBooking(db, params.id, caller), caller.role, now),
    ),
    route(bookingsApi.changeStatus, changeStatus),
    route(bookingsApi.usedTradespeople, listUsedTradespeople),
  ],
  everyMinute: [expireRequests],
  personalData,
};
