import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import type { BookingNotification } from '../bookings/notify-party';
import type { StoredBooking } from '../bookings/read-bookings';
import { localExpected } from './show-arrival';

export const NOT_AWAITED: Translated = {
  en: 'This is only for a confirmed job that is due within a day and has not started.',
  fr: 'Ce n’est possible que pour une intervention confirmée, non commencée et prévue dans les 24 heures.',
};

export const ON_MY_WAY: BookingNotification = {
  kind: 'on_my_way',
  topic: 'on_my_way',
  wording: {
    en: ['On the way', ({ who, job, when }) => `${who} is on the way for ${job} ${when}.`],
    fr: ['En route', ({ who, job, when }) => `${who} est en route pour ${job} prévue ${when}.`],
  },
};

const BACK_ON_TIME: BookingNotification['wording'] = {
  en: ['Back on time', ({ who, job, when }) => `${who} now expects to be on time for ${job} ${when}.`],
  fr: [
    'Retard rattrapé',
    ({ who, job, when }) => `${who} pense finalement être à l’heure pour ${job} prévue ${when}.`,
  ],
};

const expectedAt = (time: string): BookingNotification['wording'] => ({
  en: ['Running late', ({ who, job, when }) => `${who} now expects to arrive at ${time} for ${job} ${when}.`],
  fr: [
    'Retard annoncé',
    ({ who, job, when }) => `${who} pense arriver à ${time} pour ${job} prévue ${when}.`,
  ],
});

export function delayNotification(booking: StoredBooking): BookingNotification {
  const wording = booking.delayMinutes > 0 ? expectedAt(localExpected(booking).slice(11, 16)) : BACK_ON_TIME;
  const alertUntil = shift(booking.slotStart, booking.delayMinutes * MINUTE);
  return { kind: 'running_late', wording, alertUntil, topic: 'running_late', supersedes: ['running_late'] };
}
