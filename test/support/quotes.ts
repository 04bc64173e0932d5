import { PARIS, visitAt, type Person } from './people';

export const THREE_DAYS = ['08', '09', '10'].map((day) => visitAt(`2027-03-${day}T07:00:00.000Z`, 480));

export function enquiryTo(tradespeople: { id: string }[], changes = {}) {
  return {
    tradespersonIds: tradespeople.map(({ id }) => id),
    addressLine: '12 Rue Exemple, 75004 Paris',
    ...PARIS,
    description: 'The garden wall leans and needs building again.',
    ...changes,
  };
}

export function quoteOf(unitPrice: number, changes = {}) {
  const lines = [{ description: 'Labour', quantity: 1, unitPrice, taxRate: 20 }];
  return { currency: 'EUR', pricesIncludeTax: true, lines, ...changes };
}

export const accept = (customer: Person, quote: { id: string }) =>
  customer.send('PATCH', `/quotes/${quote.id}`, { status: 'accepted' });

/** An enquiry whose quote has been accepted. */
export async function newQuotedJob(customer: Person, tradesperson: Person, visits = THREE_DAYS) {
  const { jobs } = await customer.post('/enquiries', enquiryTo([tradesperson]));
  const quote = await tradesperson.post(
    `/jobs/${jobs[0]!.id}/quotes`,
    quoteOf(2850, { visits, title: 'Garden wall' }),
  );
  return customer.patch(`/quotes/${quote.id}`, { status: 'accepted' });
}

/** Offers them for the job, and has the customer accept. Gives the job's last booking. */
export async function addVisits(
  customer: Person,
  tradesperson: Person,
  jobId: string,
  visits: typeof THREE_DAYS,
  terms = {},
) {
  const offer = await tradesperson.post(`/jobs/${jobId}/visit-offers`, { visits, ...terms });
  return (await customer.patch(`/quotes/${offer.id}`, { status: 'accepted' })).bookings.at(-1)!;
}

export async function complete(tradesperson: Person, { id }: { id: string }) {
  await tradesperson.patch(`/bookings/${id}/status`, { status: 'in_progress' });
  await tradesperson.patch(`/bookings/${id}/status`, { status: 'completed' });
}
