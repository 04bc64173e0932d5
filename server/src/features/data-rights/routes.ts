import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { Feature, PersonalData } from '../../feature';
import { route } from '../../http/route';
import type { MinuteStep } from '../../jobs/minute-job';
import { deleteAccount } from './delete-account';
import { purgeDueAccounts } from './purge-due-accounts';

/** Export and deletion, over the personal data that the other features declare. */
export function dataRights(features: Feature[]): Feature {
  const declared = features
    .flatMap((feature) => Object.entries(feature.personalData ?? {}))
    .filter((entry): entry is [string, PersonalData] => entry[1] !== 'none');
  const byTable = new Map(declared);
  const purge: MinuteStep = (context, now) => purgeDueAccounts(context, [...byTable.values()], now);

  return {
    routes: [
      route(dataRightsApi.export, async ({ db, caller, now }) => {
        const held: Record<string, unknown> = {};
        for (const [table, data] of byTable) held[table] = (await data.export(db, caller.id, now)) ?? null;
        return { exportedAt: now.toISOString(), ...held };
      }),
      route(dataRightsApi.deleteAccount, deleteAccount),
    ],
    everyMinute: [purge],
  };
}
