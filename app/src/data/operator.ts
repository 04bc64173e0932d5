import type { UseQueryResult } from '@tanstack/react-query';
import {
  demandApi,
  type UnansweredRequest,
  type UnansweredStatus,
  type UnmetTown,
} from '@tradesman/contract/api/demand';
import {
  moderationApi,
  type AccountList,
  type FoundAccount,
  type HiddenReview,
  type LogEntry,
} from '@tradesman/contract/api/moderation';
import { qualificationsApi, type QualificationToCheck } from '@tradesman/contract/api/qualifications';
import { reportsApi, type Report, type ReportedItem } from '@tradesman/contract/api/reports';
import { usePages, useRead, type Pages } from './use-endpoint';

export function useQualificationsToCheck(): Pages<QualificationToCheck> {
  return usePages(qualificationsApi.listToCheck, { query: {} });
}

export function useOpenReports(): Pages<Report> {
  return usePages(reportsApi.list, { query: {} });
}

export function useReportedItems(id: string): UseQueryResult<{ items: ReportedItem[] }> {
  return useRead(reportsApi.items, { params: { id } }, { gcTime: 0 });
}

export function useFoundAccounts(q: string, list: AccountList): Pages<FoundAccount> {
  return usePages(moderationApi.findAccounts, { query: { q, list } });
}

export function useUnansweredRequests(status: UnansweredStatus): Pages<UnansweredRequest> {
  return usePages(demandApi.listUnansweredRequests, { query: { status } });
}

export function useUnmetSearches(): Pages<UnmetTown> {
  return usePages(demandApi.listUnmetSearches, { query: {} });
}

export function useHiddenReviews(): Pages<HiddenReview> {
  return usePages(moderationApi.listHiddenReviews, { query: {} });
}

export function useActionLog(): Pages<LogEntry> {
  return usePages(moderationApi.log, { query: {} });
}
