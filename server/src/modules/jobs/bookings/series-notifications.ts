import type { JobEventKind } from '@tradesman/contract/rules/booking-status';
import type { BookingNotification } from './notify-party';
import type { StoredBooking } from './read-bookings';

type Wording = BookingNotification['wording'];

const ONE_VISIT: Partial<Record<JobEventKind, Wording>> = {
  completed: {
    en: [
      'Visit completed',
      ({ who, job, when }) =>
        `${who} marked the visit ${when} as completed. There is more to come for ${job}.`,
    ],
    fr: [
      'Rendez-vous terminé',
      ({ who, job, when }) =>
        `${who} indique que le rendez-vous prévu ${when} est terminé, et que ${job} se poursuit.`,
    ],
  },
  cancelled: {
    en: [
      'Visit cancelled',
      ({ who, job, when }) => `${who} cancelled the visit ${when}. The rest of ${job} stands.`,
    ],
    fr: [
      'Rendez-vous annulé',
      ({ who, job, when }) =>
        `${who} a annulé le rendez-vous prévu ${when}. Le reste de ${job} est maintenu.`,
    ],
  },
};

/** While a job has visits to come, the end of one must not read as the end of the job. */
export function wordingForOneVisit({ series }: StoredBooking, event: JobEventKind): Wording | undefined {
  return series?.toCome ? ONE_VISIT[event] : undefined;
}

export function withLaterVisits(news: BookingNotification, count: number): BookingNotification {
  if (count === 0) return news;
  const { en, fr } = news.wording;
  const [visits, visites] =
    count === 1
      ? ['one later visit', 'un autre rendez-vous']
      : [`${count} later visits`, `${count} autres rendez-vous`];
  return {
    ...news,
    wording: {
      en: [en[0], (facts) => `${en[1](facts)} The same goes for ${visits}.`],
      fr: [fr[0], (facts) => `${fr[1](facts)} Il en va de même pour ${visites}.`],
    },
  };
}
