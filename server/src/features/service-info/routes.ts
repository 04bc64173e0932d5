import { serviceInfoApi } from '@tradesman/contract/api/service-info';
import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { forgetOldCounts } from '../../http/rate-limit';
import { route } from '../../http/route';
import { freeAbandonedTasks } from '../../jobs/queue';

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
  everyMinute: [forgetOldCounts, freeAbandonedTasks],
  // Hashed counters, each gone within a day.
  personalData: { rateLimits: 'none' },
};
