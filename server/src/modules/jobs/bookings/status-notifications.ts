import type { NotificationKind, NotificationSubkind } from '@tradesman/contract/api/notifications';
import { canReview, canSendElsewhere } from '@tradesman/contract/rules/after-a-booking';
import type { JobEventKind } from '@tradesman/contract/rules/booking-status';
import { shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import type { AlertTerms } from '../../notifications/notify';
import { followedBy, VISIT_TOPICS, type PartyNotification } from './notify-party';
import type { StoredBooking } from './read-bookings';
import { showBooking } from './show-booking';
import {
  LEAVE_A_REVIEW,
  sayLaterVisits,
  SEND_ELSEWHERE,
  STATUS_WORDING,
  type Occasion,
  type Told,
} from './status-wording';

const KINDS: Record<Occasion, [NotificationKind, NotificationSubkind?]> = {
  requested: ['new_request'],
  confirmed_at_once: ['new_request', 'confirmed'],
  confirmed: ['status_change', 'confirmed'],
  proposal_accepted: ['status_change', 'confirmed'],
  started: ['status_change', 'started'],
  completed: ['status_change', 'completed'],
  looked: ['status_change', 'completed'],
  visit_completed: ['status_change', 'completed'],
  not_needed: ['status_change', 'completed'],
  work_was_done: ['status_change', 'completed'],
  declined: ['status_change', 'declined'],
  cancelled: ['status_change', 'cancelled'],
  visit_cancelled: ['status_change', 'cancelled'],
  called_off: ['status_change', 'cancelled'],
  slot_lost: ['status_change', 'cancelled'],
  expired: ['status_change', 'expired'],
  left_unanswered: ['status_change', 'expired'],
  start_undone: ['status_change', 'withdrawn'],
  completion_undone: ['status_change', 'withdrawn'],
  nobody_came_yet: ['status_change', 'disputed'],
  no_show: ['no_show'],
  nobody_came: ['no_show'],
  no_show_withdrawn: ['no_show', 'withdrawn'],
  was_there: ['no_show', 'disputed'],
};

/** What to say of the event that has just happened to a booking, and perhaps to later visits of its job. */
export function statusNotification(
  booking: StoredBooking,
  event: Told,
  recipient: Role,
  laterVisits = 0,
): PartyNotification {
  const occasion = occasionOf(booking, event, recipient);
  const news = tellOf(occasion);
  const wording = followedBy(
    news.wording,
    laterVisits > 0 && sayLaterVisits(laterVisits),
    recipient === 'customer' && nextStep(booking, occasion),
  );
  return { ...news, wording, ...alertTerms(booking, event) };
}

/** The booking is new, so it has no earlier alerts to supersede. */
export function confirmedAtOnceNotification({ slotEnd }: StoredBooking, recipient: Role): PartyNotification {
  return { ...tellOf(recipient === 'tradesperson' ? 'confirmed_at_once' : 'confirmed'), alertUntil: slotEnd };
}

function tellOf(occasion: Occasion): PartyNotification {
  const [kind, subkind] = KINDS[occasion];
  return { kind, subkind, topic: 'status', wording: STATUS_WORDING[occasion] };
}

function occasionOf({ active, series, bookedAs }: StoredBooking, event: Told, recipient: Role): Occasion {
  // While a job has visits to come, the end of one must not read as the end of the job.
  const goesOn = !!series?.toCome;
  switch (event) {
    case 'completed':
      if (recipient === 'tradesperson') return 'work_was_done';
      if (goesOn) return 'visit_completed';
      return bookedAs === 'look' ? 'looked' : event;
    case 'cancelled':
      return goesOn ? 'visit_cancelled' : event;
    case 'nobody_came_yet':
      return active ? event : 'slot_lost';
    case 'expired':
      return recipient === 'customer' ? event : 'left_unanswered';
    default:
      return event;
  }
}

/** Only what the booking's screen then offers its customer. */
function nextStep(booking: StoredBooking, occasion: Occasion): Translated | false {
  const now = booking.updatedAt;
  switch (occasion) {
    case 'completed':
      return canReview(showBooking(booking, 'customer', now), now) && LEAVE_A_REVIEW;
    case 'declined':
    case 'cancelled':
    case 'called_off':
    case 'expired':
      return canSendElsewhere(showBooking(booking, 'customer', now)) && SEND_ELSEWHERE;
    default:
      return false;
  }
}

function alertTerms(
  { status, slotStart, slotEnd, updatedAt }: StoredBooking,
  event: JobEventKind,
): AlertTerms {
  if (event === 'proposal_accepted')
    return { alertUntil: slotEnd, supersedes: [...VISIT_TOPICS, 'proposed_time'] };
  switch (status) {
    case 'requested':
      return { alertUntil: slotStart };
    case 'confirmed':
      // An undo or a withdrawn report can confirm a booking again after its slot.
      return { alertUntil: slotEnd > updatedAt ? slotEnd : null, supersedes: VISIT_TOPICS };
    case 'in_progress':
      return {
        alertUntil: shift(updatedAt, slotEnd.getTime() - slotStart.getTime()),
        supersedes: VISIT_TOPICS,
      };
    default:
      return { supersedes: [...VISIT_TOPICS, 'proposed_time', 'proposed_price'] };
  }
}
