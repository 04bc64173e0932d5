import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import { noShowsApi } from '@tradesman/contract/api/no-shows';
import { useBookingChange } from '../../../data/bookings';
import type { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import type { Offer } from './offers';

interface TransitionSender {
  send: (offer: Offer, reason?: string) => void;
  isPending: boolean;
  error: Error | null;
  answer: Booking | undefined;
}

/** Sends a row of the transition table to the endpoint that it names. */
export function useSendTransition(booking: Booking, options?: typeof SHOWS_OWN_ERRORS): TransitionSender {
  const senders = {
    status: useBookingChange(bookingsApi.changeStatus, options),
    undo: useBookingChange(bookingsApi.undo, options),
    report: useBookingChange(noShowsApi.claim, options),
    withdraw: useBookingChange(noShowsApi.withdraw, options),
    dispute: useBookingChange(noShowsApi.dispute, options),
  };
  const all = Object.values(senders);
  const params = { id: booking.id };
  return {
    send({ ask, to }, reason) {
      if (ask === 'status') senders.status.mutate({ params, body: { status: to, reason } });
      else if (ask === 'undo') senders.undo.mutate({ params, body: { from: booking.status } });
      else senders[ask].mutate({ params });
    },
    isPending: all.some(({ isPending }) => isPending),
    error: all.find(({ error }) => error)?.error ?? null,
    answer: all.find(({ data }) => data)?.data,
  };
}
