import { HOUR } from '@tradesman/contract/rules/durations';
import { confirmingToken } from '@tradesman/server/modules/people/account/confirming-link';
import { presentAddress } from '@tradesman/server/modules/people/account/email-addresses';
import { newInvoice } from '../invoices';
import { afterNoon, newBooking, newOwnJob, type Person, type Tradesperson } from '../people';
import { quoteOf, THREE_DAYS } from '../quotes';
import type { Stage } from './scene';
import { JPEG } from './valid-request';

/** Given two new people, it says who calls, and gives the fields that differ from the scene's. */
type Situation = (
  customer: Person,
  tradesperson: Tradesperson,
  server: Stage,
) => Promise<{ caller?: Person; [field: string]: unknown }>;

const lastPartOf = (url: string) => url.split('/').at(-1);

const bookedToday =
  (status: string): Situation =>
  async (customer, caller) => {
    const { id } = await newBooking(customer, caller, {
      status,
      slotStart: afterNoon(3 * HOUR).toISOString(),
    });
    return { caller, id, minutes: 15 };
  };

const completed: Situation = async (caller, tradesperson) => ({
  caller,
  bookingId: (await newBooking(caller, tradesperson, { status: 'completed' })).id,
});

async function missed(caller: Person, tradesperson: Tradesperson, { db }: Stage) {
  const { id } = await newBooking(caller, tradesperson, { status: 'confirmed' });
  const thisMorning = { slotStart: afterNoon(-2 * HOUR), slotEnd: afterNoon(-HOUR) };
  await db.updateTable('bookings').set(thisMorning).where('id', '=', id).execute();
  return { caller, id };
}

const reportedMissed: Situation = async (...people) => {
  const { caller, id } = await missed(...people);
  await caller.post(`/bookings/${id}/no-show`);
  return { caller, id };
};

const quoted: Situation = async (caller, tradesperson) => {
  const { jobId } = await newBooking(caller, tradesperson, { status: 'confirmed' });
  const { id } = await tradesperson.post(`/jobs/${jobId}/quotes`, quoteOf(900, { visits: THREE_DAYS }));
  return { caller, id };
};

const behindALink =
  (paper: 'quote' | 'invoice'): Situation =>
  async (_customer, tradesperson) => {
    const job = await newOwnJob(tradesperson);
    const { id } = await (paper === 'quote'
      ? tradesperson.post(`/jobs/${job.id}/quotes`, quoteOf(900))
      : newInvoice(tradesperson, job.id));
    return { id, token: lastPartOf((await tradesperson.put(`/jobs/${job.id}/link`)).url) };
  };

const mailed: Situation = async (caller, _tradesperson, { db }) => {
  const { linkKey: key } = await presentAddress(db, caller.id);
  return { caller, key, token: confirmingToken(key) };
};

const withAPage: Situation = async (customer, { id }) => ({
  slug: lastPartOf((await customer.get(`/tradespeople/${id}`)).pageUrl),
});

/** For the endpoints that need more than the scene holds before they accept a request. */
export const SITUATIONS: Record<string, Situation> = {
  'POST /auth/signup': async ({ email }) => ({ email: `another-${email}` }),
  'PUT /me/email': async (caller) => ({ caller, email: `another-${caller.email}` }),
  'POST /auth/email/resend': async (caller) => ({ caller }),
  'POST /bookings': async (caller, { id, serviceId }) => ({ caller, tradespersonId: id, serviceId }),
  'POST /enquiries': async (caller, { id }) => ({ caller, tradespersonIds: [id] }),
  'POST /auth/email/confirm': mailed,
  'GET /unsubscribe/:key': mailed,
  'POST /unsubscribe/:key': mailed,
  'GET /not-me/:key': mailed,
  'POST /not-me/:key': mailed,
  'GET /p/:slug': withAPage,
  'GET /cards/:slug': withAPage,
  'GET /pages/:slug': withAPage,
  'GET /j/:token': behindALink('quote'),
  'GET /j/:token/quotes/:id/:answer': behindALink('quote'),
  'POST /j/:token/quotes/:id/:answer': behindALink('quote'),
  'GET /j/:token/quotes/:id/pdf': behindALink('quote'),
  'GET /j/:token/invoices/:id/pdf': behindALink('invoice'),
  'PUT /quotes/:id/new-dates': quoted,
  'PATCH /quotes/:id': quoted,
  'POST /bookings/:id/on-my-way': bookedToday('confirmed'),
  'PUT /bookings/:id/delay': bookedToday('confirmed'),
  'PUT /bookings/:id/later-delays': bookedToday('in_progress'),
  'POST /bookings/:id/undo': bookedToday('in_progress'),
  'POST /bookings/:id/no-show': missed,
  'DELETE /bookings/:id/no-show': reportedMissed,
  'POST /bookings/:id/no-show/dispute': async (customer, caller, server) => ({
    ...(await reportedMissed(customer, caller, server)),
    caller,
  }),
  'POST /reviews': completed,
  'POST /problems': completed,
  'GET /photos/:id': async (caller) => ({ caller, id: lastPartOf((await caller.post('/photos', JPEG)).url) }),
  'GET /calendars/:token/bookings.ics': async (_customer, tradesperson) => ({
    token: (await tradesperson.post('/me/calendar-feed')).url.split('/').at(-2),
  }),
  'PATCH /jobs/:id/status': async (caller, tradesperson) => ({
    caller,
    id: (await newBooking(caller, tradesperson)).jobId,
    status: 'cancelled',
  }),
  async 'PATCH /bookings/:id/proposals/:proposalId'(caller, tradesperson) {
    const { id } = await newBooking(caller, tradesperson);
    return {
      caller,
      id,
      proposalId: (await tradesperson.post(`/bookings/${id}/proposals`, { price: 90 })).id,
    };
  },
  // After a block, a problem goes straight to the operators.
  async 'GET /operator/problems/:id/timeline'(customer, tradesperson) {
    const { id: bookingId } = await newBooking(customer, tradesperson, { status: 'completed' });
    await customer.put(`/me/blocks/${tradesperson.id}`);
    return { id: (await customer.post('/problems', { bookingId, description: 'It drips again.' })).id };
  },
};
