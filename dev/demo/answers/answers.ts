import { randomInt } from 'node:crypto';
import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import { invoicesApi } from '@tradesman/contract/api/invoices';
import { jobsApi, type Job } from '@tradesman/contract/api/jobs';
import { messagesApi, type Message } from '@tradesman/contract/api/messages';
import { onCallApi } from '@tradesman/contract/api/on-call';
import { problemsApi } from '@tradesman/contract/api/problems';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { workRecordsApi } from '@tradesman/contract/api/work-records';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { nextInvoice } from '@tradesman/contract/rules/next-invoice';
import { isAwaited } from '@tradesman/contract/rules/working-day';
import type { Language } from '@tradesman/contract/text/language';
import { dayOfDate, zoneNamed } from '@tradesman/server/time/zone';
import type { Actor } from '../actor';
import { freeVisits, priced, recordPayment, TAX_RATE } from '../trade-habits';
import { COME_NOW, WORDING, type Wording } from './wording';

/** A job as its made-up tradesperson finds it. */
export interface Situation {
  me: Actor;
  job: Job;
  /** The latest first. */
  messages: Message[];
  /** The customer's. */
  language: Language;
  words: Wording;
  now: Date;
}

/** It gives nothing if the situation does not call for it. */
type Answer = (situation: Situation) => Promise<unknown>;

const MINUTES_ON_THE_WAY = 20;
const LOWEST_SHARE_OF_PRICE = 0.8;

const write = ({ me, job }: Situation, text: string | undefined): Promise<Message> =>
  me.send(messagesApi.send, { params: job, body: { text } });

const setStatus = ({ me }: Situation, visit: Booking, status: Booking['status']): Promise<Booking> =>
  me.send(bookingsApi.changeStatus, { params: visit, body: { status } });

const today = ({ job, now }: Situation): number => zoneNamed(job.timezone).dayOf(now.getTime());

/** The conversation is all the memory that they have. */
function lastSaid({ me, messages }: Situation): 'booked' | 'coming' | 'done' | undefined {
  const cues = ['booked', 'coming', 'done'] as const;
  return messages
    .filter(({ senderId }) => senderId === me.id)
    .flatMap(({ text }) =>
      cues.filter((cue) => Object.values(WORDING).some((words) => words[cue] === text)),
    )[0];
}

/** A visit is carried out at its own time, unless the customer has asked for it now. */
const isTimeFor = (situation: Situation, instant: string, minutesAhead = 0): boolean =>
  lastSaid(situation) === 'coming' || minutesBetween(situation.now, instant) <= minutesAhead;

const answerProposal: Answer = async ({ me, job }) => {
  for (const { id, openProposals } of job.bookings) {
    const proposal = openProposals.find(({ proposedBy }) => proposedBy !== me.id);
    if (!proposal) continue;
    const lowest = LOWEST_SHARE_OF_PRICE * (job.agreedPrice ?? job.priceFrom ?? 0);
    const status = (proposal.price ?? lowest) < lowest ? 'declined' : 'accepted';
    return me.send(proposalsApi.answer, { params: { id, proposalId: proposal.id }, body: { status } });
  }
};

const confirm: Answer = async (situation) => {
  const request = situation.job.bookings.find(({ status }) => status === 'requested');
  return request && setStatus(situation, request, 'confirmed');
};

const reply: Answer = async (situation) => {
  const { me, job, messages, words } = situation;
  const received = messages.filter(({ senderId }) => senderId !== me.id);
  const unread = received.filter(({ read }) => !read);
  if (!unread[0]) return;
  await me.send(messagesApi.markRead, { params: job, body: { upTo: unread[0].id } });
  const isCalled =
    unread.some(({ text }) => COME_NOW.test(text)) && job.bookings.some(({ status }) => isActive(status));
  return write(
    situation,
    isCalled ? words.coming : words.replies[(received.length - 1) % words.replies.length],
  );
};

const answerUrgentCall: Answer = async ({ me, job, words }) => {
  const isWaiting = job.quotes.at(-1)?.newDatesAsked ?? true;
  if (!isUrgentCall(job) || !job.urgentRates || !isWaiting) return;
  const { items } = await me.send(onCallApi.arrivals, { params: job });
  const { currency, calloutFee } = job.urgentRates;
  const visits = items.filter(({ suggested }) => suggested);
  return me.send(quotesApi.send, {
    params: job,
    body: { ...priced(currency, [[words.callOut, calloutFee]]), visits },
  });
};

const quote: Answer = async (situation) => {
  const { me, job, words } = situation;
  if (job.enquiry?.status !== 'open' || job.urgentRates || job.quotes.length > 0) return;
  const [days, hours] = [randomInt(1, 3), randomInt(4, 8)];
  const visits = await freeVisits(me, { fromDay: today(situation) + randomInt(3, 10), days, hours });
  const price = priced(job.currency, [
    [words.labour, 5 * randomInt(9, 13), days * hours],
    [words.materials, 10 * randomInt(12, 40)],
  ]);
  return me.send(quotesApi.send, { params: job, body: { ...price, visits, note: words.quoteNote } });
};

const offerNewDates: Answer = async (situation) => {
  const { me, job } = situation;
  const asked = job.quotes.find(({ status, newDatesAsked }) => status === 'open' && newDatesAsked);
  const last = asked?.visits.at(-1);
  if (!asked || !last || isUrgentCall(job)) return;
  const visits = await freeVisits(me, {
    fromDay: Math.max(today(situation), dayOfDate(last.localStart.slice(0, 10))) + 1,
    days: asked.visits.length,
    hours: minutesBetween(last.start, last.end) / 60,
  });
  const offer = { params: job, body: { ...asked, visits, validUntil: null } };
  return asked.lines.length > 0 ? me.send(quotesApi.send, offer) : me.send(quotesApi.offerVisits, offer);
};

const offerReturnVisit: Answer = async (situation) => {
  const { me, job, words } = situation;
  if (job.problemStatus !== 'open') return;
  const problems = await me.send(problemsApi.ofJob, { params: job });
  const offers = job.quotes.filter(({ lines, status }) => lines.length === 0 && status !== 'replaced');
  if (offers.length >= problems.items.length) return;
  const visits = await freeVisits(me, { fromDay: today(situation) + 2, days: 1, hours: 1 });
  await me.send(quotesApi.offerVisits, { params: job, body: { visits } });
  return write(situation, words.sorry);
};

const takePayment: Answer = async ({ me, job }) => {
  const invoice = job.invoices.find(({ saidPaidAt }) => saidPaidAt);
  if (invoice) await recordPayment(me, invoice);
  return invoice;
};

const carryOutVisit: Answer = async (situation) => {
  const { me, job, words, now } = situation;
  const [visit, ...later] = job.bookings.filter(
    ({ status }) => status === 'confirmed' || status === 'in_progress',
  );
  if (!visit) return;
  if (visit.status === 'in_progress') {
    if (!isTimeFor(situation, visit.slotEnd)) return;
    const completed = await setStatus(situation, visit, 'completed');
    return later.length > 0 ? completed : finishJob(situation);
  }
  const isTimeToLeave = job.urgentRates || isTimeFor(situation, visit.slotStart, MINUTES_ON_THE_WAY);
  if (isTimeToLeave && !visit.localSetOff && isAwaited(visit, now))
    return me.send(workingDayApi.setOff, { params: visit });
  if (isTimeFor(situation, visit.slotStart)) return setStatus(situation, visit, 'in_progress');
  if (lastSaid(situation) !== 'booked') return write(situation, words.booked);
};

/** A return visit leaves nothing to invoice, and the job keeps its first note. */
async function finishJob(situation: Situation): Promise<Message> {
  const { me, language, words } = situation;
  const job = await me.send(jobsApi.get, { params: situation.job });
  const price = job.invoices.length === 0 && nextInvoice(job, { taxRate: TAX_RATE, language });
  if (price) {
    await me.send(workRecordsApi.save, { params: job, body: { note: words.workNote } });
    await me.send(invoicesApi.issue, { params: job, body: { ...price, language } });
  }
  return write(situation, words.done);
}

/** The most pressing first. */
export const ANSWERS = [
  answerProposal,
  confirm,
  answerUrgentCall,
  reply,
  quote,
  offerNewDates,
  offerReturnVisit,
  takePayment,
  carryOutVisit,
];
