import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { MinuteStep } from '../../background/minute-job';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteAccount } from './delete-account';
import { deletePhoto } from './delete-photo';
import { mailInvoices } from './mail-invoices';
import { personalTables } from './personal-tables';
import { purgeDueAccounts } from './purge-due-accounts';
import { streamExport } from './stream-export';

/** Export and deletion, over the personal data that the other features declare. */
export function dataRights(features: Feature[]): Feature {
  const tables = personalTables(features);
  const eraseSteps = tables.flatMap((table) => table.erase);
  const purge: MinuteStep = (context, now) => purgeDueAccounts(context, eraseSteps, now);

  return {
    routes: [
      route(dataRightsApi.export, async (call) => streamExport(call, tables)),
      route(dataRightsApi.deletePhoto, deletePhoto),
      route(dataRightsApi.deleteAccount, deleteAccount),
    ],
    everyMinute: [purge],
    tasks: [mailInvoices],
  };
}
