import { searchApi } from '@tradesman/contract/api/search';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { mapTradespeople } from './map-tradespeople';
import { refreshDueListings } from './refresh-due-listings';
import { searchTradespeople } from './search-tradespeople';

export const search: Feature = {
  routes: [
    route(searchApi.list, ({ db, query, caller, language, now }) =>
      searchTradespeople(db, { ...query, callerId: caller.id, language, now }),
    ),
    route(searchApi.map, ({ db, query, caller, language, now }) =>
      mapTradespeople(db, { ...query, callerId: caller.id, language, now }),
    ),
  ],
  everyMinute: [refreshDueListings],
  personalData: {
    // The rest of a listing is worked out from the profile, services and diary, which are exported themselves.
    listings: {
      ownedBy: ['tradespersonId'],
      key: 'tradespersonId',
      export: ['lat', 'lon', 'trades', 'words'],
    },
    newlyBooked: 'none',
  },
};
