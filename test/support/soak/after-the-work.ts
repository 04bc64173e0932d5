import type { Person } from '../people';
import { quoteOf } from '../quotes';
import type { Callers } from './ledger';

export const SEQUELS = ['nothing', 'paid', 'payment removed', 'credited', 'problem'] as const;

export interface Aftermath {
  /** An own job has none. */
  customer?: Person;
  tradesperson: Person;
  stars: number;
  sequel: (typeof SEQUELS)[number];
}

type Visit = { id: string; jobId: string };

/** All at once, since each of these changes the same job. */
export async function followUp(callers: Callers, plan: Aftermath, completed: Visit) {
  await Promise.all([bill, recordWork, review, complain].map((act) => act(callers, plan, completed)));
}

/** Two invoices race for their numbers. Two payments, which come to more than is due, race with any credit note. */
async function bill(
  { ledger, send }: Callers,
  { customer, tradesperson, sequel }: Aftermath,
  { jobId }: Visit,
) {
  async function issue(path: string, body?: object) {
    const paper = await send(tradesperson, 'POST', path, body);
    if (paper) ledger.numbers.push({ id: paper.id, number: paper.number });
    return paper;
  }
  const [invoice] = await Promise.all(
    [false, true].map((deposit) => issue(`/jobs/${jobId}/invoices`, quoteOf(120, { deposit }))),
  );
  if (!invoice || sequel === 'nothing') return;

  const path = `/invoices/${invoice.id}`;
  const pay = (amount: number) => send(tradesperson, 'POST', `${path}/payments`, { amount });
  const [answers] = await Promise.all([
    Promise.all([70.1, 80.2].map(pay)),
    customer && send(customer, 'PUT', `${path}/said-paid`),
    sequel === 'credited' && issue(`${path}/credit`),
  ]);
  // For less than was paid, so that a payment is split between the two.
  if (sequel === 'credited') await issue(`/jobs/${jobId}/invoices`, quoteOf(60, { keepPayments: true }));
  const paid = answers.find(Boolean);
  if (!paid) return;

  const { id } = paid.payments[0];
  if (sequel !== 'payment removed') ledger.made.add(id);
  else if (await send(tradesperson, 'DELETE', `${path}/payments/${id}`)) ledger.removed.push(id);
  const settled = sequel === 'paid' && (await pay(paid.due));
  if (settled) ledger.made.add(settled.payments.at(-1).id);
}

async function recordWork({ ledger, send }: Callers, { tradesperson }: Aftermath, { jobId }: Visit) {
  const record = { note: 'Replaced the trap.', dueAgainMonths: 1 };
  if (await send(tradesperson, 'PUT', `/jobs/${jobId}/work-record`, record))
    ledger.recordedJobIds.push(jobId);
}

async function review({ send }: Callers, { customer, stars }: Aftermath, { id: bookingId }: Visit) {
  if (customer) await send(customer, 'POST', '/reviews', { bookingId, stars });
}

async function complain(
  { ledger, send }: Callers,
  { customer, sequel, stars }: Aftermath,
  { id: bookingId }: Visit,
) {
  if (!customer || sequel !== 'problem') return;
  const problem = await send(customer, 'POST', '/problems', { bookingId, description: 'It drips again.' });
  // The others are left for the minute job to send to the operators.
  if (
    problem &&
    stars > 2 &&
    (await send(customer, 'PATCH', `/problems/${problem.id}`, { status: 'settled' }))
  )
    ledger.settledProblemIds.push(problem.id);
}
