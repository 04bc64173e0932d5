import { withFirstOfMonth } from '@tradesman/contract/text/first-of-month';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { zoneNamed } from './zone';

const DAY_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
};

const WORDS: Translated<{ nearDays: string[]; on: string; at: string; days: Intl.DateTimeFormat }> = {
  en: {
    nearDays: ['today', 'tomorrow'],
    on: 'on',
    at: 'at',
    days: new Intl.DateTimeFormat('en-GB', DAY_FORMAT),
  },
  fr: {
    nearDays: ['aujourd’hui', 'demain'],
    on: 'le',
    at: 'à',
    days: new Intl.DateTimeFormat('fr', DAY_FORMAT),
  },
};

/**
 * The time at the door, for a notification: "on Monday 11 January at 10:00".
 * Given `now`, it says "today at 10:00" or "tomorrow at 10:00" where it can.
 */
export function sayWhen(instant: Date, timezone: string, language: Language, now?: Date): string {
  const zone = zoneNamed(timezone);
  const { nearDays, on, at, days } = WORDS[language];
  const local = zone.localTime(instant.getTime());
  const nearDay = now && nearDays[zone.dayOf(instant.getTime()) - zone.dayOf(now.getTime())];
  const date = withFirstOfMonth(days.format(Date.parse(local.slice(0, 10))), language);
  return `${nearDay ?? `${on} ${date}`} ${at} ${local.slice(11, 16)}`;
}
