import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { jobLinksApi } from '@tradesman/contract/api/job-links';
import { keyOf, SHOWS_OWN_ERRORS, useRead, useSend, type Sender } from './use-endpoint';

/** The user's link to a job, made on first use. It is never remembered, since another device may have replaced it. */
export function useJobLink(id: string): UseQueryResult<{ url: string }> {
  return useRead(jobLinksApi.keep, { params: { id } }, { gcTime: 0 });
}

export function useReplaceJobLink(): Sender<typeof jobLinksApi.replace> {
  const client = useQueryClient();
  return useSend(jobLinksApi.replace, {
    ...SHOWS_OWN_ERRORS,
    onSuccess: (link, { params }) => client.setQueryData(keyOf(jobLinksApi.keep, { params }), link),
  });
}
