import { MAX_CALENDAR_MEGABYTES, type CalendarProblem } from '../rules/outside-calendars';
import type { Translated } from './language';

export const CALENDAR_PROBLEMS: Record<CalendarProblem, Translated> = {
  not_allowed: {
    en: 'The address must start with https:// or webcal://, lead to the public internet, and hold no user name.',
    fr: 'L’adresse doit commencer par https:// ou webcal://, mener à l’internet public et ne contenir aucun identifiant.',
  },
  unreachable: {
    en: 'The calendar’s server did not answer, or answered with an error.',
    fr: 'Le serveur de l’agenda n’a pas répondu, ou a répondu par une erreur.',
  },
  refused: {
    en: 'The calendar’s server refuses this address. It may have been reset, or copied only in part.',
    fr: 'Le serveur de l’agenda refuse cette adresse. Elle a peut-être été réinitialisée, ou copiée en partie.',
  },
  redirects: {
    en: 'This address keeps redirecting, and never reaches a calendar.',
    fr: 'Cette adresse redirige sans fin et n’aboutit à aucun agenda.',
  },
  too_large: {
    en: `This calendar is over ${MAX_CALENDAR_MEGABYTES} MB.`,
    fr: `Cet agenda dépasse ${MAX_CALENDAR_MEGABYTES} Mo.`,
  },
  empty: { en: 'The calendar’s file is empty.', fr: 'Le fichier de l’agenda est vide.' },
  web_page: {
    en: 'We found a web page, such as a sign-in page, in place of a calendar. Use the calendar’s iCal or ICS address.',
    fr: 'Nous avons trouvé une page web, par exemple de connexion, au lieu d’un agenda. Utilisez son adresse iCal ou ICS.',
  },
  zipped: {
    en: 'This is a .zip file. Unzip it, then choose the .ics file inside.',
    fr: 'Il s’agit d’un fichier .zip. Décompressez-le, puis choisissez le fichier .ics qu’il contient.',
  },
  not_a_calendar: {
    en: 'This is not a calendar in the iCal format (.ics, in UTF-8).',
    fr: 'Il ne s’agit pas d’un agenda au format iCal (.ics, en UTF-8).',
  },
  cut_short: {
    en: 'This calendar stops before its end, so some of its events are missing.',
    fr: 'Cet agenda s’interrompt avant la fin, et il y manque donc des événements.',
  },
  too_many_events: {
    en: 'This calendar has more events than we can read.',
    fr: 'Cet agenda contient plus d’événements que nous ne pouvons en lire.',
  },
};
