import { serviceInfoApi } from '@tradesman/contract/api/service-info';
import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { forgetOldCounts } from '../../http/rate-limit';
import { route } from '../../http/route';
import { freeAbandonedTasks, hastenRetries } from '../../jobs/queue-upkeep';

export const serviceInfo: Feature = {
  routes: [
    route(serviceInfoApi.health, async ({ db }) => {
      await sql`select`.execute(db);
      return { status: 'ok' as const };
    }),
    route(
      serviceInfoApi.settings,
      async ({ settings: { mapStyleUrl, termsUrl, privacyUrl, contactEmail } }) => ({
        mapStyleUrl,
        termsUrl,
        privacyUrl,
        contactEmail,
      }),
    ),
  ],
  everyMinute: [forgetOldCounts, freeAbandonedTasks, hastenRetries],
  personalData: {
    // Hashed counters, each gone within a day.
    rateLimits: 'none',
    workerHeartbeats: 'none',
  },
};
