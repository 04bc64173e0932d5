import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Language } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import { zoneNamed } from '../../../time/zone';
import type { NewNotification } from '../../notifications/notify';
import { notificationFor, type Wording } from '../bookings/notify-party';
import type { StoredBooking } from '../bookings/read-bookings';
import { reminderKey, type Reminder } from './reminder-times';

const STILL_WAITING: Wording = {
  en: [
    ({ who }) => `${who} is waiting for your answer`,
    ({ job, when }) => `Confirm or decline ${job} ${when} before the request expires.`,
  ],
  fr: [
    ({ who }) => `${who} attend votre réponse`,
    ({ job, when }) => `Confirmez ou refusez ${job} prévue ${when} avant que la demande n’expire.`,
  ],
};

/** The title says "tomorrow at 10:00". It may be read days later, so the body gives the date. */
function wordVisit({ slotStart, timezone }: StoredBooking, at: Date): Wording {
  const soon = (language: Language): string => sayWhen(slotStart, timezone, language, at);
  return {
    en: [
      ({ who }) => `${who} is due ${soon('en')}`,
      ({ job, when }) => `Make sure someone is there ${when} for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} vient ${soon('fr')}`,
      ({ job, when }) => `Prévoyez quelqu’un sur place ${when} pour ${job}.`,
    ],
  };
}

export function reminderFor(
  booking: StoredBooking,
  recipient: Role,
  { kind, at }: Reminder,
): NewNotification & { onceKey: string } {
  const { id, slotStart, timezone } = booking;
  const wording = kind === 'request_reminder' ? STILL_WAITING : wordVisit(booking, at);
  const zone = zoneNamed(timezone);
  const dayOfVisit = new Date(zone.startOf(zone.dayOf(slotStart.getTime())));
  return {
    onceKey: reminderKey(kind, id, slotStart),
    ...notificationFor(booking, recipient, { kind, wording }),
    // "Tomorrow" stops being true at midnight.
    alertUntil: at < dayOfVisit ? dayOfVisit : slotStart,
    topic: 'reminder',
    supersedes: ['reminder'],
  };
}

const WHAT_HAPPENED: Wording = {
  en: ['What happened?', ({ job, when }) => `${job} ${when} was left open. Say whether the work was done.`],
  fr: [
    'Que s’est-il passé ?',
    ({ job, when }) => `${job} prévue ${when} est restée ouverte. Indiquez si le travail a été fait.`,
  ],
};

export function askWhatHappened(booking: StoredBooking, recipient: Role): NewNotification {
  // One that has been open for weeks is worth only a line in the inbox.
  const terms = { alertUntil: shift(booking.slotEnd, 7 * DAY), topic: 'reminder' };
  const question = notificationFor(booking, recipient, { kind: 'overdue', wording: WHAT_HAPPENED, ...terms });
  return {
    ...question,
    onceKey: `${reminderKey('overdue', booking.id, booking.slotStart)}:${recipient.charAt(0)}`,
  };
}
