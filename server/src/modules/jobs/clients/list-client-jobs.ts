import type { clientsApi } from '@tradesman/contract/api/clients';
import type { Job } from '@tradesman/contract/api/jobs';
import type { Page } from '@tradesman/contract/api/paging';
import type { Call } from '../../../http/route';
import { requireClient } from '../../people/clients/clients';
import { pageOfJobs } from '../list-jobs';

export async function listClientJobs(call: Call<typeof clientsApi.jobs>): Promise<Page<Job>> {
  const { db, caller, params } = call;
  await requireClient(db, caller.id, params.id);
  return pageOfJobs(call, db.selectFrom('jobs').where('clientId', '=', params.id));
}
