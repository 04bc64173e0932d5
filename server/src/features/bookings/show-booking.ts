import type { Booking, Party } from '@tradesman/contract/api/bookings';
import { blur, haversineKm, roundKm } from '@tradesman/contract/rules/distance';
import { DAY } from '@tradesman/contract/rules/durations';
import { isOpenTo } from '@tradesman/contract/rules/proposals';
import type { Role } from '@tradesman/contract/rules/roles';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { zoneNamed } from '../../time/zone';
import { NO_SHOW_REASON } from '../no-shows/no-show-news';
import { photoUrl } from '../photos/photo-url';
import { showProposal } from '../proposals/show-proposal';
import { showArrival } from '../working-day/show-arrival';
import type { StoredBooking } from './read-bookings';

const SHARED_AFTER_COMPLETION = 30 * DAY;

/** Who sees what. Whatever shows a booking to one of its parties goes through here. */
export function showBooking(booking: StoredBooking, viewer: Role, now: Date): Booking {
  const inTouch = areInTouch(booking, now) && !booking[viewer].suspended;
  const zone = zoneNamed(booking.timezone);
  const absentee = booking.cancelCause === 'no_show' && booking.cancelSide;
  const proposals = booking.proposals.map((proposal) => showProposal(proposal, booking));
  const seesDoor = inTouch || viewer === 'customer';
  const { lat, lon, distanceKm } = showPosition(booking, seesDoor);
  const { delayMinutes, localExpected, localSetOff } = showArrival(booking, now);
  // Every field is named, since spreading objects would take most of this function's time.
  return {
    id: booking.id,
    customerId: booking.customerId,
    tradespersonId: booking.tradespersonId,
    customer: showParty(booking, 'customer', viewer, inTouch),
    tradesperson: showParty(booking, 'tradesperson', viewer, inTouch),
    serviceId: booking.serviceId,
    serviceName: booking.serviceName,
    priceFrom: booking.priceFrom,
    agreedPrice: booking.agreedPrice,
    currency: booking.currency,
    durationMinutes: booking.durationMinutes,
    trades: booking.trades,
    timezone: booking.timezone,
    slotStart: booking.slotStart.toISOString(),
    slotEnd: booking.slotEnd.toISOString(),
    localStart: zone.localTime(booking.slotStart.getTime()),
    localEnd: zone.localTime(booking.slotEnd.getTime()),
    slotAgreedAt: booking.slotAgreedAt?.toISOString() ?? null,
    area: booking.area,
    description: booking.customer.deleted ? '' : booking.description,
    photoUrls: booking.customer.deleted ? [] : booking.photoIds.map((id) => photoUrl(id)),
    status: booking.status,
    statusHistory: booking.statusHistory.map(({ status, at, by }) => ({
      status,
      at,
      by,
      localAt: zone.localTime(Date.parse(at)),
    })),
    cancelReason: absentee ? NO_SHOW_REASON[absentee][booking[viewer].language] : booking.cancelReason,
    cancelSide: booking.cancelSide,
    frozen: booking.frozen,
    openProposal:
      proposals.find((proposal) => proposal.status === 'open' && isOpenTo(proposal, booking, now)) ?? null,
    acceptedProposals: proposals.filter((proposal) => proposal.status === 'accepted'),
    noShow: showNoShow(booking),
    reviewed: booking.reviewed,
    unreadMessages: booking[viewer].unreadMessages,
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
    delayMinutes,
    localExpected,
    localSetOff,
    addressLine: seesDoor ? booking.addressLine : null,
    flat: seesDoor ? booking.flat : null,
    accessNotes: seesDoor ? booking.accessNotes : null,
    lat,
    lon,
    exactPosition: booking.exactPosition && seesDoor && lat !== null,
    distanceKm,
  };
}

/** Whether the two see each other's phone number, and the tradesperson the door. */
function areInTouch(
  { status, closedAt, blocked, wasBlocked, customer, tradesperson }: StoredBooking,
  now: Date,
): boolean {
  if (blocked || wasBlocked || customer.deleted || tradesperson.deleted) return false;
  if (status === 'completed' && closedAt)
    return now.getTime() - closedAt.getTime() <= SHARED_AFTER_COMPLETION;
  return status === 'confirmed' || status === 'in_progress';
}

function showParty(booking: StoredBooking, role: Role, viewer: Role, inTouch: boolean): Party {
  const { id, displayName, photoId, phone, deleted } = booking[role];
  const { language } = booking[viewer];
  if (deleted) return { id, displayName: FORMER_NAME[role][language], photoUrl: null, phone: null, deleted };
  return {
    id,
    displayName,
    photoUrl: photoId && photoUrl(photoId),
    phone: inTouch ? phone : null,
    deleted,
  };
}

function showPosition(
  { lat, lon, baseLat, baseLon }: StoredBooking,
  exactly: boolean,
): Pick<Booking, 'lat' | 'lon' | 'distanceKm'> {
  if (lat === null || lon === null) return { lat, lon, distanceKm: null };

  const position = exactly ? { lat, lon } : blur({ lat, lon });
  // To the position shown: exact distances from three bases would find the door.
  const distanceKm =
    baseLat === null || baseLon === null
      ? null
      : roundKm(haversineKm({ lat: baseLat, lon: baseLon }, position));
  return { lat: position.lat, lon: position.lon, distanceKm };
}

function showNoShow({ active, noShowSide, noShowDeadline, timezone }: StoredBooking): Booking['noShow'] {
  if (!active || !noShowSide) return null;
  return {
    side: noShowSide,
    localDeadline: noShowDeadline && zoneNamed(timezone).localTime(noShowDeadline.getTime()),
  };
}
