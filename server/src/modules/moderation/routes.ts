import { demandApi } from '@tradesman/contract/api/demand';
import { moderationApi } from '@tradesman/contract/api/moderation';
import { qualificationsApi } from '@tradesman/contract/api/qualifications';
import { reportsApi } from '@tradesman/contract/api/reports';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { listActions } from './action-log';
import { findAccounts } from './find-accounts';
import { judgeQualification } from './judge-qualification';
import { listHiddenReviews } from './list-hidden-reviews';
import { listUnansweredRequests } from './list-unanswered-requests';
import { listUnmetSearches } from './list-unmet-searches';
import { makeReport } from './make-report';
import { hideAllReviews, moderateReview } from './moderate-review';
import { forgetOverdueReports, listReports } from './open-reports';
import { personalData } from './personal-data';
import { queueProblem } from './queue-problem';
import { setSuspension } from './set-suspension';
import { listReportedItems, settleReport } from './settle-report';

export const moderation: Feature = {
  routes: [
    route(reportsApi.create, makeReport),
    route(reportsApi.list, listReports),
    route(reportsApi.items, listReportedItems),
    route(reportsApi.settle, settleReport),
    route(qualificationsApi.judge, judgeQualification),
    route(moderationApi.findAccounts, findAccounts),
    route(moderationApi.suspend, (call) => setSuspension(call, 'account_suspended')),
    route(moderationApi.restoreAccount, (call) => setSuspension(call, 'account_restored')),
    route(moderationApi.listHiddenReviews, listHiddenReviews),
    route(moderationApi.hideReview, (call) => moderateReview(call, 'review_hidden', call.body.reason)),
    route(moderationApi.hideAllReviews, hideAllReviews),
    route(moderationApi.restoreReview, (call) => moderateReview(call, 'review_restored')),
    route(moderationApi.removeReply, (call) => moderateReview(call, 'reply_removed', call.body.reason)),
    route(moderationApi.log, listActions),
    route(demandApi.listUnansweredRequests, listUnansweredRequests),
    route(demandApi.listUnmetSearches, listUnmetSearches),
  ],
  everyMinute: [forgetOverdueReports],
  afterProblemStep: [queueProblem],
  personalData,
};
