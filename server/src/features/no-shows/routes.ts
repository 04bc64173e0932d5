import { noShowsApi } from '@tradesman/contract/api/no-shows';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { claimNoShow, disputeNoShow, withdrawNoShow } from './no-show-claims';
import { upholdUndisputedClaims } from './uphold-claims';

export const noShows: Feature = {
  routes: [
    route(noShowsApi.claim, claimNoShow),
    route(noShowsApi.withdraw, withdrawNoShow),
    route(noShowsApi.dispute, disputeNoShow),
  ],
  everyMinute: [upholdUndisputedClaims],
};
