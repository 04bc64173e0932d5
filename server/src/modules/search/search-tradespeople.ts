import { id } from '@tradesman/contract/api/fields';
import type { SearchPage, SearchQuery, SearchResult, ShownService } from '@tradesman/contract/api/search';
import { haversineKm, roundKm } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import * as z from 'zod';
import type { Db } from '../../db/schema';
import { readCursor, toPage } from '../../http/paging';
import { zoneNamed } from '../../time/zone';
import { showOnCall } from '../people/tradespeople/on-call';
import { photoUrl } from '../photos/photo-url';
import { NEVER } from './listed-starts';
import { lastMinute, MOST_DIARIES_A_QUERY, nextFreeMinute, type Search } from './matching';
import { readCandidates, type Candidate, type SortKey } from './read-candidates';

const sortKey = z.tuple([z.number().min(-5).max(NEVER), z.int32(), z.number().min(0), id]);

interface Match {
  candidate: Candidate;
  key: SortKey;
  service: ShownService;
  nextFree: number;
}

/**
 * Listings give the candidates in order. A candidate's exact next free slot can turn out later than their listing's,
 * which moves them down the list or off it, but never up. So candidates are read in batches, until a whole page of
 * matches sorts before the last one read. The first batch is nearly always enough.
 */
export async function searchTradespeople(db: Db, search: Search & SearchQuery): Promise<SearchPage> {
  const { sort, limit } = search;
  const cursor = readCursor(search.cursor, sortKey);
  const matches = new Map<string, Match>();
  let after = cursor;
  let count = (limit + 1) * (sort === 'earliest' ? 2 : 1);

  for (;;) {
    const candidates = await readCandidates(db, search, { sort, cursor, after, count });
    for (const candidate of candidates) {
      const match = settle(candidate, search);
      const isToCome = !cursor || compareKeys(match.key, cursor) > 0;
      if (isToCome && match.nextFree <= lastMinute(search)) matches.set(candidate.id, match);
    }

    const last = candidates.length < count ? undefined : candidates.at(-1);
    const reached = last && keyOf(last, last.rank);
    const settled = [...matches.values()].filter(({ key }) => !reached || compareKeys(key, reached) <= 0);
    if (!reached || settled.length > limit) {
      settled.sort((a, b) => compareKeys(a.key, b.key));
      const page = toPage(
        settled,
        limit,
        ({ key }) => key,
        (match) => toResult(match, search),
      );
      return { ...page, understood: search.understood, readAs: search.readAs };
    }
    after = reached;
    count = Math.min(count * 4, MOST_DIARIES_A_QUERY);
  }
}

function settle(candidate: Candidate, search: Search & SearchQuery): Match {
  const { services, sureStart, diary, rank } = candidate;
  const service = search.chooseService(services);
  const nextFree = sureStart ?? nextFreeMinute(search, diary, service);
  return {
    candidate,
    service,
    nextFree,
    key: keyOf(candidate, search.sort === 'earliest' ? nextFree : rank),
  };
}

function keyOf({ subrank, chord, id }: Candidate, rank: number): SortKey {
  return [rank, subrank, chord, id];
}

function compareKeys(a: SortKey, b: SortKey): number {
  return a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || Number(a[3] > b[3]) - Number(a[3] < b[3]);
}

function toResult({ candidate, service, nextFree }: Match, search: Search): SearchResult {
  const { id, displayName, photoId, trades, ratingAvg, ratingCount, checked, timezone } = candidate;
  const start = nextFree === NEVER ? null : nextFree * MINUTE;
  return {
    id,
    displayName,
    photoUrl: photoId && photoUrl(photoId),
    trades,
    ratingAvg: ratingCount > 0 ? ratingAvg : null,
    ratingCount,
    distanceKm: roundKm(haversineKm(search, candidate)),
    checked,
    nextFreeSlot: start === null ? null : new Date(start).toISOString(),
    localNextFreeSlot: start === null ? null : zoneNamed(timezone).localTime(start),
    timezone,
    service,
    serviceFits: search.q ? search.isAskedFor(service) : undefined,
    onCall: showOnCall(candidate.onCall),
    shortestServiceId: candidate.services[0].id,
  };
}
