export const ROLES = ['customer', 'tradesperson'] as const;
export type Role = (typeof ROLES)[number];
