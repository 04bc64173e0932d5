import { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { readTradesperson } from './read-tradesperson';

/** What others see of a tradesperson, gathered from the modules below. */
export const pages: Feature = {
  routes: [route(tradespeopleApi.get, readTradesperson)],
};
