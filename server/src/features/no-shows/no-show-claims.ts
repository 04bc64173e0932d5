import type { Booking } from '@tradesman/contract/api/bookings';
import type { noShowsApi } from '@tradesman/contract/api/no-shows';
import { shift } from '@tradesman/contract/rules/durations';
import { canClaimNoShow, TIME_TO_DISPUTE } from '@tradesman/contract/rules/no-shows';
import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { tellParty, type News } from '../bookings/booking-notice';
import { changeOwnBooking } from '../bookings/change-own-booking';
import type { StoredBooking } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/update-booking';
import { CLAIMED, DISPUTED, WITHDRAWN } from './no-show-news';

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
  wording: News['wording'];
}

function changeClaim(call: NoShowCall, { isAllowed, claim, wording }: Step): Promise<Booking> {
  const { caller, now } = call;
  return changeOwnBooking(call, async (trx, booking) => {
    if (!isAllowed(booking)) throw new ApiError('wrong_status');
    const changed = await updateBooking(trx, booking.id, claim, now);
    const terms = { alertUntil: claim.noShowDeadline, topic: 'no_show', supersedes: ['no_show'] };
    await tellParty(trx, changed, otherParty(caller.role), { kind: 'no_show', wording, ...terms }, now);
    return showBooking(changed, caller.role, now);
  });
}
