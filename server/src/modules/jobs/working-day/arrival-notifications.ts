import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import type { PartyNotification, Wording } from '../bookings/notify-party';
import type { StoredBooking } from '../bookings/read-bookings';
import { localExpected } from './show-arrival';

export const NOT_AWAITED: Translated = {
  en: 'This is only for a confirmed job that is due within a day and has not started.',
  fr: 'Ce n’est possible que pour une intervention confirmée, non commencée et prévue dans les 24 heures.',
};

export const ON_MY_WAY: PartyNotification = {
  kind: 'on_my_way',
  topic: 'on_my_way',
  wording: {
    en: [
      ({ who }) => `${who} is on the way`,
      ({ job, when }) => `Be ready to let them in for ${job} ${when}.`,
    ],
    fr: [
      ({ who }) => `${who} est en route`,
      ({ job, when }) => `Préparez-vous à lui ouvrir pour ${job} prévue ${when}.`,
    ],
  },
};

const BACK_ON_TIME: Wording = {
  en: [
    ({ who }) => `${who} is back on time`,
    ({ job, when }) => `Expect them ${when} for ${job}, as booked.`,
  ],
  fr: [
    ({ who }) => `${who} a rattrapé son retard`,
    ({ job, when }) => `Rendez-vous ${when} pour ${job}, comme prévu.`,
  ],
};

const expectedAt = (time: string): Wording => ({
  en: [
    ({ who }) => `${who} is running late`,
    ({ job, when }) => `Expect them at ${time} for ${job}, which was due ${when}.`,
  ],
  fr: [
    ({ who }) => `${who} a du retard`,
    ({ job, when }) => `Comptez sur son arrivée à ${time} pour ${job} prévue ${when}.`,
  ],
});

export function delayNotification(booking: StoredBooking): PartyNotification {
  const wording = booking.delayMinutes > 0 ? expectedAt(localExpected(booking).slice(11, 16)) : BACK_ON_TIME;
  const alertUntil = shift(booking.slotStart, booking.delayMinutes * MINUTE);
  return { kind: 'running_late', wording, alertUntil, topic: 'running_late', supersedes: ['running_late'] };
}
