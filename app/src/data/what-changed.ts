import type { QueryClient } from '@tanstack/react-query';
import type { accountApi } from '@tradesman/contract/api/account';
import type { availabilityApi } from '@tradesman/contract/api/availability';
import type { bookingsApi } from '@tradesman/contract/api/bookings';
import type { businessApi } from '@tradesman/contract/api/business';
import type { busyTimeApi } from '@tradesman/contract/api/busy-time';
import type { diaryApi } from '@tradesman/contract/api/diary';
import type { Endpoint, Endpoints } from '@tradesman/contract/api/endpoint';
import type { enquiriesApi } from '@tradesman/contract/api/enquiries';
import type { invoicesApi } from '@tradesman/contract/api/invoices';
import type { jobsApi } from '@tradesman/contract/api/jobs';
import type { logbookApi } from '@tradesman/contract/api/logbook';
import type { messagesApi } from '@tradesman/contract/api/messages';
import type { noShowsApi } from '@tradesman/contract/api/no-shows';
import type { NotificationKind, notificationsApi } from '@tradesman/contract/api/notifications';
import type { onCallApi } from '@tradesman/contract/api/on-call';
import type { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import type { problemsApi } from '@tradesman/contract/api/problems';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import type { reviewsApi } from '@tradesman/contract/api/reviews';
import type { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import type { workRecordsApi } from '@tradesman/contract/api/work-records';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { refetch } from './cached-lists';

// The compiler checks the paths. Naming the endpoints would pull their schemas into the web app's first download.
type PathsOf<Group> = Group extends Endpoints ? Group[keyof Group]['path'] : never;
type Path = PathsOf<
  | typeof accountApi
  | typeof availabilityApi
  | typeof bookingsApi
  | typeof businessApi
  | typeof busyTimeApi
  | typeof diaryApi
  | typeof enquiriesApi
  | typeof invoicesApi
  | typeof jobsApi
  | typeof logbookApi
  | typeof messagesApi
  | typeof noShowsApi
  | typeof notificationsApi
  | typeof onCallApi
  | typeof ownJobsApi
  | typeof problemsApi
  | typeof proposalsApi
  | typeof reviewsApi
  | typeof savedAddressesApi
  | typeof tradespeopleApi
  | typeof workingDayApi
  | typeof workRecordsApi
>;

// These tables say which reads a change can alter. A change that they leave out refetches everything.
// They name no list of bookings, since each booking that is read updates those: see `showInLists`.

const AROUND_A_BOOKING: Path[] = [
  '/bookings/:id/slots',
  '/jobs/:id',
  '/jobs/:id/arrivals',
  '/jobs/:id/messages',
  '/jobs/:id/problems',
  '/me/clashes',
  '/me/time-check',
  '/me/tradespeople',
  '/notifications/reminders',
  '/tradespeople/:id',
  '/tradespeople/:id/slots',
];
const MONEY: Path[] = [
  '/me/logbook',
  '/enquiries/:id',
  '/invoices/:id',
  '/jobs/:id',
  '/me/invoices',
  '/me/takings',
];
const PLANNING: Path[] = ['/me/best-times', '/me/diary', '/me/time-check'];
const REVIEWS: Path[] = [
  '/bookings/:id/review',
  '/tradespeople/:id',
  '/tradespeople/:id/reviews',
  '/tradespeople/:id/stars',
];

const ALTERED_BY_KIND: Partial<Record<NotificationKind, Path[]>> = {
  new_request: [...AROUND_A_BOOKING, '/me/profile'],
  status_change: AROUND_A_BOOKING,
  proposal: AROUND_A_BOOKING,
  no_show: AROUND_A_BOOKING,
  overdue: AROUND_A_BOOKING,
  reminder_24h: ['/notifications/reminders'],
  reminder_2h: ['/notifications/reminders'],
  request_reminder: [],
  on_my_way: ['/notifications/reminders'],
  running_late: ['/notifications/reminders'],
  review: REVIEWS,
  invoice: ['/bookings/:id', ...MONEY],
  payment: MONEY,
};

// The first seven answer with their booking, so it is not read again.
const ALTERED_BY_OWN_CHANGE: Partial<Record<Path, Path[]>> = {
  '/bookings': AROUND_A_BOOKING,
  '/bookings/:id/status': AROUND_A_BOOKING,
  '/bookings/:id/proposals/:proposalId': AROUND_A_BOOKING,
  '/bookings/:id/no-show': AROUND_A_BOOKING,
  '/bookings/:id/no-show/dispute': AROUND_A_BOOKING,
  '/bookings/:id/on-my-way': [],
  '/me/visits/:id': AROUND_A_BOOKING,
  '/bookings/:id/proposals': ['/bookings/:id'],
  '/invoices/:id/payments': MONEY,
  '/invoices/:id/payments/:paymentId': MONEY,
  '/invoices/:id/said-paid': MONEY,
  '/jobs/:id/messages': ['/jobs/:id/messages'],
  '/jobs/:id/messages/read': ['/notifications/unread'],
  '/jobs/:id/work-record/reminder': ['/me/due-again'],
  '/notifications/read': ['/notifications/unread'],
  '/reviews': ['/bookings/:id', ...REVIEWS],
  '/reviews/:id/reply': REVIEWS,
  '/me': ['/me', '/me/on-call', '/me/profile', '/notifications/reminders'],
  '/me/addresses': ['/me/addresses'],
  '/me/addresses/:id': ['/me/addresses'],
  '/me/availability': ['/me/availability', ...PLANNING, '/me/clashes', '/me/profile'],
  '/me/business': ['/invoices/:id'],
  '/me/busy': ['/me/busy', '/me/clashes', ...PLANNING],
  '/me/busy/:id': ['/me/busy', '/me/clashes', ...PLANNING],
  '/me/first-invoice-number': ['/me/business'],
  '/me/page': [],
  '/me/services': ['/me/services'],
  '/me/services/:id': ['/me/services'],
};

export function refetchAfterChange(client: QueryClient, change: Endpoint | undefined): void {
  const altered = change && ALTERED_BY_OWN_CHANGE[change.path as Path];
  if (!altered) return void refetch(client);
  for (const path of altered) void refetch(client, { queryKey: [path] });
}

/** Undefined when it could be any read. */
export function readsAlteredBy(kind: NotificationKind): Path[] | undefined {
  return ALTERED_BY_KIND[kind];
}
