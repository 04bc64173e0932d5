import { searchApi } from '@tradesman/contract/api/search';
import { dateOf } from '@tradesman/contract/text/local-time';
import { useEffect, useEffectEvent } from 'react';
import { SEARCH_SETTLES_AFTER } from '../../data/search';
import { useSession } from '../../data/session';
import { useStored } from '../../data/use-stored';
import type { HomeSearch } from './use-home-search';

/** Tells the server of a search that found nobody, once a day for each trade and district. */
export function useCountUnmetSearch({ text, query, results, understood, isName }: HomeSearch): void {
  const { api, clock } = useSession();
  const [told, setTold] = useStored<string[]>('unmet-searches');
  const { lat, lon, trade = understood[0] } = query;

  const tell = useEffectEvent((sought: string) => {
    const today = dateOf(clock.coarseNow().toISOString());
    const toldToday = told?.filter((entry) => entry.startsWith(today)) ?? [];
    if (toldToday.includes(`${today} ${sought}`)) return;
    setTold([...toldToday, `${today} ${sought}`]);
    api(searchApi.countUnmet, { body: { lat, lon, trade } }).catch(() => {});
  });

  const foundNobody = !results.isPlaceholderData && results.data?.pages[0]?.items.length === 0;
  // A name, or text that points to no trade, says nothing of who is missing.
  const showsANeed = !isName && (!!trade || !query.q);
  const sought = foundNobody && showsANeed && [trade, lat.toFixed(1), lon.toFixed(1)].join();
  useEffect(() => {
    if (!sought) return undefined;
    const timer = setTimeout(() => tell(sought), SEARCH_SETTLES_AFTER);
    return () => clearTimeout(timer);
  }, [sought, text]);
}
