import type { ErrorReport, UsageEvent } from '@tradesman/contract/api/monitoring';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface MonitoringTables {
  clientErrors: {
    fingerprint: Buffer;
    seq: Generated<number>;
    report: Json<ErrorReport>;
    count: Generated<number>;
    firstSeenAt: Date;
    lastSeenAt: Date;
  };
  usageCounts: { day: string; event: UsageEvent; count: Generated<number> };
}
