import { DAY, HOUR } from './durations';

export const ENQUIRY_STATUSES = ['open', 'agreed', 'declined', 'closed', 'lapsed'] as const;
export type EnquiryStatus = (typeof ENQUIRY_STATUSES)[number];

export const MAX_PEOPLE_ASKED = 3;
export const MAX_OPEN_ENQUIRIES = 5;

export const AN_ENQUIRY_WAITS = 14 * DAY;
export const AN_URGENT_ENQUIRY_WAITS = HOUR;
