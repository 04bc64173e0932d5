import { HOUR } from './durations';

export const MINIMUM_NOTICE = 2 * HOUR;

/** The last bookable day is today plus this many, in the tradesperson's zone. */
export const BOOKABLE_DAYS_AHEAD = 60;

/** The same for a time that the tradesperson chooses: a year, even a leap one. */
export const CHOOSABLE_DAYS_AHEAD = 366;

export const LONGEST_VISIT_DAYS = 7;
