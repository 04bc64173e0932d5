import type { accountApi } from '@tradesman/contract/api/account';
import type { authApi } from '@tradesman/contract/api/auth';
import type { availabilityApi } from '@tradesman/contract/api/availability';
import type { blocksApi } from '@tradesman/contract/api/blocks';
import type { bookingsApi } from '@tradesman/contract/api/bookings';
import type { businessApi } from '@tradesman/contract/api/business';
import type { busyTimeApi } from '@tradesman/contract/api/busy-time';
import type { calendarsApi } from '@tradesman/contract/api/calendars';
import type { clientsApi } from '@tradesman/contract/api/clients';
import type { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { demandApi } from '@tradesman/contract/api/demand';
import type { diaryApi } from '@tradesman/contract/api/diary';
import type { Answer, Endpoint } from '@tradesman/contract/api/endpoint';
import type { enquiriesApi } from '@tradesman/contract/api/enquiries';
import type { invoicesApi } from '@tradesman/contract/api/invoices';
import type { jobLinksApi } from '@tradesman/contract/api/job-links';
import type { jobsApi } from '@tradesman/contract/api/jobs';
import type { logbookApi } from '@tradesman/contract/api/logbook';
import type { mailLinksApi } from '@tradesman/contract/api/mail-links';
import type { bookingMessagesApi, messagesApi } from '@tradesman/contract/api/messages';
import type { moderationApi } from '@tradesman/contract/api/moderation';
import type { monitoringApi } from '@tradesman/contract/api/monitoring';
import type { noShowsApi } from '@tradesman/contract/api/no-shows';
import type { notificationsApi } from '@tradesman/contract/api/notifications';
import type { outsideCalendarsApi } from '@tradesman/contract/api/outside-calendars';
import type { onCallApi } from '@tradesman/contract/api/on-call';
import type { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import type { papersApi } from '@tradesman/contract/api/papers';
import type { photosApi } from '@tradesman/contract/api/photos';
import type { placesApi } from '@tradesman/contract/api/places';
import type { problemsApi } from '@tradesman/contract/api/problems';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import type { publicPagesApi } from '@tradesman/contract/api/public-pages';
import type { qualificationsApi } from '@tradesman/contract/api/qualifications';
import type { quotesApi } from '@tradesman/contract/api/quotes';
import type { reportsApi } from '@tradesman/contract/api/reports';
import type { reviewsApi } from '@tradesman/contract/api/reviews';
import type { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { searchApi } from '@tradesman/contract/api/search';
import type { serviceInfoApi } from '@tradesman/contract/api/service-info';
import type { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import type { workRecordsApi } from '@tradesman/contract/api/work-records';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import type * as z from 'zod';

type ValuesOf<Api> = Api extends unknown ? Api[keyof Api] : never;
type Published = ValuesOf<
  | typeof accountApi
  | typeof authApi
  | typeof availabilityApi
  | typeof blocksApi
  | typeof bookingMessagesApi
  | typeof bookingsApi
  | typeof businessApi
  | typeof busyTimeApi
  | typeof calendarsApi
  | typeof clientsApi
  | typeof dataRightsApi
  | typeof demandApi
  | typeof diaryApi
  | typeof enquiriesApi
  | typeof invoicesApi
  | typeof jobLinksApi
  | typeof jobsApi
  | typeof logbookApi
  | typeof mailLinksApi
  | typeof messagesApi
  | typeof moderationApi
  | typeof monitoringApi
  | typeof noShowsApi
  | typeof notificationsApi
  | typeof outsideCalendarsApi
  | typeof onCallApi
  | typeof ownJobsApi
  | typeof papersApi
  | typeof photosApi
  | typeof placesApi
  | typeof problemsApi
  | typeof proposalsApi
  | typeof publicPagesApi
  | typeof qualificationsApi
  | typeof quotesApi
  | typeof reportsApi
  | typeof reviewsApi
  | typeof savedAddressesApi
  | typeof searchApi
  | typeof serviceInfoApi
  | typeof tradespeopleApi
  | typeof workingDayApi
  | typeof workRecordsApi
>;

export type Method = Endpoint['method'];

/** `/bookings/:id/status` gives `['', 'bookings', string, 'status']`. A query is left out. */
type Segments<Path> = Path extends `${infer Route}?${string}`
  ? Segments<Route>
  : Path extends `${infer First}/${infer Rest}`
    ? [...Segments<First>, ...Segments<Rest>]
    : [Path extends `:${string}` ? string : Path];

type EndpointAt<M, Path, E = Published> = E extends { method: M; path: infer Pattern }
  ? Segments<Path> extends Segments<Pattern>
    ? E
    : never
  : never;

type BodyOf<E> = E extends { upload: object }
  ? Uint8Array
  : E extends { body: z.ZodType }
    ? z.input<E['body']>
    : undefined;
type AnswerOf<E> = E extends { produces: string } ? Buffer : E extends Endpoint ? Answer<E> : never;

/** A path goes untyped if it lies outside the contract, or is held in a plain `string`, as a photo's `url` is. */
type IfPublished<M, Path, Typed, Untyped> = [EndpointAt<M, Path>] extends [never] ? Untyped : Typed;

export type BodyAt<M, Path> = IfPublished<M, Path, BodyOf<EndpointAt<M, Path>>, unknown>;
export type AnswerAt<M, Path> = IfPublished<M, Path, AnswerOf<EndpointAt<M, Path>>, any>;
