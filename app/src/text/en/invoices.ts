export const invoices = {
  create: 'Create invoice',
} as const;
