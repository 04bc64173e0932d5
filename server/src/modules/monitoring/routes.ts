import { monitoringApi } from '@tradesman/contract/api/monitoring';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { forgetOldErrors, listErrors, recordError } from './client-errors';
import { countUsage, forgetOldUsage, readDailyFigures } from './daily-figures';

export const monitoring: Feature = {
  routes: [
    route(monitoringApi.reportError, recordError),
    route(monitoringApi.countUsage, countUsage),
    route(monitoringApi.listErrors, listErrors),
    route(monitoringApi.dailyFigures, async ({ db, now }) => ({ days: await readDailyFigures(db, now) })),
  ],
  everyMinute: [forgetOldErrors, forgetOldUsage],
  personalData: { clientErrors: 'none', usageCounts: 'none' },
};
