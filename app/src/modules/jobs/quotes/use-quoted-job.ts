import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { useJob } from '../../../data/jobs';

/** A booking's job, read only if it has had a quote. It leaves out the prices that the booking shows as proposals. */
export function useQuotedJob({ jobId, quoted, openProposals, acceptedProposals }: Booking): Job | undefined {
  const job = useJob(jobId, quoted).data;
  if (!job || !quoted) return undefined;
  const proposed = [...openProposals, ...acceptedProposals].map(({ id }) => id);
  return { ...job, quotes: job.quotes.filter(({ id }) => !proposed.includes(id)) };
}
