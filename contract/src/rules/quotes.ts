import { MINUTE } from './durations';

export const QUOTE_STATUSES = [
  'open',
  'accepted',
  'declined',
  'withdrawn',
  'replaced',
  'expired',
  'closed',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const DAYS_A_QUOTE_STANDS = 30;
export const AN_URGENT_QUOTE_STANDS = 15 * MINUTE;
