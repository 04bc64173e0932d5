import { UNNAMED } from '../text/account-names';
import type { Language } from '../text/language';
import type { EarlierReview } from './booking-state';
import { closedAt, type BookingStatus } from './booking-status';
import { DAY } from './durations';

const OPEN_FOR = 90 * DAY;

interface Job {
  reviewed: boolean;
  earlierReview?: EarlierReview | null;
  status: BookingStatus;
  statusHistory: { at: string }[];
}

type ReviewRefusal = 'wrong_status' | 'already_reviewed' | 'review_closed';

/** A job is reviewed within 90 days of a completed visit, and again only after a later one. Null if it can be now. */
export function whyNotReviewable(job: Job, now: Date): ReviewRefusal | null {
  const completion = job.status === 'completed' && closedAt(job);
  if (!completion) return 'wrong_status';
  if (job.reviewed && job.earlierReview !== 'replaceable') return 'already_reviewed';
  return now.getTime() - completion.getTime() > OPEN_FOR ? 'review_closed' : null;
}

/** "Camille D.", which is all that a review shows of its author. */
export function authorName(displayName: string, language: Language): string {
  const [firstName = '', ...others] = displayName.normalize().trim().split(/\s+/);
  const initial = others.flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []).pop();
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName || UNNAMED.customer[language];
}
