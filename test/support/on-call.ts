import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { afterNoon, newTradesperson, visitAt, type Person } from './people';
import { enquiryTo, quoteOf } from './quotes';

export const RATES = { calloutFee: 60, hourlyRate: 50, currency: 'EUR' };
export const ON_CALL_PHONE = '+33639980777';

export const minutesAfterNoon = (minutes: number) => afterNoon(minutes * MINUTE).toISOString();

/** For 20 hours from `THURSDAY_NOON`, unless told otherwise. */
export const goOnCall = (tradesperson: Person, changes = {}) =>
  tradesperson.put('/me/on-call', { until: afterNoon(20 * HOUR).toISOString(), ...RATES, ...changes });

export async function newOnCall(server: { url: string }, tradesperson = {}, terms = {}) {
  const person = await newTradesperson(server, tradesperson);
  await person.patch('/me', { phone: ON_CALL_PHONE });
  await goOnCall(person, terms);
  return person;
}

export const callForHelp = (customer: Person, tradespeople: { id: string }[], changes = {}) =>
  customer.post(
    '/enquiries',
    enquiryTo(tradespeople, { urgent: true, description: 'A pipe has burst.', ...changes }),
  );

export const offerToCome = (tradesperson: Person, job: { id: string }, start: string) =>
  tradesperson.post(`/jobs/${job.id}/quotes`, quoteOf(RATES.calloutFee, { visits: [visitAt(start)] }));
