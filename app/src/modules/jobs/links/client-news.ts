import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import type { Answer, Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import { jobsApi, type Job } from '@tradesman/contract/api/jobs';
import { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { isOwnJob, overdueAt } from '@tradesman/contract/rules/booking-state';
import type { Api } from '../../../data/client';
import type { NewsKind } from './use-text-about';

export interface News {
  kind: NewsKind;
  about: Booking | Job;
  /** How many visits it concerns, from that one on. */
  count?: number;
}

type FindNews<E extends Endpoint> = (answer: Answer<E>, sent: Sent<E>, api: Api) => News[] | Promise<News[]>;

const after = <E extends Endpoint>(endpoint: E, find: FindNews<E>): [Endpoint, FindNews<never>] => [
  endpoint,
  find,
];

const NEWS = new Map([
  // A change of length alone leaves `slotAgreedAt` as it was.
  after(ownJobsApi.moveVisit, (visit) =>
    visit.slotAgreedAt === visit.updatedAt ? [{ kind: 'moved', about: visit }] : [],
  ),
  after(bookingsApi.changeStatus, (visit) => justCancelled({ bookings: [visit] })),
  after(jobsApi.end, (job, { body }) => (body.status === 'cancelled' ? justCancelled(job) : [])),
  after(quotesApi.send, newQuote),
  after(quotesApi.offerVisits, newQuote),
  after(workingDayApi.setOff, (visit) => [{ kind: 'onTheWay', about: visit }]),
  after(workingDayApi.reportDelay, newArrivals),
  after(workingDayApi.correctLaterDelays, newArrivals),
]);

/** What a change that has just been made means for own clients, whom the server never tells. */
export async function newsForClients(
  change: Endpoint,
  answer: unknown,
  sent: unknown,
  api: Api,
): Promise<News[]> {
  const news = (await NEWS.get(change)?.(answer as never, sent as never, api)) ?? [];
  return news.filter(({ about }) => isOwnJob(about));
}

/** Nobody needs to hear of a visit that is tidied away days after its time. */
function justCancelled({ bookings }: Pick<Job, 'bookings'>): News[] {
  const changedAt = Math.max(...bookings.map(({ updatedAt }) => Date.parse(updatedAt)));
  const visits = bookings.filter(
    (visit) =>
      visit.status === 'cancelled' &&
      Date.parse(visit.updatedAt) === changedAt &&
      changedAt < overdueAt(visit).getTime(),
  );
  return visits.slice(0, 1).map((visit) => ({ kind: 'cancelled', about: visit, count: visits.length }));
}

async function newQuote(_quote: unknown, { params }: { params: { id: string } }, api: Api): Promise<News[]> {
  return [{ kind: 'quoted', about: await api(jobsApi.get, { params }) }];
}

async function newArrivals(
  { told }: { told: Booking[] },
  { params }: { params: { id: string } },
  api: Api,
): Promise<News[]> {
  let visits = told;
  // Sent again after a lost reply, it changes nothing and so names nobody.
  if (told.length === 0) {
    const { items } = await api(bookingsApi.list, { query: { tab: 'jobs', overdue: false } });
    visits = items.filter(
      ({ id, status, localExpected }) => localExpected || (id === params.id && status === 'confirmed'),
    );
  }
  return visits.map((visit) => ({ kind: visit.localExpected ? 'late' : 'onTime', about: visit }));
}
