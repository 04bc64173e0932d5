import { dropDatabase } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { expect, onTestFinished, test } from 'vitest';
import { isThorough } from '../support/effort';
import { startCluster } from '../support/soak/cluster';
import { OUTAGES } from '../support/soak/faults';
import { runSoak } from '../support/soak/run-soak';
import { copyTemplate } from '../support/template-database';

test.runIf(isThorough)(
  'two servers lose nothing through one round of every fault, and recover unaided',
  { timeout: 180_000 },
  async () => {
    const databaseUrl = await copyTemplate();
    onTestFinished(() => dropDatabase(databaseUrl));
    const cluster = await startCluster(databaseUrl);
    onTestFinished(() => cluster.stop());

    const plan = {
      seed: 1,
      outages: OUTAGES,
      attempts: 0,
      callers: 12,
      tradespeople: 3,
      faultMs: 0,
      changesBetweenFaults: 20,
      hourMs: 20,
      drainQueue: false,
    };
    const { ledger, violations } = await withPatientDatabase(databaseUrl, (db) => runSoak(cluster, db, plan));
    expect(Object.entries(violations).filter(([, count]) => count > 0)).toEqual([]);
    expect([...ledger.replies.keys()]).toEqual(expect.arrayContaining([201, 409, 503]));
  },
);
