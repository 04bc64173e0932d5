import Papa from 'papaparse';
import { newBooking, newParties, PASSWORD, type Person } from './people';
import { quoteOf } from './quotes';

/** The example in the IBAN registry. */
export const IBAN = 'FR1420041010050500013M02606';

export function businessOf(changes = {}) {
  return {
    legalName: 'Marais Plumbing SARL',
    address: '3 Rue du Modèle\n75003 Paris',
    iban: IBAN,
    currentPassword: PASSWORD,
    ...changes,
  };
}

export const saveBusiness = (tradesperson: Person, changes = {}) =>
  tradesperson.put('/me/business', businessOf(changes));

/** One line in euros, which includes 20% tax. */
export const newInvoice = (tradesperson: Person, jobId: string, total = 120, changes = {}) =>
  tradesperson.post(`/jobs/${jobId}/invoices`, quoteOf(total, changes));

export const pay = (tradesperson: Person, { id }: { id: string }, amount: number, changes = {}) =>
  tradesperson.post(`/invoices/${id}/payments`, { amount, ...changes });

export const credit = (tradesperson: Person, { id }: { id: string }) =>
  tradesperson.post(`/invoices/${id}/credit`);

/** Two new people, and the invoice of €120 for their completed booking. */
export async function newInvoicedJob(server: { url: string }, changes = {}) {
  const [customer, pro] = await newParties(server);
  const booking = await newBooking(customer, pro, { status: 'completed' });
  const { jobId } = booking;
  return { customer, pro, booking, jobId, invoice: await newInvoice(pro, jobId, 120, changes) };
}

/** The accountant's file in English, with each row's cells by their headings. */
export async function spreadsheetOf(tradesperson: Person, range = 'from=2000-01-01&to=2099-12-31') {
  const { body } = await tradesperson.send('GET', `/me/invoices.csv?${range}`);
  return Papa.parse<Record<string, string>>(body.toString(), { header: true, skipEmptyLines: true }).data;
}
