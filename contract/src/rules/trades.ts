export const TRADES = [
  'plumber',
  'mason',
  'electrician',
  'carpenter',
  'painter',
  'locksmith',
  'other',
] as const;
export type Trade = (typeof TRADES)[number];
