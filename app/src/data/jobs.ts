import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import type { Answer, Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import { enquiriesApi, type Enquiry } from '@tradesman/contract/api/enquiries';
import { jobsApi, type Job } from '@tradesman/contract/api/jobs';
import { quotesApi, type UsualPrices } from '@tradesman/contract/api/quotes';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { useSession } from './session';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
} from './use-endpoint';

export function useJob(id: string, enabled = true): UseQueryResult<Job> {
  return useRead(jobsApi.get, { params: { id } }, { ...KEPT_OFFLINE, ...POLLED, enabled });
}

/** Only the customer knows an enquiry's id. Without one, nothing is read. */
export function useEnquiry(id: string | null | undefined): UseQueryResult<Enquiry> {
  return useRead(
    enquiriesApi.get,
    { params: { id: id ?? '' } },
    { ...KEPT_OFFLINE, ...POLLED, enabled: !!id },
  );
}

/** Those that no booking tells of: with an enquiry, a quote or dates to settle, or an enquiry that came to nothing. */
export function useJobList(tab: 'open' | 'ended'): Pages<Job> {
  return usePages(jobsApi.list, { query: { tab } }, KEPT_OFFLINE);
}

export function useUsualPrices(): UseQueryResult<UsualPrices> {
  // Several parts of one form read it as they appear.
  return useRead(quotesApi.usualPrices, {}, { ...KEPT_OFFLINE, staleTime: MINUTE });
}

/** How to tell from the job that a change whose reply was lost has worked. */
interface Proof<E extends Endpoint> {
  jobId: string;
  hasWorked: (job: Job, sent: Sent<E>) => boolean;
}

/** For a form whose change answers with the whole job. It and its bookings show as they now are, at once. */
export function useJobChange<E extends Endpoint & Pick<typeof jobsApi.get, 'response'>>(
  endpoint: E,
  proof?: Proof<E>,
): Sender<E> {
  const client = useQueryClient();
  const { api } = useSession();
  return useSend(endpoint, {
    ...SHOWS_OWN_ERRORS,
    onSuccess(answer) {
      const job = answer as Job;
      client.setQueryData(keyOf(jobsApi.get, { params: { id: job.id } }), job);
      client.setQueriesData<Enquiry>(
        { queryKey: keyOf(enquiriesApi.get, { params: { id: job.enquiry?.id ?? '' } }) },
        (enquiry) =>
          enquiry && {
            ...enquiry,
            jobs: enquiry.jobs.map((old) => (old.id === job.id ? { ...old, ...job } : old)),
          },
      );
      for (const booking of job.bookings)
        client.setQueryData(keyOf(bookingsApi.get, { params: { id: booking.id } }), booking);
    },
    async findOut(refusal, sent) {
      if (!proof || refusal.code !== 'wrong_status') throw refusal;
      const job = await api(jobsApi.get, { params: { id: proof.jobId } });
      if (!proof.hasWorked(job, sent)) throw refusal;
      return job as Answer<E>;
    },
  });
}

export function jobIdOf(job: Booking | Job): string {
  return 'jobId' in job ? job.jobId : job.id;
}
