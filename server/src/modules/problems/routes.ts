import { problemsApi } from '@tradesman/contract/api/problems';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { attendToDueProblems } from './attend-to-due-problems';
import { changeProblem } from './change-problem';
import { listProblemsOfJob, listUnsettledProblems } from './list-problems';
import { personalData } from './personal-data';
import { raiseProblem } from './raise-problem';
import { readTimeline } from './read-timeline';

export const problems: Feature = {
  routes: [
    route(problemsApi.raise, raiseProblem),
    route(problemsApi.list, listUnsettledProblems),
    route(problemsApi.ofJob, listProblemsOfJob),
    route(problemsApi.change, changeProblem),
    route(problemsApi.timeline, readTimeline),
  ],
  everyMinute: [attendToDueProblems],
  personalData,
};
