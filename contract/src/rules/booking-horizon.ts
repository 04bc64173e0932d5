import { HOUR } from './durations';

export const MINIMUM_NOTICE = 2 * HOUR;

/** The last bookable day is today plus this many, in the tradesperson's zone. */
export const BOOKABLE_DAYS_AHEAD = 60;
