import { logbookApi } from '@tradesman/contract/api/logbook';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { listDueAgain } from './list-due-again';
import { listPastJobs } from './list-past-jobs';

export const logbook: Feature = {
  routes: [route(logbookApi.list, listPastJobs), route(logbookApi.dueAgain, listDueAgain)],
  // A copy of other tables, which its triggers rewrite as those are erased.
  personalData: { logbookEntries: 'none' },
};
