import {
  moderationApi,
  type HiddenReview,
  type LogEntry,
  type ModeratedAccount,
} from '@tradesman/contract/api/moderation';
import { qualificationsApi, type QualificationToCheck } from '@tradesman/contract/api/qualifications';
import { reportsApi, type Report } from '@tradesman/contract/api/reports';
import { SHOWS_OWN_ERRORS, usePages, useSend, type Pages, type Sender } from './use-endpoint';

export function useQualificationsToCheck(): Pages<QualificationToCheck> {
  return usePages(qualificationsApi.listToCheck, { query: {} });
}

export function useCheckQualification(onSuccess: () => void): Sender<typeof qualificationsApi.judge> {
  return useSend(qualificationsApi.judge, { onSuccess });
}

export function useRejectQualification(): Sender<typeof qualificationsApi.judge> {
  return useSend(qualificationsApi.judge, SHOWS_OWN_ERRORS);
}

export function useOpenReports(): Pages<Report> {
  return usePages(reportsApi.list, { query: {} });
}

export function useSettleReport(onSuccess: () => void): Sender<typeof reportsApi.settle> {
  return useSend(reportsApi.settle, { onSuccess });
}

export function useFoundAccounts(q: string): Pages<ModeratedAccount> {
  return usePages(moderationApi.findAccounts, { query: { q } });
}

export function useSuspend(): Sender<typeof moderationApi.suspend> {
  return useSend(moderationApi.suspend, SHOWS_OWN_ERRORS);
}

export function useRestoreAccount(): Sender<typeof moderationApi.restoreAccount> {
  return useSend(moderationApi.restoreAccount, SHOWS_OWN_ERRORS);
}

export function useHiddenReviews(): Pages<HiddenReview> {
  return usePages(moderationApi.listHiddenReviews, { query: {} });
}

export function useTakeDown(
  part: 'review' | 'reply',
): Sender<(typeof moderationApi)['hideReview' | 'removeReply']> {
  return useSend(part === 'review' ? moderationApi.hideReview : moderationApi.removeReply, SHOWS_OWN_ERRORS);
}

export function useRestoreReview(onSuccess: () => void): Sender<typeof moderationApi.restoreReview> {
  return useSend(moderationApi.restoreReview, { onSuccess });
}

export function useActionLog(): Pages<LogEntry> {
  return usePages(moderationApi.log, { query: {} });
}
