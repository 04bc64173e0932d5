import {
  moderationApi,
  type HiddenReview,
  type LogEntry,
  type ModeratedAccount,
} from '@tradesman/contract/api/moderation';
import { qualificationsApi, type QualificationToCheck } from '@tradesman/contract/api/qualifications';
import { reportsApi, type Report } from '@tradesman/contract/api/reports';
import { usePages, type Pages } from './use-endpoint';

export function useQualificationsToCheck(): Pages<QualificationToCheck> {
  return usePages(qualificationsApi.listToCheck, { query: {} });
}

export function useOpenReports(): Pages<Report> {
  return usePages(reportsApi.list, { query: {} });
}

export function useFoundAccounts(q: string): Pages<ModeratedAccount> {
  return usePages(moderationApi.findAccounts, { query: { q } });
}

export function useHiddenReviews(): Pages<HiddenReview> {
  return usePages(moderationApi.listHiddenReviews, { query: {} });
}

export function useActionLog(): Pages<LogEntry> {
  return usePages(moderationApi.log, { query: {} });
}
