import { searchApi } from '@tradesman/contract/api/search';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { mapTradespeople } from './map-tradespeople';
import { readSearchText } from './read-search-text';
import { refreshDueListings } from './refresh-due-listings';
import { refreshListings } from './refresh-listings';
import { searchTradespeople } from './search-tradespeople';
import { countUnmetSearch, forgetOldUnmetSearches } from './unmet-searches';

export const search: Feature = {
  routes: [
    route(searchApi.list, async ({ db, query, caller, now }) =>
      searchTradespeople(db, await readSearchText(db, { ...query, callerId: caller?.id, now })),
    ),
    route(searchApi.map, async ({ db, query, caller, now }) =>
      mapTradespeople(db, await readSearchText(db, { ...query, callerId: caller?.id, now })),
    ),
    route(searchApi.countUnmet, countUnmetSearch),
  ],
  afterDiaryChange: [refreshListings],
  everyMinute: [refreshDueListings, forgetOldUnmetSearches],
  personalData: {
    // The rest of a listing is worked out from the profile, services and diary, which are exported themselves.
    listings: {
      ownedBy: ['tradespersonId'],
      key: 'tradespersonId',
      export: ['lat', 'lon', 'trades', 'words'],
    },
    newlyBooked: 'none',
    unmetSearches: 'none',
  },
};
