import { DAY } from '../rules/durations';
import { moneyFormat } from '../rules/money';
import type { Trade } from '../rules/trades';
import { withFirstOfMonth } from './first-of-month';
import { firstWeekdayIn } from './first-weekday';
import type { Language, Translated } from './language';
import { addDays, dateOf, todayAt } from './local-time';
import { TRADE_NAMES } from './trade-names';
import { withDeJoined, zoneNameParts } from './zone-names';

export interface Locale {
  /** In the user's order of preference, such as `fr-BE`. */
  languageTags: string[];
  /** Such as `GB`. */
  region: string;
  uses24HourClock: boolean;
}

/** A `date` is `YYYY-MM-DD` or a local time. */
export interface Formats {
  language: Language;
  /** 0 is Sunday. */
  firstWeekday: number;
  weekdayName: (weekday: number, width: 'narrow' | 'short' | 'long') => string;
  /** January, as within a sentence. */
  monthName: (date: string) => string;
  /** January 2027 */
  monthTitle: (date: string) => string;
  /** Monday 11 January */
  longDate: (date: string) => string;
  /** Mon 11 Jan */
  shortDate: (date: string) => string;
  /** 11–17 January, or 28 Dec – 3 Jan */
  dateRange: (first: string, last: string) => string;
  /** Today, Tomorrow or Mon 11 Jan, to start a line. */
  nearDate: (localTime: string, now: Date) => string;
  /** 11 Jan 2027 */
  dateWithYear: (date: string) => string;
  /** 09:00, from a local time or from `HH:mm`. */
  time: (time: string) => string;
  /** Mon 11 Jan, 09:00. Given `now`, it says today or tomorrow where it can. */
  dateAndTime: (localTime: string, now?: Date) => string;
  /** 18:00 today, and otherwise with its day, so that it is not read as a time that has passed. */
  comingTime: (localTime: string, now: Date) => string;
  /** Paris time */
  zoneTime: (timezone: string) => string;
  /** 1 h 30 */
  duration: (minutes: number) => string;
  /** 8.0 km */
  distance: (km: number) => string;
  /** 4.9 */
  rating: (average: number) => string;
  /** 98%, from 0.98 */
  percent: (share: number) => string;
  /** €70, or €70.50 */
  money: (amount: number, currency: string) => string;
  /** €70.00, for a column of amounts. */
  exactMoney: (amount: number, currency: string) => string;
  /** 2.125 */
  quantity: (quantity: number) => string;
  /** 5.5%, from 5.5 */
  taxRate: (rate: number) => string;
  /** Plumber · Electrician */
  trades: (trades: readonly Trade[]) => string;
}

/** Joins the parts that are there: `Plumber · 0.8 km`. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const WORDS: Translated<{ today: string; tomorrow: string; zoneTime: (city: string) => string }> = {
  en: { today: 'today', tomorrow: 'tomorrow', zoneTime: (city) => `${city} time` },
  fr: { today: 'aujourd’hui', tomorrow: 'demain', zoneTime: (city) => withDeJoined(`heure de ${city}`) },
};

const A_SUNDAY = Date.UTC(2023, 0, 1);

export function createFormats(language: Language, locale: Locale): Formats {
  const words = WORDS[language];
  const tag =
    locale.languageTags.find((candidate) => candidate.startsWith(`${language}-`)) ??
    `${language}-${locale.region}`;

  // A formatter is slow to build and quick to use, so each is built once, when first needed.
  function dateFormat(options: Intl.DateTimeFormatOptions): (instant: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (instant) =>
      (format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' })).format(instant);
  }
  function dayFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const format = dateFormat(options);
    return (date) => withFirstOfMonth(format(Date.parse(dateOf(date))), language);
  }
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  function number(value: number, options: Intl.NumberFormatOptions): string {
    return (numberFormats[JSON.stringify(options)] ??= new Intl.NumberFormat(tag, options)).format(value);
  }

  const weekdays = {
    narrow: dateFormat({ weekday: 'narrow' }),
    short: dateFormat({ weekday: 'short' }),
    long: dateFormat({ weekday: 'long' }),
  };
  const clock = dateFormat({ hour: '2-digit', minute: '2-digit', hour12: true });
  const monthTitle = dayFormat({ month: 'long', year: 'numeric' });
  const longDate = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const shortDate = dayFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const dayAndMonth = dayFormat({ day: 'numeric', month: 'long' });
  const dayAndShortMonth = dayFormat({ day: 'numeric', month: 'short' });
  const oneDecimal = (value: number): string =>
    number(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

  function time(value: string): string {
    const hoursAndMinutes = value.length > 5 ? value.slice(11, 16) : value;
    return locale.uses24HourClock ? hoursAndMinutes : clock(Date.parse(`2023-01-01T${hoursAndMinutes}Z`));
  }

  function day(localTime: string, now: Date | undefined): string {
    const today = now && todayAt(localTime, now);
    if (dateOf(localTime) === today) return words.today;
    return today && dateOf(localTime) === addDays(today, 1) ? words.tomorrow : shortDate(localTime);
  }

  const dateAndTime = (localTime: string, now?: Date): string => `${day(localTime, now)}, ${time(localTime)}`;

  const zoneTime = (timezone: string): string =>
    words.zoneTime(zoneNameParts(timezone, language).at(-1) ?? timezone);

  return {
    language,
    firstWeekday: firstWeekdayIn(locale.region),
    weekdayName: (weekday, width) => capitalised(weekdays[width](A_SUNDAY + weekday * DAY)),
    monthName: dayFormat({ month: 'long' }),
    monthTitle: (date) => capitalised(monthTitle(date)),
    longDate: (date) => capitalised(longDate(date)),
    shortDate,
    dateRange: (first, last) =>
      first.slice(0, 7) === last.slice(0, 7)
        ? dayAndMonth(first).replace(/\d+(er)?/, `$&–${Number(last.slice(8, 10))}`)
        : `${dayAndShortMonth(first)} – ${dayAndShortMonth(last)}`,
    nearDate: (localTime, now) => capitalised(day(localTime, now)),
    dateWithYear: dayFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    time,
    dateAndTime,
    comingTime: (localTime, now) =>
      dateOf(localTime) === todayAt(localTime, now) ? time(localTime) : dateAndTime(localTime, now),
    zoneTime,
    duration,
    distance: (km) => `${oneDecimal(km)} km`,
    // Rounded here as search's minimum rating is, whichever way the platform rounds a half.
    rating: (average) => oneDecimal(Math.round(average * 10) / 10),
    percent: (share) => number(share, { style: 'percent' }),
    money: (amount, currency) =>
      number(amount, {
        ...moneyFormat(currency),
        ...(Number.isInteger(amount) && { minimumFractionDigits: 0 }),
      }),
    exactMoney: (amount, currency) => number(amount, moneyFormat(currency)),
    quantity: (quantity) => number(quantity, { maximumFractionDigits: 3 }),
    taxRate: (rate) => number(rate / 100, { style: 'percent', maximumFractionDigits: 3 }),
    trades: (trades) => dotted(...trades.map((trade) => TRADE_NAMES[language][trade])),
  };
}

/** For days and months that stand as headings: French gives them no capital of their own. */
export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function duration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${String(rest).padStart(2, '0')}`;
}
