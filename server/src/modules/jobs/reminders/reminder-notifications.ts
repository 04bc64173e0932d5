import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import { zoneNamed } from '../../../time/zone';
import type { NewNotification } from '../../notifications/notify';
import { notificationFor, type BookingNotification } from '../bookings/notify-party';
import type { StoredBooking } from '../bookings/read-bookings';
import { reminderKey, type Reminder, type ReminderKind } from './reminder-times';

type Words = Record<ReminderKind, string> & Record<'appointment' | 'request', (when: string) => string>;

const WORDS: Translated<Words> = {
  en: {
    reminder_24h: 'Appointment reminder',
    reminder_2h: 'Reminder: starting soon',
    request_reminder: 'Request still waiting',
    appointment: (when) => `Your appointment is ${when}.`,
    request: (when) => `Confirm or decline the job ${when} before the request expires.`,
  },
  fr: {
    reminder_24h: 'Rappel de rendez-vous',
    reminder_2h: 'Rappel : c’est bientôt l’heure',
    request_reminder: 'Demande en attente',
    appointment: (when) => `Votre rendez-vous a lieu ${when}.`,
    request: (when) => `Confirmez ou refusez l’intervention prévue ${when} avant que la demande n’expire.`,
  },
};

export function reminderFor(
  booking: StoredBooking,
  recipient: Role,
  { kind, at }: Reminder,
): NewNotification & { onceKey: string } {
  const { id, serviceName, slotStart, timezone } = booking;
  const { id: userId, language } = booking[recipient];
  const words = WORDS[language];
  const say = kind === 'request_reminder' ? words.request : words.appointment;
  const zone = zoneNamed(timezone);
  const dayOfVisit = new Date(zone.startOf(zone.dayOf(slotStart.getTime())));
  return {
    userId,
    bookingId: id,
    kind,
    title: words[kind],
    body: `${serviceName} · ${say(sayWhen(slotStart, timezone, language, at))}`,
    // Mail may be read days later, so it gives the date.
    plainBody: say(sayWhen(slotStart, timezone, language)),
    onceKey: reminderKey(kind, id, slotStart),
    // "Tomorrow" stops being true at midnight.
    alertUntil: at < dayOfVisit ? dayOfVisit : slotStart,
    topic: 'reminder',
    supersedes: ['reminder'],
  };
}

const WHAT_HAPPENED: BookingNotification['wording'] = {
  en: [
    'What happened?',
    ({ job, when }) => `Your booking for ${job} ${when} is still open. Say whether the work was done.`,
  ],
  fr: [
    'Que s’est-il passé ?',
    ({ job, when }) =>
      `La réservation de ${job} prévue ${when} est toujours ouverte. Indiquez si le travail a été fait.`,
  ],
};

export function askWhatHappened(booking: StoredBooking, recipient: Role): NewNotification {
  // One that has been open for weeks is worth only a line in the inbox.
  const terms = { alertUntil: shift(booking.slotEnd, 7 * DAY), topic: 'reminder' };
  const question = notificationFor(booking, recipient, { kind: 'overdue', wording: WHAT_HAPPENED, ...terms });
  return {
    ...question,
    // An own job's title may name its client, whose purge would not look here.
    ...(isOwnJob(booking) && { body: question.plainBody }),
    onceKey: `${reminderKey('overdue', booking.id, booking.slotStart)}:${recipient.charAt(0)}`,
  };
}
