import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { useState } from 'react';
import { openQuotesOf } from '../../jobs/quotes/job-stage';

/** Where an urgent call stands with one tradesperson. */
export type CallState =
  | 'waiting'
  | 'offered'
  | 'ranOut'
  | 'taken'
  | 'withdrawn'
  | 'turnedDown'
  | 'agreed'
  | 'declined'
  | 'closed'
  | 'lapsed';

export function stateOfCall(job: Job, now: Date): CallState {
  const { enquiry } = job;
  if (enquiry?.status !== 'open') return enquiry?.status ?? 'agreed';
  if (new Date(enquiry.lapsesAt) <= now) return 'lapsed';
  const offer = lastOfferOf(job);
  if (!offer) return 'waiting';
  if (offer.status === 'declined') return 'turnedDown';
  if (offer.status === 'withdrawn') return 'withdrawn';
  if (offer.status !== 'open' || new Date(offer.expiresAt) <= now) return 'ranOut';
  return offer.datesTaken || offer.newDatesAsked ? 'taken' : 'offered';
}

export function isOver(state: CallState): state is 'agreed' | 'declined' | 'closed' | 'lapsed' {
  return ['agreed', 'declined', 'closed', 'lapsed'].includes(state);
}

export function lastOfferOf(job: Job): Quote | undefined {
  return openQuotesOf(job)[0] ?? job.quotes.at(-1);
}

export function agreedVisitOf(jobs: Job[]): Booking | undefined {
  return jobs.find(({ enquiry }) => enquiry?.status === 'agreed')?.bookings[0];
}

/** Whether these jobs show as an urgent call. One that is agreed while it is watched stays so, to lead on to its visit. */
export function useIsHelpNow(jobs: Job[]): boolean {
  const isAgreed = jobs.some(({ quotes }) => quotes.some(({ status }) => status === 'accepted'));
  const isCall = !!jobs[0]?.enquiry?.urgent && !isAgreed;
  const [wasCall, setWasCall] = useState(isCall);
  if (isCall && !wasCall) setWasCall(true);
  return isCall || (wasCall && !!agreedVisitOf(jobs));
}
