import { serviceInfoApi } from '@tradesman/contract/api/service-info';
import { freeAbandonedTasks, hastenRetries } from '../../../background/queue-upkeep';
import type { Feature } from '../../../feature';
import { forgetOldCounts } from '../../../http/rate-limit';
import { route } from '../../../http/route';

export const serviceInfo: Feature = {
  routes: [
    route(serviceInfoApi.health, async ({ db }) => {
      // It changes nothing, but a read-only database refuses it.
      await db
        .deleteFrom('workerHeartbeats')
        .where((eb) => eb.lit(false))
        .execute();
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
