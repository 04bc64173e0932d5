import type { invoices as english } from '../en/invoices';
import type { Translation } from '../translation';

export const invoices: Translation<typeof english> = {
  create: 'Créer la facture',
};
