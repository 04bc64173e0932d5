import type { Page } from '@tradesman/contract/api/paging';
import type { SearchQuery, SearchResult } from '@tradesman/contract/api/search';
import { haversineKm, roundKm } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Db } from '../../db/schema';
import { readCursor, toPage } from '../../http/paging';
import { zoneNamed } from '../../time/zone';
import { photoUrl } from '../photos/photo-url';
import { NEVER } from './listed-starts';
import { lastMinute, MOST_DIARIES_A_QUERY, nextFreeMinute, type Search } from './matching';
import { readCandidates, type Candidate } from './read-candidates';
import { compareKeys, sortKey, type SortKey } from './sort-key';

interface Match {
  candidate: Candidate;
  key: SortKey;
  nextFree: number;
}

/**
 * Candidates come in the order of the best place that each could take, and their diaries can only push them back
 * or out. So a page is settled once it ends before the last candidate read. One query nearly always does it.
 */
export async function searchTradespeople(db: Db, search: Search & SearchQuery): Promise<Page<SearchResult>> {
  const { sort, limit } = search;
  const cursor = readCursor(search.cursor, sortKey);
  const matches = new Map<string, Match>();
  let after = cursor;
  let count = (limit + 1) * (sort === 'earliest' || search.availableThisWeek ? 2 : 1);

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
      return toPage(
        settled,
        limit,
        ({ key }) => key,
        (match) => toResult(match, search),
      );
    }
    after = reached;
    count = Math.min(count * 4, MOST_DIARIES_A_QUERY);
  }
}

function settle(candidate: Candidate, search: Search & SearchQuery): Match {
  const { diary, shortestMinutes, bound, rank } = candidate;
  const nextFree = diary ? nextFreeMinute(search, diary, shortestMinutes) : bound;
  return { candidate, nextFree, key: keyOf(candidate, search.sort === 'earliest' ? nextFree : rank) };
}

function keyOf({ subrank, chord, id }: Candidate, rank: number): SortKey {
  return [rank, subrank, chord, id];
}

function toResult({ candidate, nextFree }: Match, search: Search): SearchResult {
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
    shortestServiceId: candidate.shortestServiceId,
  };
}
