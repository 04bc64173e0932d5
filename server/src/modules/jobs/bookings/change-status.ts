import type { Booking, bookingsApi } from '@tradesman/contract/api/bookings';
import { isActive, type BookingStatus } from '@tradesman/contract/rules/booking-status';
import {
  isOpen,
  takesReason,
  transitionsOf,
  type Ask,
  type Transition,
} from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { wasNotified } from '../../notifications/notify';
import { closeQuotesWithVisit } from '../quotes/close-with-visit';
import { applyTransition } from './apply-transition';
import { changeOwnBooking } from './change-own-booking';
import { overlapsAnother } from './chosen-times';
import { showBooking } from './show-booking';
import { whyNotNow } from './why-not-now';

const SLOT_GONE: Translated = {
  en: 'Another booking has taken this one’s time, so it cannot be opened again.',
  fr: 'Une autre réservation a pris ce créneau : celle-ci ne peut pas être rouverte.',
};

interface Wish {
  ask: Ask;
  from?: BookingStatus;
  to?: BookingStatus;
  reason?: string | null;
  /** The other party's notification keeps it, which is how a repeat is known. */
  onceKey?: string;
}

/** Every change of status that a party asks for: the transition table decides what it comes to. */
export function changeStatus(
  call: Call<typeof bookingsApi.get>,
  { ask, from, to, reason, onceKey }: Wish,
): Promise<Booking> {
  const { caller, params, now } = call;
  return changeOwnBooking(call, params.id, async (trx, booking) => {
    if (onceKey && (await wasNotified(trx, onceKey))) return showBooking(booking, caller.role, now);

    const ofRole = transitionsOf(caller.role, ask).filter((transition) => !to || transition.to === to);
    if (ofRole.length === 0) throw new ApiError('forbidden');
    const open = ofRole.filter((transition) => isOpen(transition, booking, now));
    if (from && from !== booking.status) throw new ApiError('wrong_status');
    if (open.length === 0) throw new ApiError('wrong_status', { message: whyNotNow(ofRole, booking, now) });

    const needsSlotBack = (transition: Transition): boolean => !booking.active && isActive(transition.to);
    const hasLostSlot = open.some(needsSlotBack) && (await overlapsAnother(trx, booking));
    const transition = open.find((each) => !(hasLostSlot && needsSlotBack(each)));
    if (!transition) throw new ApiError('slot_taken', { message: SLOT_GONE });
    if (!reason && transition.needsReason?.(booking, now)) throw new ApiError('reason_required');

    // After a block, a reason would be a way to write to the other party.
    const keptReason = reason && takesReason(transition.to) && !booking.frozen ? reason : null;
    const change = { transition, by: caller.id, reason: keptReason, onceKey };
    const [changed = booking] = await applyTransition(trx, [booking], change, now);
    // A no-show leaves quotes open, since its report can be withdrawn.
    const isDropped = transition.event === 'cancelled' || transition.event === 'declined';
    if (isDropped && booking.quoted) await closeQuotesWithVisit(trx, booking.jobId, now);
    return showBooking(changed, caller.role, now);
  });
}
