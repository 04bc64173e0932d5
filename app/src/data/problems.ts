import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  problemsApi,
  type JobsProblems,
  type JobTimeline,
  type Problem,
} from '@tradesman/contract/api/problems';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
} from './use-endpoint';

export function useProblemsOfJob(id: string, enabled = true): UseQueryResult<JobsProblems> {
  return useRead(problemsApi.ofJob, { params: { id } }, { ...KEPT_OFFLINE, ...POLLED, enabled });
}

/** Their next steps follow their jobs' visits, so it is polled, but only while there are any. */
export function useUnsettledProblems(): Pages<Problem> {
  return usePages(
    problemsApi.list,
    { query: {} },
    {
      ...KEPT_OFFLINE,
      refetchInterval: ({ state }) => !!state.data?.pages[0]?.items.length && POLLED.refetchInterval,
    },
  );
}

export function useJobTimeline(problemId: string): UseQueryResult<JobTimeline> {
  return useRead(problemsApi.timeline, { params: { id: problemId } }, { gcTime: 0 });
}

/** The problem shows as it now is, at once. */
export function useProblemChange(): Sender<typeof problemsApi.change> {
  const client = useQueryClient();
  return useSend(problemsApi.change, {
    onSuccess(changed) {
      client.setQueryData<JobsProblems>(
        keyOf(problemsApi.ofJob, { params: { id: changed.jobId } }),
        (old) => old && { ...old, items: old.items.map((item) => (item.id === changed.id ? changed : item)) },
      );
    },
  });
}
