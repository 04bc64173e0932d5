import type { SearchFilters, SearchSort } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useState } from 'react';
import { searchablePart, useSearch, type SearchPages } from '../../data/search';
import { useDebounced } from '../../ui/use-debounced';
import { FIRST_CRITERIA, type CriteriaProps } from './criteria';

/** Fewer words than this that we do not understand are more likely a name than a job. */
const WORDS_IN_A_DESCRIPTION = 3;

export interface HomeSearch extends CriteriaProps {
  text: string;
  setText: (text: string) => void;
  /** The text, once typing has paused. */
  typed: string;
  chooseTrade: (trade: Trade | undefined) => void;
  query: SearchFilters & { sort: SearchSort };
  results: SearchPages;
  /** The trades that the text points to. */
  understood: Trade[];
  isName: boolean;
  /** The text points to no trade, and finds nobody. */
  notUnderstood: boolean;
  /** The text, if it describes the job and is not just a name or a trade. */
  description: string | undefined;
}

export function useHomeSearch(point: Position | null | undefined): HomeSearch {
  const [text, setText] = useState('');
  const typed = useDebounced(text.trim());
  const [criteria, setCriteria] = useState(FIRST_CRITERIA);
  // A text that would hide the trade chosen after it stays in its box, but is left out of the search.
  const [leftOut, setLeftOut] = useState<{ text: string; describesJob: boolean }>();
  const isLeftOut = !!criteria.trade && typed === leftOut?.text;

  const q = isLeftOut ? undefined : searchablePart(typed) || undefined;
  const query = { ...criteria, q, lat: point?.lat ?? NaN, lon: point?.lon ?? NaN };
  const results = useSearch(query, { enabled: !!point });
  const page = q ? results.data?.pages[0] : undefined;
  const isName = page?.readAs === 'name';
  const notUnderstood = page?.readAs === null && page.items.length === 0;
  const describesJob = isLeftOut ? leftOut.describesJob : page?.readAs === 'job';

  function chooseTrade(trade: Trade | undefined): void {
    if (isName || notUnderstood)
      setLeftOut({
        text: typed,
        describesJob: notUnderstood && typed.split(/\s+/).length >= WORDS_IN_A_DESCRIPTION,
      });
    setCriteria({ ...criteria, trade });
  }

  return {
    text,
    setText,
    typed,
    criteria,
    onChange: (changes) => setCriteria({ ...criteria, ...changes }),
    chooseTrade,
    query,
    results,
    understood: page?.understood.trades ?? [],
    isName,
    notUnderstood,
    description: describesJob ? typed : undefined,
  };
}
