export const MIN_NOTICE_MINUTES = 2 * 60;
export const MAX_NOTICE_MINUTES = 30 * 24 * 60;

/** The last bookable day is today plus this many, in the tradesperson's zone. */
export const BOOKABLE_DAYS_AHEAD = 60;

/** The same for a time that the tradesperson chooses: a year, even a leap one. */
export const CHOOSABLE_DAYS_AHEAD = 366;

export const LONGEST_VISIT_DAYS = 7;
