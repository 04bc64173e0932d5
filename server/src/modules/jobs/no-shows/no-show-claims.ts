import type { Booking } from '@tradesman/contract/api/bookings';
import type { noShowsApi } from '@tradesman/contract/api/no-shows';
import { shift } from '@tradesman/contract/rules/durations';
import { canClaimNoShow, TIME_TO_DISPUTE } from '@tradesman/contract/rules/no-shows';
import { ROLES, type Role } from '@tradesman/contract/rules/roles';
import { otherParty, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import type { Context } from '../../../context';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { applyTransition } from '../bookings/apply-transition';
import { changeAllBookings } from '../bookings/change-all-bookings';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notifyParty, type BookingNotification } from '../bookings/notify-party';
import type { StoredBooking } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/write-bookings';
import { CLAIMED, DISPUTED, WITHDRAWN } from './no-show-notifications';

type NoShowCall = Call<typeof noShowsApi.claim>;
type Claim = Pick<StoredBooking, 'noShowSide' | 'noShowDeadline'>;

export const NO_CLAIM: Claim = { noShowSide: null, noShowDeadline: null };

export function claimNoShow(call: NoShowCall): Promise<Booking> {
  const { caller, now } = call;
  return changeClaim(call, {
    isAllowed: (booking) => !booking.noShowSide && canClaimNoShow(booking, now),
    claim: { noShowSide: otherParty(caller.role), noShowDeadline: shift(now, TIME_TO_DISPUTE) },
    wording: CLAIMED,
  });
}

export function withdrawNoShow(call: NoShowCall): Promise<Booking> {
  return changeClaim(call, {
    isAllowed: (booking) => isPendingAgainst(otherParty(call.caller.role), booking, call.now),
    claim: NO_CLAIM,
    wording: WITHDRAWN,
  });
}

export function disputeNoShow(call: NoShowCall): Promise<Booking> {
  return changeClaim(call, {
    isAllowed: (booking) => isPendingAgainst(call.caller.role, booking, call.now),
    claim: { noShowSide: call.caller.role, noShowDeadline: null },
    wording: DISPUTED,
  });
}

function isPendingAgainst(
  side: Role,
  { active, noShowSide, noShowDeadline }: StoredBooking,
  now: Date,
): boolean {
  return active && noShowSide === side && noShowDeadline !== null && now < noShowDeadline;
}

interface Step {
  isAllowed: (booking: StoredBooking) => boolean;
  claim: Claim;
  wording: BookingNotification['wording'];
}

function changeClaim(call: NoShowCall, { isAllowed, claim, wording }: Step): Promise<Booking> {
  const { caller, now } = call;
  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (!isAllowed(booking)) throw new ApiError('wrong_status');
    const changed = await updateBooking(trx, booking, claim, now);
    const terms = { alertUntil: claim.noShowDeadline, topic: 'no_show', supersedes: ['no_show'] };
    await notifyParty(trx, changed, otherParty(caller.role), { kind: 'no_show', wording, ...terms }, now);
    return showBooking(changed, caller.role, now);
  });
}

export async function upholdUndisputedClaims(context: Context, now: Date): Promise<void> {
  for (const side of ROLES) {
    const change = {
      transition: TRANSITIONS.callOff,
      by: null,
      cancellation: { cause: 'no_show', side },
    } as const;
    await changeAllBookings(
      { ...context, now },
      (is) => is.and([is.ref('active'), is('noShowDeadline', '<=', now), is('noShowSide', '=', side)]),
      (trx, bookings) => applyTransition(trx, bookings, change, now),
    );
  }
}
