import { DAY, HOUR, MINUTE } from './durations';

export const ENQUIRY_STATUSES = ['open', 'agreed', 'declined', 'closed', 'lapsed'] as const;
export type EnquiryStatus = (typeof ENQUIRY_STATUSES)[number];

export const MAX_PEOPLE_ASKED = 3;
export const MAX_OPEN_ENQUIRIES = 5;

export const AN_ENQUIRY_WAITS = 14 * DAY;
export const AN_URGENT_ENQUIRY_WAITS = HOUR;
export const LONGEST_ON_CALL = DAY;
/** Any later is no answer to an urgent call. */
export const LATEST_ARRIVAL = 12 * HOUR;
/** The times to offer allow for this, since nobody sets off until the customer has accepted. */
export const TIME_TO_ACCEPT = 5 * MINUTE;

/** Whether someone is waiting for help now. Once that is agreed, the job is like any other. */
export function isUrgentCall({
  enquiry,
}: {
  enquiry?: { urgent: boolean; status: EnquiryStatus } | null;
}): boolean {
  return !!enquiry?.urgent && enquiry.status === 'open';
}
