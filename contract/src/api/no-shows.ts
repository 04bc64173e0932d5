import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import { idParam } from './fields';

const onOwnBooking = { access: 'signed_in', params: idParam, response: booking } as const;

export const noShowsApi = {
  claim: {
    method: 'POST',
    path: '/bookings/:id/no-show',
    summary:
      'Report that the other party did not turn up, which cancels the booking, or contest a Start or Complete',
    rateLimit: { max: 30, seconds: 3600 },
    status: 201,
    ...onOwnBooking,
  },
  withdraw: {
    method: 'DELETE',
    path: '/bookings/:id/no-show',
    summary: 'Withdraw your report within 48 hours, unless it has been disputed',
    ...onOwnBooking,
  },
  dispute: {
    method: 'POST',
    path: '/bookings/:id/no-show/dispute',
    summary: 'Dispute the other party’s report, within 48 hours',
    openToSuspended: true,
    ...onOwnBooking,
  },
} satisfies Endpoints;
