import * as z from 'zod';
import { BOOKING_STATUSES, JOB_EVENT_KINDS } from '../rules/booking-status';
import { PROBLEM_STATUSES } from '../rules/problems';
import { LAPSE_CAUSES } from '../rules/proposals';
import { ROLES } from '../rules/roles';
import { TRADES } from '../rules/trades';
import type { Endpoints } from './endpoint';
import {
  doorContact,
  doorDetails,
  id,
  idParam,
  instant,
  instantOut,
  latitude,
  line,
  localTimeOut,
  longitude,
  paragraph,
  queryFlag,
  uploadedPhoto,
} from './fields';
import { urgentRates } from './on-call';
import { pageOf, pageQuery } from './paging';
import { series } from './series';

export const MAX_JOB_PHOTOS = 3;
export const MAX_REASON_LENGTH = 500;

const status = z.enum(BOOKING_STATUSES);

const party = z.object({
  id: z.string().nullable(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable().describe('Shared for as long as the street address is.'),
  deleted: z.boolean(),
});
export type Party = z.infer<typeof party>;

export const proposal = z.object({
  id: z.string(),
  proposedBy: z.string(),
  slotStart: instantOut.nullable(),
  localStart: localTimeOut.nullable(),
  price: z.number().nullable(),
  status: z.enum(['open', 'accepted']),
  at: instantOut.describe('When it reached that status.'),
  localAt: localTimeOut,
  bookingStatus: status.describe('The booking’s status at that time.'),
});
export type Proposal = z.infer<typeof proposal>;

const noShow = z.object({
  side: z.enum(ROLES).describe('The party said not to have turned up.'),
  localDeadline: localTimeOut
    .nullable()
    .describe('Until when the report can be disputed. Null once it has been.'),
});

/** What a job and each of its bookings have in common. */
export const jobFacts = z.object({
  customerId: z.string().nullable().describe('Null for a tradesperson’s own job.'),
  tradespersonId: z.string(),
  clientId: z.string(),
  customer: party.describe('For an own job, its client, with no id.'),
  tradesperson: party.extend({ id: z.string() }),
  serviceId: z.string().nullable(),
  serviceName: z.string().describe('For an own job, its title.'),
  priceFrom: z.number().nullable(),
  agreedPrice: z.number().nullable(),
  urgentRates,
  currency: z.string(),
  trades: z.array(z.enum(TRADES)),
  timezone: z.string(),
  addressLine: z
    .string()
    .nullable()
    .describe(
      'The tradesperson gets this, the flat, the access notes, the contact and the exact position only while ' +
        'the booking is confirmed, in progress or completed in the last 30 days, and never from 30 days after its slot.',
    ),
  flat: z.string().nullable(),
  accessNotes: z.string().nullable(),
  contactName: z.string().nullable().describe('Who opens the door, when that is not the customer.'),
  contactPhone: z.string().nullable(),
  addressLabel: z.string().nullable().describe('For the customer alone: the label of that saved address.'),
  area: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  exactPosition: z.boolean().describe('Unless this is true, find the door by its address.'),
  distanceKm: z.number().nullable().describe('From the tradesperson’s base to the position given here.'),
  description: z.string(),
  photoUrls: z.array(z.string()),
  frozen: z.boolean().describe('After a block or a suspension, it takes no proposal, message or delay.'),
  reviewed: z.boolean(),
  problemStatus: z
    .enum(PROBLEM_STATUSES)
    .optional()
    .describe('Of the job’s latest problem, if it has had one.'),
});
export type JobFacts = z.infer<typeof jobFacts>;

export const booking = jobFacts.extend({
  id: z.string(),
  jobId: z.string(),
  durationMinutes: z.number(),
  slotStart: instantOut,
  slotEnd: instantOut,
  localStart: localTimeOut,
  localEnd: localTimeOut,
  slotAgreedAt: instantOut.nullable().describe('When it was confirmed or, after that, last moved.'),
  delayMinutes: z.number().describe('How late the tradesperson expects to be, until the job starts.'),
  reportedDelayMinutes: z
    .number()
    .describe('The delay reported for this job itself, and not passed on by an earlier one.'),
  localExpected: localTimeOut.nullable().describe('The start plus `delayMinutes`, if there is a delay.'),
  localSetOff: localTimeOut.nullable().describe('When they said that they were on their way.'),
  status,
  statusHistory: z.array(
    z.object({
      kind: z.enum(JOB_EVENT_KINDS).describe('What happened. The status is the one that it led to.'),
      status,
      at: instantOut,
      localAt: localTimeOut,
      by: z.string().nullable(),
    }),
  ),
  cancelReason: z.string().nullable().describe('Why it was cancelled or declined.'),
  cancelSide: z.enum(ROLES).nullable().describe('The party that a cancellation is put down to.'),
  openProposals: z.array(proposal).describe('Those on offer, oldest first: at most one time and one price.'),
  openProposal: proposal.nullable().describe('The latest of them.'),
  lapsedProposal: proposal
    .extend({ cause: z.enum(LAPSE_CAUSES) })
    .nullable()
    .describe(
      'An unanswered time that can no longer be accepted, until it is withdrawn, declined or replaced.',
    ),
  acceptedProposals: z.array(proposal),
  noShow: noShow.nullable().describe('A report that can still be disputed, or that has been.'),
  disputed: z.boolean().describe('The parties disagree on what happened, so it never counts as kept.'),
  quoted: z.boolean().describe('Its job has had a quote or an offer of visits.'),
  invoiced: z.boolean().describe('Its job has had an invoice.'),
  visitInvoiced: z.boolean().optional().describe('An invoice that still stands bills this visit’s work.'),
  series: series.optional().describe('Only if its job has other visits.'),
  laterMoves: z
    .array(z.object({ bookingId: z.string(), proposedBy: z.string() }))
    .optional()
    .describe('On the first open visit of several: the later ones for which another time is proposed.'),
  earlierReview: z
    .enum(['replaceable', 'hidden'])
    .optional()
    .describe('The job’s review was written before this visit was completed. One that is hidden stays.'),
  earlierJobs: z
    .number()
    .optional()
    .describe('On a request, for the tradesperson: how many earlier jobs the two agreed and kept.'),
  unreadMessages: z.number(),
  createdAt: instantOut,
  updatedAt: instantOut,
});
export type Booking = z.infer<typeof booking>;

export const MIN_DESCRIPTION = 10;
export const MAX_DESCRIPTION = 500;

/** What a customer says of a job, with a slot or without. */
export const jobRequest = z.object({
  addressLine: line(1, 450),
  ...doorDetails,
  ...doorContact.shape,
  lat: latitude,
  lon: longitude,
  description: paragraph(MIN_DESCRIPTION, MAX_DESCRIPTION),
  photoUrls: z.array(uploadedPhoto).max(MAX_JOB_PHOTOS).nullish(),
});
export type JobRequest = z.infer<typeof jobRequest>;

const seenTerms = z
  .object({ priceFrom: z.number().nullable(), durationMinutes: z.int(), currency: line(3, 3).nullish() })
  .describe('The service as the customer saw it. If it now differs, the answer is `offer_changed`.');

const usedTradesperson = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  trades: z.array(z.enum(TRADES)),
  completedJobs: z.number(),
});
export type UsedTradesperson = z.infer<typeof usedTradesperson>;

const bookingTab = z
  .enum(['upcoming', 'history', 'requests', 'jobs'])
  .describe('`requests` and `jobs` split `upcoming` into the unanswered and the rest.');
export type BookingTab = z.infer<typeof bookingTab>;

export const bookingsApi = {
  request: {
    method: 'POST',
    path: '/bookings',
    summary: 'Request a free slot',
    access: 'customer',
    rateLimit: { max: 120, seconds: 3600 },
    headers: z.object({
      'idempotency-key': line(1, 255).optional().describe('Sending it again returns the first booking.'),
    }),
    body: jobRequest.extend({
      tradespersonId: id,
      serviceId: id,
      slotStart: instant,
      seen: seenTerms.nullish(),
    }),
    status: 201,
    response: booking,
  },
  list: {
    method: 'GET',
    path: '/bookings',
    summary: 'List your bookings: history latest first, the others soonest first',
    access: 'signed_in',
    query: pageQuery.extend({
      tab: bookingTab.default('upcoming'),
      trade: z.enum(TRADES).optional(),
      perJob: queryFlag
        .optional()
        .describe('True lists each job once: by its first open visit, or in history once it has none.'),
      overdue: queryFlag
        .optional()
        .describe('True keeps only those whose slot ended a day ago or more, and false only the others.'),
    }),
    response: pageOf(booking),
  },
  get: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Read one of your bookings',
    access: 'signed_in',
    params: idParam,
    response: booking,
  },
  changeStatus: {
    method: 'PATCH',
    path: '/bookings/:id/status',
    summary: 'Confirm, decline, cancel, start or complete a booking',
    access: 'signed_in',
    params: idParam,
    body: z.object({ status, reason: line(0, MAX_REASON_LENGTH).nullish() }),
    response: booking,
  },
  undo: {
    method: 'POST',
    path: '/bookings/:id/undo',
    summary: 'Undo Start, or Complete within a day and before any review',
    access: 'tradesperson',
    rateLimit: { max: 30, seconds: 3600 },
    params: idParam,
    body: z.object({
      from: status
        .optional()
        .describe('The status to undo, so that sending it twice goes back only one step.'),
    }),
    response: booking,
  },
  usedTradespeople: {
    method: 'GET',
    path: '/me/tradespeople',
    summary: 'List the tradespeople who have completed a job for you and can be booked again, latest first',
    access: 'customer',
    query: pageQuery.extend({ trade: z.enum(TRADES).optional() }),
    response: pageOf(usedTradesperson),
  },
} satisfies Endpoints;
