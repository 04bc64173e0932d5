import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { workRecordsApi, type WorkRecord } from '@tradesman/contract/api/work-records';
import { KEPT_OFFLINE, keyOf, useRead, useSend, type Sender, type SHOWS_OWN_ERRORS } from './use-endpoint';

/** Without a job, nothing is read. */
export function useWorkRecord(jobId = ''): UseQueryResult<WorkRecord> {
  return useRead(workRecordsApi.get, { params: { id: jobId } }, { ...KEPT_OFFLINE, enabled: jobId !== '' });
}

/** For a change that answers with the job's record, which then shows at once. */
export function useRecordChange<E extends Endpoint & Pick<typeof workRecordsApi.get, 'response'>>(
  endpoint: E,
  jobId: string,
  options?: typeof SHOWS_OWN_ERRORS,
): Sender<E> {
  const client = useQueryClient();
  return useSend(endpoint, {
    ...options,
    onSuccess: (record) =>
      client.setQueryData<WorkRecord>(
        keyOf(workRecordsApi.get, { params: { id: jobId } }),
        record as WorkRecord,
      ),
  });
}
